import type { DeviceVisit } from '@shelfroute/core/records/visit';

import { queryOrganisation } from '../shared/collections';
import { runAll } from '../shared/runAll';
import { streamRecords } from '../shared/streamRecords';
import { processVisitWrite } from './onVisitWritten';
import { isAwaitingReceipt } from './receiveVisit';

const CONCURRENT_VISIT_COUNT = 8;

/**
 * Runs the trigger's handler for the finished visits sent since `sentAfter` that it has not
 * processed. Cloud Functions drops an event over 512 KB, and one that has failed for 24 hours.
 */
export async function receiveUnprocessedVisits(orgId: string, sentAfter: number): Promise<void> {
  const query = queryOrganisation('visits', orgId)
    .where('sent_at', '>', sentAfter)
    .select('id', 'outlet_id', 'finished_at', 'received_at');
  const visits = (await streamRecords(query)) as DeviceVisit[];
  await runAll(visits.filter(isAwaitingReceipt), CONCURRENT_VISIT_COUNT, processVisitWrite);
}
