import type { Page } from '@playwright/test';

interface PanelPage {
  name: string;
  path: string;
}

/** The pages that read records of their own, and so can be loading or failing. */
export const DATA_PAGES: PanelPage[] = [
  { name: 'dashboard', path: '/' },
  { name: 'tasks', path: '/tasks' },
  { name: 'week', path: '/tasks?view=week' },
  { name: 'plans', path: '/tasks?view=plans' },
  { name: 'visits', path: '/visits' },
  { name: 'outlets', path: '/outlets' },
  { name: 'catalogue', path: '/catalogue' },
  { name: 'templates', path: '/templates' },
  { name: 'template-editor', path: '/templates/new' },
  { name: 'reports', path: '/reports?report=orders' },
  { name: 'users', path: '/users' },
  { name: 'integration', path: '/integration' },
];

export const ALL_PAGES: PanelPage[] = [...DATA_PAGES, { name: 'settings', path: '/settings' }];

/** The organisation that these are captured on has no record in South, and none named Zebra. */
export const NO_MATCH_PAGES: PanelPage[] = [
  { name: 'dashboard', path: '/?region=South' },
  { name: 'tasks', path: '/tasks?search=Zebra' },
  { name: 'week', path: '/tasks?view=week&region=South' },
  { name: 'plans', path: '/tasks?view=plans&region=South' },
  { name: 'visits', path: '/visits?region=South' },
  { name: 'outlets', path: '/outlets?search=Zebra' },
  { name: 'catalogue', path: '/catalogue?search=Zebra' },
  { name: 'templates', path: '/templates?search=Zebra' },
  { name: 'reports', path: '/reports?report=orders&region=South' },
  { name: 'users', path: '/users?search=Zebra' },
];

/** Opens `path` as Back or Forward does, without the reload that would end the page's session. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  const [sectionPath] = /^\/\w*/.exec(path) ?? [];
  await page.locator(`nav [href="${sectionPath}"][aria-current]`).waitFor();
}
