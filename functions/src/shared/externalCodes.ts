import { AppError } from '@shelfroute/core/errors';
import type { User } from '@shelfroute/core/records/user';
import type { Transaction } from 'firebase-admin/firestore';

import { hasAccess } from './access';
import { fetchRecords, queryOrganisation } from './collections';

/** Throws if a record of the caller's organisation has this code, by which imports match. */
export async function assertCodeAvailable(
  transaction: Transaction,
  caller: User,
  collectionName: 'products' | 'outlets',
  externalCode: string,
): Promise<void> {
  const query = queryOrganisation(collectionName, caller.org_id)
    .where('external_code', '==', externalCode)
    .limit(1);
  const [holder] = await fetchRecords(query, transaction);
  if (!holder) return;
  const message = `external_code "${externalCode}" is already in use`;
  const parameters = { external_code: externalCode };
  throw hasAccess(caller, holder)
    ? new AppError('external_code_taken', message, { ...parameters, name: holder.name })
    : new AppError('code_in_other_region', message, parameters);
}
