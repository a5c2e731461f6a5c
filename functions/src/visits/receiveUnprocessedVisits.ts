import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { uniqBy } from 'es-toolkit';

import { queryOrganisation } from '../shared/collections';
import { runAll } from '../shared/runAll';
import { streamRecords } from '../shared/streamRecords';
import { processVisitWrite } from './onVisitWritten';
import { isAwaitingReceipt } from './receiveVisit';

const CONCURRENT_VISIT_COUNT = 8;

/**
 * Runs the trigger's handler for the finished visits that it has not processed. Cloud Functions
 * drops an event over 512 KB, and one that has failed for 24 hours.
 *
 * Neither query finds every such visit: a stored visit can lack `is_awaiting_receipt`, and
 * `sent_at` is before `sentAfter` when the phone's clock is slow.
 */
export async function receiveUnprocessedVisits(orgId: string, sentAfter: number): Promise<void> {
  const query = queryOrganisation('visits', orgId).select(
    'id',
    'outlet_id',
    'finished_at',
    'received_at',
  );
  const results = await Promise.all([
    streamRecords(query.where('is_awaiting_receipt', '==', true)),
    streamRecords(query.where('sent_at', '>', sentAfter)),
  ]);
  const visits = uniqBy(results.flat() as DeviceVisit[], (visit) => visit.id);
  await runAll(visits.filter(isAwaitingReceipt), CONCURRENT_VISIT_COUNT, processVisitWrite);
}
