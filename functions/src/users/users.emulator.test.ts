import { randomUUID } from 'node:crypto';

import { fetchMessages } from '@shelfroute/dev/inbox/client';
import { callAs, createTestOrganisation, INBOX_URL } from '@shelfroute/dev/testing/functionHarness';
import { createVisitScenario } from '@shelfroute/dev/testing/visitScenario';
import { getAuth } from 'firebase-admin/auth';
import { beforeEach, describe, expect, test } from 'vitest';

import { requireRecord } from '../shared/collections';
import { inviteUser, reportDeviceStatus, resendInvitation, updateUser } from '.';

let scenario;

beforeEach(async () => {
  scenario = await createVisitScenario();
});

describe('inviteUser', () => {
  let invitation;

  beforeEach(() => {
    invitation = {
      email: `${randomUUID()}@example.com`,
      full_name: 'Ivan Petrov',
      role: 'worker',
      region: null,
      locale: 'ru',
    };
  });

  test("e-mails the invitation in the user's language", async () => {
    await callAs(scenario.admin, inviteUser, invitation);

    expect(await fetchMessages(INBOX_URL, invitation.email)).toMatchObject([
      { subject: 'Harbour Distribution приглашает вас в Shelfroute' },
    ]);
  });

  test('gives a worker with no region the unassigned one', async () => {
    const { user_id } = await callAs(scenario.admin, inviteUser, invitation);

    expect((await requireRecord('users', user_id)).region).toBe('unassigned');
  });

  test('refuses an address that belongs to another organisation', async () => {
    const { email } = (await createTestOrganisation()).worker;

    await expect(
      callAs(scenario.admin, inviteUser, { ...invitation, email }),
    ).rejects.toMatchObject({ code: 'email_taken' });
  });

  test('refuses an unknown region', async () => {
    const request = callAs(scenario.admin, inviteUser, { ...invitation, region: 'West' });

    await expect(request).rejects.toMatchObject({ code: 'unknown_region' });
  });
});

test("resendInvitation sends a manager the panel's address", async () => {
  await callAs(scenario.admin, resendInvitation, { user_id: scenario.manager.id });

  const [message] = await fetchMessages(INBOX_URL, scenario.manager.email);
  expect(message.text).toContain(process.env.PANEL_URL);
});

describe('updateUser', () => {
  test('sets the claim of a new role', async () => {
    await callAs(scenario.admin, updateUser, { ...scenario.worker, role: 'manager' });

    expect((await getAuth().getUser(scenario.worker.id)).customClaims.role).toBe('manager');
  });

  test('copies a new name onto open tasks', async () => {
    await callAs(scenario.admin, updateUser, { ...scenario.worker, full_name: 'Anna Braun' });

    expect((await scenario.fetchTask()).assignee_name).toBe('Anna Braun');
  });

  test.each([{ active: false }, { role: 'manager' }])(
    'refuses %o for the last admin',
    async (change) => {
      const request = callAs(scenario.admin, updateUser, { ...scenario.admin, ...change });

      await expect(request).rejects.toMatchObject({ code: 'last_admin' });
    },
  );

  test('lets an admin step down once another exists', async () => {
    await callAs(scenario.admin, updateUser, { ...scenario.manager, role: 'admin' });

    await callAs(scenario.admin, updateUser, { ...scenario.admin, role: 'manager' });

    expect((await requireRecord('users', scenario.admin.id)).role).toBe('manager');
  });
});

test("reportDeviceStatus stores the unsent count under the worker's region", async () => {
  await callAs(scenario.worker, reportDeviceStatus, { device_id: 'phone-1', unsent_count: 3 });

  expect(await requireRecord('devices', `${scenario.worker.id}_phone-1`)).toMatchObject({
    region: 'North',
    unsent_count: 3,
  });
});
