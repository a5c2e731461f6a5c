import type { Template } from '@shelfroute/core/records/template';
import type { Transaction } from 'firebase-admin/firestore';

import { fetchRecords, queryOrganisation } from '../shared/collections';

/** Returns null when `templateId` is null or names no template of the organisation. */
export async function fetchLatestTemplate(
  orgId: string,
  templateId: string | null,
  transaction?: Transaction,
): Promise<Template | null> {
  if (templateId === null) return null;
  const query = queryOrganisation('templates', orgId)
    .where('template_id', '==', templateId)
    .where('is_latest', '==', true);
  const [template] = await fetchRecords(query, transaction);
  return template ?? null;
}
