import { callAs, createTestOrganisation } from '@shelfroute/dev/testing/functionHarness';
import { expect, test } from 'vitest';

import * as integration from './index';

const { exchangeWith1c, onIntegrationJobCreated, onIntegrationSchedule, ...callables } =
  integration;
const { manager } = await createTestOrganisation();

test.each(Object.keys(callables))('%s refuses a manager', async (name) => {
  await expect(callAs(manager, callables[name], {})).rejects.toMatchObject({ code: 'forbidden' });
});
