import { createMemoryRouter } from 'react-router';
import { expect, test } from 'vitest';

import { isLeavingPage } from './UnsavedChangesGuard';

function createGuardedRouter() {
  const router = createMemoryRouter([{ path: '*' }], {
    initialEntries: ['/tasks', '/tasks?create=1'],
  });
  router.getBlocker('guard', isLeavingPage);
  return router;
}

test('blocks a link to another page', async () => {
  const router = createGuardedRouter();
  await router.navigate('/visits');
  expect(router.state.blockers.get('guard')?.state).toBe('blocked');
});

test('blocks Back, which would close the dialog', async () => {
  const router = createGuardedRouter();
  await router.navigate(-1);
  expect(router.state.blockers.get('guard')?.state).toBe('blocked');
});

test('lets the page change its own URL parameters', async () => {
  const router = createGuardedRouter();
  await router.navigate('/tasks?view=week', { replace: true });
  expect(router.state.location.search).toBe('?view=week');
});
