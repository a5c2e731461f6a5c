import { randomUUID } from 'node:crypto';

import type { Organisation } from '@shelfroute/core/records/organisation';
import type { User } from '@shelfroute/core/records/user';

import { getReference, runTransaction } from '../shared/collections';
import { createUser } from '../users/accounts';

/** Creates an empty organisation together with its first admin, who can then request a code. */
export function createOrganisation(
  details: Pick<Organisation, 'name' | 'time_zone' | 'currency'>,
  adminDetails: Pick<User, 'email' | 'full_name' | 'locale'>,
): Promise<{ organisation: Organisation; admin: User }> {
  const id = randomUUID();
  const organisation: Organisation = {
    ...details,
    id,
    org_id: id,
    integration_mode: 'none',
    regions: [],
    outlets_version: {},
    created_at: Date.now(),
  };
  return runTransaction(async (transaction) => {
    const admin = await createUser(transaction, {
      ...adminDetails,
      org_id: id,
      role: 'admin',
      region: null,
    });
    transaction.create(getReference('organisations', id), organisation);
    return { organisation, admin };
  });
}
