import { getTrustedStart } from '@shelfroute/core/deviceClock';
import type { DeviceVisit, ReviewFlag, Visit } from '@shelfroute/core/records/visit';
import {
  getDistanceToOutletM,
  getFlagFields,
  listEvidenceFlags,
  listMediaIds,
} from '@shelfroute/core/reviewFlags';
import { submitTask } from '@shelfroute/core/taskTransitions';
import { omit } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { writeLastVisit } from '../outlets/writeOutlets';
import { fetchRecordsById, getReference, runTransaction } from '../shared/collections';
import { writeTaskChanges } from '../tasks/writeTasks';
import { type Attachments, loadAttachments } from './loadAttachments';
import { loadVisitContext, type VisitContext } from './loadVisitContext';

type FinishedVisit = DeviceVisit & { finished_at: number };

/** Whether the phone has finished the visit and the server has not processed it yet. */
export function isAwaitingReceipt(visit: DeviceVisit): visit is FinishedVisit {
  return visit.finished_at !== null && !('received_at' in visit);
}

/** Reading the files in the transaction ensures that a later upload sees the processed visit. */
async function fetchUploadedMedia(transaction: Transaction, visit: DeviceVisit) {
  const itemsById = await fetchRecordsById('mediaItems', listMediaIds(visit), transaction);
  return [...itemsById.values()].filter(
    (item) => item.owner_id === visit.owner_id && item.upload_state === 'done',
  );
}

function listContextFlags(context: VisitContext, { order, stockCount }: Attachments): ReviewFlag[] {
  const flags: ReviewFlag[] = context.conflict ? [context.conflict] : [];
  if (context.isOutletUnavailable) flags.push('outlet_unavailable');
  if (order?.hasMismatch || stockCount?.hasMismatch) flags.push('order_mismatch');
  return flags;
}

function toReceivedVisit(
  visit: FinishedVisit,
  { owner, outlet, region }: VisitContext,
  receipt: { receivedAt: number; flags: ReviewFlag[]; mediaCount: number },
): Visit {
  const distanceM = getDistanceToOutletM(visit, outlet);
  const review_flags = [
    ...receipt.flags,
    ...listEvidenceFlags(visit, distanceM, receipt.receivedAt),
  ];
  return {
    ...omit(visit, ['is_awaiting_receipt']),
    ...getFlagFields({ media_ids: visit.media_ids, review_flags }, receipt.mediaCount),
    received_at: receipt.receivedAt,
    region,
    owner_name: owner.full_name,
    outlet_id: outlet.id,
    outlet_name: outlet.name,
    outlet_lat: outlet.lat,
    outlet_lon: outlet.lon,
    distance_to_outlet_m: distanceM,
    review_status: 'submitted',
    review_comment: null,
    reviewed_by: null,
    reviewed_at: null,
    export_status: null,
  };
}

function writeAttachments(transaction: Transaction, visit: Visit, attachments: Attachments): void {
  const { order, stockCount } = attachments;
  const { id, region, outlet_id } = visit;
  if (order) {
    transaction.update(getReference('orders', id), {
      region,
      outlet_id,
      lines: order.lines,
      total_cents: order.totalCents,
      is_approved: false,
      number: null,
    });
  }
  if (stockCount) {
    const { lines } = stockCount;
    transaction.update(getReference('stockCounts', id), { region, outlet_id, lines });
  }
}

/** Puts a finished visit into review and moves its task. A repeated call changes nothing. */
export async function receiveVisit(visitId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getReference('visits', visitId));
    const deviceVisit: DeviceVisit | undefined = snapshot.data();
    if (!deviceVisit || !snapshot.updateTime || !isAwaitingReceipt(deviceVisit)) return;

    // Rules make the finishing write the last one by the phone, so this is its server time.
    const receivedAt = snapshot.updateTime.toMillis();
    const [context, attachments, mediaItems] = await Promise.all([
      loadVisitContext(transaction, deviceVisit, receivedAt),
      loadAttachments(transaction, visitId),
      fetchUploadedMedia(transaction, deviceVisit),
    ]);
    const flags = listContextFlags(context, attachments);
    const visit = toReceivedVisit(deviceVisit, context, {
      receivedAt,
      flags,
      mediaCount: mediaItems.length,
    });

    transaction.set(snapshot.ref, visit);
    writeAttachments(transaction, visit, attachments);
    if (context.storedOutlet)
      writeLastVisit(transaction, context.storedOutlet, getTrustedStart(visit, receivedAt));
    for (const { id } of mediaItems.filter((item) => item.region !== visit.region)) {
      transaction.update(getReference('mediaItems', id), { region: visit.region });
    }
    if (!context.conflict) {
      const after = submitTask(context.task, visit, attachments.figures);
      writeTaskChanges(transaction, [{ before: context.storedTask, after }]);
    }
  });
}
