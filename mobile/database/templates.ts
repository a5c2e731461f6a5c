import {
  getReferencedVersionId,
  type Template,
  type TemplateReference,
} from '@shelfroute/core/records/template';

import type { SqlExecutor } from '../types/sql';
import { findMissingIds, selectRecord, selectRecords, upsertRows } from './rows';

export function getTemplate(sql: SqlExecutor, reference: TemplateReference) {
  return selectRecord<Template>(sql, 'SELECT record FROM templates WHERE id = ?', [
    getReferencedVersionId(reference),
  ]);
}

/** Returns the templates that an unplanned visit can use, by title. */
export async function listOfferedTemplates(sql: SqlExecutor): Promise<Template[]> {
  const templates = await selectRecords<Template>(
    sql,
    'SELECT record FROM templates WHERE is_offered',
  );
  return templates.sort((first, second) => first.title.localeCompare(second.title));
}

export function findMissingTemplateIds(sql: SqlExecutor, references: readonly TemplateReference[]) {
  const ids = references.flatMap((reference) => getReferencedVersionId(reference) ?? []);
  return findMissingIds(sql, 'templates', ids);
}

export function saveTemplates(sql: SqlExecutor, templates: readonly Template[]): Promise<void> {
  const rows = templates.map((template) => ({
    id: template.id,
    is_offered: template.is_latest && !template.is_archived,
    record: JSON.stringify(template),
  }));
  return upsertRows(sql, 'templates', rows);
}

/** Earlier versions stay, because tasks and visits refer to them. */
export async function replaceLatestTemplates(sql: SqlExecutor, templates: readonly Template[]) {
  await sql.run('UPDATE templates SET is_offered = 0');
  await saveTemplates(sql, templates);
}
