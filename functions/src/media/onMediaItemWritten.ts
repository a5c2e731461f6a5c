import { MAX_IN_FILTER_SIZE } from '@shelfroute/core/records/collections';
import type { DeviceMediaItem } from '@shelfroute/core/records/media';
import type { Visit } from '@shelfroute/core/records/visit';
import { getFlagFields, listMediaIds } from '@shelfroute/core/reviewFlags';
import { chunk, maxBy, sumBy } from 'es-toolkit';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { ensureOutletComplete } from '../outlets/completeCensusOutlet';
import {
  fetchRecords,
  getReference,
  queryOrganisation,
  requireRecord,
} from '../shared/collections';
import { awaitConditionalWrite } from '../shared/precondition';

async function countUploadedMedia({ org_id, owner_id, media_ids }: Visit): Promise<number> {
  const uploaded = queryOrganisation('mediaItems', org_id)
    .where('owner_id', '==', owner_id)
    .where('upload_state', '==', 'done');
  const results = await Promise.all(
    chunk(listMediaIds({ media_ids }), MAX_IN_FILTER_SIZE).map((ids) =>
      uploaded.where('id', 'in', ids).count().get(),
    ),
  );
  return sumBy(results, (result) => result.data().count);
}

/** Uses no transaction, whose lock would block the rules that read the visit for each of its files. */
async function raiseReceivedCount(visitId: string, receivedCount: number): Promise<void> {
  const snapshot = await getReference('visits', visitId).get();
  const stored = snapshot.data() as Visit;
  // An upload is never undone, so the higher of two concurrent counts is the later one.
  if (receivedCount <= stored.received_media_count) return;
  const precondition = { lastUpdateTime: snapshot.updateTime };
  const isWritten = await awaitConditionalWrite(
    snapshot.ref.update(getFlagFields(stored, receivedCount), precondition),
  );
  if (!isWritten) await raiseReceivedCount(visitId, receivedCount);
}

/** Updates each visit in review that uses the file, and returns the region of the latest one. */
async function updateVisits(item: DeviceMediaItem): Promise<string | undefined> {
  const visits = await fetchRecords(
    queryOrganisation('visits', item.org_id)
      .where('owner_id', '==', item.owner_id)
      .where('media_ids', 'array-contains', item.id),
  );
  // A visit that is not in review yet counts its files and sets their region when it gets there.
  const receivedVisits = visits.filter((visit) => 'received_at' in visit);
  for (const visit of receivedVisits)
    await raiseReceivedCount(visit.id, await countUploadedMedia(visit));
  return maxBy(receivedVisits, (visit) => visit.received_at)?.region;
}

async function fetchOutletRegion(outletId: string): Promise<string> {
  await ensureOutletComplete(outletId);
  const { region } = await requireRecord('outlets', outletId);
  return region;
}

export async function processMediaWrite(item: DeviceMediaItem): Promise<void> {
  const isServerWrite = 'region' in item;
  if (isServerWrite || item.upload_state !== 'done') return;
  const isFacadePhoto = item.visit_id === null;
  const region = await (isFacadePhoto ? fetchOutletRegion(item.outlet_id) : updateVisits(item));
  if (region) await getReference('mediaItems', item.id).update({ region });
}

export const onMediaItemWritten = onDocumentWritten(
  { document: 'mediaItems/{mediaId}', retry: true },
  async ({ data }) => {
    if (data?.after.exists) await processMediaWrite(data.after.data() as DeviceMediaItem);
  },
);
