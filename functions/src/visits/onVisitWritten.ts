import type { DeviceVisit } from '@shelfroute/core/records/visit';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { ensureOutletComplete } from '../outlets/completeCensusOutlet';
import { receiveVisit } from './receiveVisit';
import { startVisit } from './startVisit';

/** `written` only selects the step. Each step reads the visit's present state again. */
export async function processVisitWrite(written: DeviceVisit): Promise<void> {
  const isServerWrite = 'received_at' in written;
  if (isServerWrite) return;
  await ensureOutletComplete(written.outlet_id);
  await (written.finished_at === null ? startVisit(written.id) : receiveVisit(written.id));
}

export const onVisitWritten = onDocumentWritten(
  { document: 'visits/{visitId}', retry: true },
  async ({ data }) => {
    if (data?.after.exists) await processVisitWrite(data.after.data() as DeviceVisit);
  },
);
