import { AppError } from '@shelfroute/core/errors';

import { getMediaItems } from '../../database/mediaItems';
import { queueRecord } from '../../database/syncItems';
import { getTemplate } from '../../database/templates';
import { getVisit, listOpenVisits } from '../../database/visits';
import type { LocalVisit, VisitContents } from '../../types/records';
import type { SqlExecutor } from '../../types/sql';

export async function loadContents(sql: SqlExecutor, visit: LocalVisit): Promise<VisitContents> {
  return {
    visit,
    template: await getTemplate(sql, visit),
    media: await getMediaItems(sql, visit.media_ids),
  };
}

export async function getVisitContents(sql: SqlExecutor, visitId: string) {
  const visit = await getVisit(sql, visitId);
  return visit && loadContents(sql, visit);
}

export async function listOpenVisitContents(sql: SqlExecutor): Promise<VisitContents[]> {
  const visits = await listOpenVisits(sql);
  return Promise.all(visits.map((visit) => loadContents(sql, visit)));
}

export async function requireVisit(sql: SqlExecutor, visitId: string): Promise<LocalVisit> {
  const visit = await getVisit(sql, visitId);
  if (!visit) throw new AppError('not_found', `visit ${visitId} does not exist`);
  return visit;
}

export async function requireOpenVisit(sql: SqlExecutor, visitId: string): Promise<LocalVisit> {
  const visit = await requireVisit(sql, visitId);
  if (visit.finished_at !== null)
    throw new AppError('visit_finished', `visit ${visitId} is finished and read-only`);
  return visit;
}

/** The visit waits for its outlet only if that is a census outlet that is still in the queue. */
export function queueVisit(sql: SqlExecutor, { id, revision, outlet_id }: LocalVisit) {
  return queueRecord(sql, { id, entity: 'visit', revision, depends_on_id: outlet_id });
}
