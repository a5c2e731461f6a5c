import { DAY_MS, MINUTE_MS } from '@shelfroute/core/days';
import { getTrustedStart } from '@shelfroute/core/deviceClock';
import type { Visit } from '@shelfroute/core/records/visit';
import { where } from 'firebase/firestore';

import { saveMediaItems } from '../../database/mediaItems';
import { advanceLastVisits } from '../../database/outlets';
import { findMissingIds } from '../../database/rows';
import { getSetting, setSetting } from '../../database/settings';
import { getVisit, insertReceivedVisit, updateVisit } from '../../database/visits';
import type { LocalVisit } from '../../types/records';
import type { SqlExecutor } from '../../types/sql';
import type { UserContext } from '../userContext';
import type { RunFeed } from './Feed';
import { consumeQuery, fetchWhereIn, queryCollection } from './listen';
import { downloadMissingTemplates } from './templateFeed';

export const HISTORY_PERIOD_MS = 90 * DAY_MS;
/** Both cursor fields are taken before their write commits, so they can appear out of order. */
const CURSOR_OVERLAP_MS = MINUTE_MS;
const VISITS_PER_DOWNLOAD = 60;

function getReview(visit: Visit): LocalVisit['review'] {
  return { status: visit.review_status, comment: visit.review_comment, flags: visit.review_flags };
}

/** Adds visits that were made on another phone, or before a sign-out, with their contents. */
async function downloadVisits(context: UserContext, visits: Visit[]): Promise<void> {
  const ownerFilter = where('owner_id', '==', context.userId);
  const visitIds = visits.map((visit) => visit.id);
  const taskIds = [...new Set(visits.map((visit) => visit.task_id))];
  const [orders, stockCounts, mediaItems] = await Promise.all([
    fetchWhereIn(context, 'orders', ['id', visitIds], ownerFilter),
    fetchWhereIn(context, 'stockCounts', ['id', visitIds], ownerFilter),
    fetchWhereIn(context, 'mediaItems', ['task_id', taskIds], ownerFilter),
    downloadMissingTemplates(context, visits),
  ]);
  await context.database.write(['visits'], async (sql) => {
    await saveMediaItems(sql, mediaItems);
    for (const visit of visits) {
      if (await getVisit(sql, visit.id)) continue;
      const localVisit: LocalVisit = {
        ...visit,
        order_lines: orders.find(({ id }) => id === visit.id)?.lines ?? [],
        stock_lines: stockCounts.find(({ id }) => id === visit.id)?.lines ?? [],
        review: getReview(visit),
      };
      await insertReceivedVisit(sql, localVisit, visit.received_at);
    }
  });
}

async function downloadUnknownVisits(context: UserContext, visits: Visit[]): Promise<void> {
  const visitIds = visits.map((visit) => visit.id);
  const unknownIds = new Set(
    await context.database.read((sql) => findMissingIds(sql, 'visits', visitIds)),
  );
  // Newest first, because a returned visit or a last order is needed before older history.
  const unknownVisits = visits.filter((visit) => unknownIds.has(visit.id)).reverse();
  for (let start = 0; start < unknownVisits.length; start += VISITS_PER_DOWNLOAD)
    await downloadVisits(context, unknownVisits.slice(start, start + VISITS_PER_DOWNLOAD));
}

async function storeReview(sql: SqlExecutor, visit: Visit): Promise<void> {
  const localVisit = await getVisit(sql, visit.id);
  // The two feeds are not ordered against each other, and a decision is final.
  const isOutdated = visit.review_status === 'submitted' && localVisit?.review;
  if (localVisit && !isOutdated)
    await updateVisit(sql, { ...localVisit, review: getReview(visit) });
}

/** Creates the feed of the worker's visits that were received, or reviewed, since the last run. */
function createVisitFeed(field: 'received_at' | 'reviewed_at'): RunFeed {
  const cursorKey = `${field}_cursor` as const;
  return async (context, signal) => {
    const { database, userId } = context;
    const cursor = await database.read((sql) => getSetting(sql, cursorKey));
    const visitsQuery = queryCollection(
      context,
      'visits',
      where('owner_id', '==', userId),
      where(field, '>', cursor ? cursor - CURSOR_OVERLAP_MS : Date.now() - HISTORY_PERIOD_MS),
    );
    const storedStatuses = new Map<string, Visit['review_status']>();
    await consumeQuery(signal, visitsQuery, async (allVisits) => {
      const visits = allVisits.filter(
        ({ id, review_status }) => storedStatuses.get(id) !== review_status,
      );
      if (visits.length === 0) return;
      if (field === 'received_at') await downloadUnknownVisits(context, visits);
      await database.write(['visits', 'outlets'], async (sql) => {
        for (const visit of visits) {
          await storeReview(sql, visit);
          await advanceLastVisits(sql, {
            [visit.outlet_id]: getTrustedStart(visit, visit.received_at),
          });
        }
        await setSetting(sql, cursorKey, allVisits.at(-1)?.[field] ?? null);
      });
      visits.forEach((visit) => storedStatuses.set(visit.id, visit.review_status));
    });
  };
}

export const receiveSubmittedVisits = createVisitFeed('received_at');
export const receiveReviewedVisits = createVisitFeed('reviewed_at');
