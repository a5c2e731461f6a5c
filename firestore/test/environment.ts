import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { buildUser } from '@shelfroute/dev/testing/builders';
import { doc, type Firestore, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';

const USERS = {
  owner: buildUser({ id: 'worker-1' }),
  'other worker': buildUser({ id: 'worker-2' }),
  'other region worker': buildUser({ id: 'worker-3', region: 'South' }),
  'regional manager': buildUser({ id: 'manager-1', role: 'manager' }),
  'other region manager': buildUser({ id: 'manager-2', role: 'manager', region: 'South' }),
  manager: buildUser({ id: 'manager-3', role: 'manager', region: null }),
  admin: buildUser({ id: 'admin-1', role: 'admin', region: null }),
  'other organisation admin': buildUser({
    id: 'admin-2',
    org_id: 'org-2',
    role: 'admin',
    region: null,
  }),
  'deactivated admin': buildUser({ id: 'admin-3', role: 'admin', region: null, active: false }),
  'demoted admin': buildUser({ id: 'admin-4', role: 'worker' }),
};

export type Actor = keyof typeof USERS | 'signed out';
export const ACTORS = [...Object.keys(USERS), 'signed out'] as Actor[];

let environment: RulesTestEnvironment;
const firestoresByActor = new Map<Actor, Firestore>();

function createContext(actor: Actor) {
  if (actor === 'signed out') return environment.unauthenticatedContext();
  const { id, org_id, role } = USERS[actor];
  // A demoted user still holds the token that was issued for the earlier role.
  return environment.authenticatedContext(id, {
    org_id,
    role: actor === 'demoted admin' ? 'admin' : role,
  });
}

export function getFirestoreFor(actor: Actor): Firestore {
  const firestore =
    firestoresByActor.get(actor) ?? (createContext(actor).firestore() as unknown as Firestore);
  firestoresByActor.set(actor, firestore);
  return firestore;
}

/** Writes `records` as the server does, bypassing the rules. */
export async function seedRecords(
  collectionName: string,
  ...records: { id: string }[]
): Promise<void> {
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore() as unknown as Firestore;
    const batch = writeBatch(firestore);
    for (const record of records) batch.set(doc(firestore, collectionName, record.id), record);
    await batch.commit();
  });
}

/** Gives the calling test file its own emulator project with the rules and one user per actor. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync(new URL('../firestore.rules', import.meta.url), 'utf8') },
    });
    await seedRecords('users', ...Object.values(USERS));
  });
  afterAll(() => environment.cleanup());
}

/** Returns the actors for whom `request` succeeds. Any failure other than a refusal is rethrown. */
export async function listAllowedActors(
  request: (firestore: Firestore) => Promise<unknown>,
): Promise<Actor[]> {
  const results = await Promise.all(
    ACTORS.map((actor) =>
      request(getFirestoreFor(actor)).then(
        () => [actor],
        (error: { code?: string }) =>
          error.code === 'permission-denied' ? [] : Promise.reject(error),
      ),
    ),
  );
  return results.flat();
}
