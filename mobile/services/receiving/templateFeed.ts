import type { TemplateReference } from '@shelfroute/core/records/template';
import { where } from 'firebase/firestore';

import {
  findMissingTemplateIds,
  replaceLatestTemplates,
  saveTemplates,
} from '../../database/templates';
import type { UserContext } from '../userContext';
import type { RunFeed } from './Feed';
import { consumeQuery, fetchWhereIn, queryCollection } from './listen';

export const receiveLatestTemplates: RunFeed = (context, signal) =>
  consumeQuery(
    signal,
    queryCollection(context, 'templates', where('is_latest', '==', true)),
    (templates) =>
      context.database.write(['templates'], (sql) => replaceLatestTemplates(sql, templates)),
  );

/** Downloads the template versions of `references` that the phone does not have. */
export async function downloadMissingTemplates(
  context: UserContext,
  references: readonly TemplateReference[],
): Promise<void> {
  const missingIds = await context.database.read((sql) => findMissingTemplateIds(sql, references));
  if (missingIds.length === 0) return;
  const templates = await fetchWhereIn(context, 'templates', ['id', missingIds]);
  await context.database.write(['templates'], (sql) => saveTemplates(sql, templates));
}
