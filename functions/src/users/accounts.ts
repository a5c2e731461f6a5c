import { AppError } from '@shelfroute/core/errors';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import type { User } from '@shelfroute/core/records/user';
import { type FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { fetchRecord, fetchRecords, getCollection, getReference } from '../shared/collections';
import { deriveId } from '../shared/deriveId';

type NewUser = Pick<User, 'org_id' | 'email' | 'full_name' | 'role' | 'region' | 'locale'>;

async function findUserByEmail(email: string): Promise<User | undefined> {
  const [user] = await fetchRecords(getCollection('users').where('email', '==', email).limit(1));
  return user;
}

export async function requireActiveUserByEmail(email: string): Promise<User> {
  const user = await findUserByEmail(email);
  if (!user?.active) throw new AppError('unknown_user', 'email matches no active user');
  return user;
}

/** Returns the region to store: an admin never has one, and a worker always has one. */
export function getRegionForRole({ role, region }: Pick<User, 'role' | 'region'>): string | null {
  if (role === 'admin') return null;
  return role === 'worker' ? (region ?? UNASSIGNED_REGION) : region;
}

/** Creates the user document, or throws `email_taken` if any organisation has the address. */
export async function createUser(transaction: Transaction, details: NewUser): Promise<User> {
  // Concurrent invitations of one address derive the same id, so only one of them commits.
  const id = deriveId('user', details.email);
  if ((await fetchRecord('users', id, transaction)) ?? (await findUserByEmail(details.email))) {
    throw new AppError('email_taken', `email ${details.email} already belongs to a user`);
  }
  const user: User = {
    ...details,
    id,
    external_subject: id,
    region: getRegionForRole(details),
    active: true,
    last_sign_in_at: null,
  };
  transaction.create(getReference('users', id), user);
  return user;
}

/** Sets the claims of the user's future ID tokens, creating the Authentication account if needed. */
export async function setTokenClaims({ id, org_id, role }: User): Promise<void> {
  try {
    await getAuth().createUser({ uid: id });
  } catch (error) {
    if ((error as FirebaseAuthError).code !== 'auth/uid-already-exists') throw error;
  }
  await getAuth().setCustomUserClaims(id, { org_id, role });
}
