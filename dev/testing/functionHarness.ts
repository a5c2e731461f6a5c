import { randomUUID } from 'node:crypto';

import { AppError, type ErrorCode, type ErrorParameters } from '@shelfroute/core/errors';
import type { Organisation } from '@shelfroute/core/records/organisation';
import type { User } from '@shelfroute/core/records/user';
import type { RecordName } from '@shelfroute/functions/shared/collections';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableFunction, CallableRequest, HttpsError } from 'firebase-functions/v2/https';

import { getLocalUrl, getPorts } from '../ports';
import { getPortOffset } from '../stack/environment';
import { buildOrganisation, buildUser } from './builders';

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is required: handler tests run only on the emulator');
}

// Each test file has its own project, for which the Functions emulator fires no trigger.
initializeApp({ projectId: `demo-handlers-${randomUUID().slice(0, 8)}` });

export const INBOX_URL = getLocalUrl(getPorts(getPortOffset()).inbox);

export async function saveRecords(name: RecordName, ...records: { id: string }[]): Promise<void> {
  const batch = getFirestore().batch();
  for (const record of records) batch.set(getFirestore().collection(name).doc(record.id), record);
  await batch.commit();
}

/** Stores an organisation with random ids, the regions North and South, and a user of each kind. */
export async function createTestOrganisation(overrides: Partial<Organisation> = {}) {
  const organisation = buildOrganisation({ id: randomUUID(), ...overrides });
  const buildMember = (fields: Partial<User>) =>
    buildUser({ id: randomUUID(), org_id: organisation.id, ...fields });
  const users = {
    admin: buildMember({ role: 'admin', region: null }),
    manager: buildMember({ role: 'manager', region: 'North' }),
    southManager: buildMember({ role: 'manager', region: 'South' }),
    worker: buildMember({ region: 'North' }),
    colleague: buildMember({ region: 'North', full_name: 'Boris Klein' }),
    southWorker: buildMember({ region: 'South', full_name: 'Clara Vogel' }),
  };
  await Promise.all([
    saveRecords('organisations', organisation),
    saveRecords('users', ...Object.values(users)),
  ]);
  return { organisation, org_id: organisation.id, ...users };
}
export type TestOrganisation = Awaited<ReturnType<typeof createTestOrganisation>>;

/** Runs a callable in this process with the token of `user`, or none. Rejects with an AppError. */
export async function callAs<Response>(
  user: User | null,
  callable: CallableFunction<unknown, Promise<Response>>,
  data: unknown,
): Promise<Response> {
  const auth = user && { uid: user.id, token: { org_id: user.org_id, role: user.role } };
  try {
    return await callable.run({ data, auth } as unknown as CallableRequest);
  } catch (error) {
    const { message, details } = error as HttpsError;
    const { code, parameters } = details as { code: ErrorCode; parameters: ErrorParameters };
    throw new AppError(code, message, parameters);
  }
}
