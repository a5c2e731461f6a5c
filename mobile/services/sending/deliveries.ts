import { awaitResponse } from '@shelfroute/client/request';
import { AppError } from '@shelfroute/core/errors';
import { getOrderTotalCents } from '@shelfroute/core/money';
import type { CollectionName } from '@shelfroute/core/records/collections';
import type { DeviceMediaItem } from '@shelfroute/core/records/media';
import type { DeviceOrder } from '@shelfroute/core/records/order';
import { censusOutletSchema, type Outlet } from '@shelfroute/core/records/outlet';
import type { DeviceStockCount } from '@shelfroute/core/records/stockCount';
import { type DeviceVisit, deviceVisitSchema } from '@shelfroute/core/records/visit';
import { doc, getDoc, writeBatch } from 'firebase/firestore/lite';

import { getMediaItems } from '../../database/mediaItems';
import { getOutletRecord } from '../../database/outlets';
import { getVisit } from '../../database/visits';
import { sendProgressed } from '../../store/transferSlice';
import type { LocalVisit, SyncItem } from '../../types/records';
import type { SqlExecutor } from '../../types/sql';
import { getLocalPath } from '../mediaFiles';
import type { UserContext } from '../userContext';

/** The requests for one revision of a sync item. Both reject with an AppError. */
export interface Delivery {
  send(signal: AbortSignal): Promise<void>;
  /** Reads back whether the server already has what `send` writes. */
  isOnServer(): Promise<boolean>;
}

type DocumentWrite = [collection: CollectionName, record: { id: string }];

/** A draft's entries stay on the phone until Finish. */
const EMPTY_ENTRIES = {
  answers: {},
  media_ids: [],
  not_possible_reason: null,
  not_possible_comment: '',
};

/** With the `u` flag, this matches only half of a surrogate pair, such as a truncated emoji. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Firestore stores UTF-8, so one lone surrogate could make it reject a visit on every attempt. */
function toWellFormed(record: object): object {
  const json = JSON.stringify(record, (_, value: unknown) =>
    typeof value === 'string' ? value.replace(LONE_SURROGATE_PATTERN, '\uFFFD') : value,
  );
  return JSON.parse(json) as object;
}

function writeDocuments({ firebase }: UserContext, writes: DocumentWrite[]): Promise<void> {
  const batch = writeBatch(firebase.liteFirestore);
  for (const [collection, record] of writes)
    batch.set(doc(firebase.liteFirestore, collection, record.id), toWellFormed(record));
  return awaitResponse(batch.commit());
}

async function readDocument<Data>({ firebase }: UserContext, name: CollectionName, id: string) {
  const snapshot = await awaitResponse(getDoc(doc(firebase.liteFirestore, name, id)));
  return snapshot.data() as Data | undefined;
}

/** Keeps the keys of `shape`. Unlike parsing, it cannot reject finished work. */
function pickFields<Source extends object, Key extends keyof Source>(
  source: Source,
  shape: Record<Key, unknown>,
): Pick<Source, Key> {
  const entries = Object.entries(source).filter(([key]) => key in shape);
  return Object.fromEntries(entries) as Pick<Source, Key>;
}

function getVisitWrites(visit: LocalVisit): DocumentWrite[] {
  const document: DeviceVisit = pickFields(
    { ...visit, sent_at: Date.now() },
    deviceVisitSchema.shape,
  );
  if (visit.finished_at === null) {
    const startedVisit: DeviceVisit = { ...document, ...EMPTY_ENTRIES };
    return [['visits', startedVisit]];
  }
  const { id, org_id, owner_id, outlet_id, order_lines, stock_lines } = visit;
  const attachment = { id, org_id, owner_id, outlet_id, visit_id: id };
  const order: DeviceOrder = {
    ...attachment,
    lines: order_lines,
    total_cents: getOrderTotalCents(order_lines),
    status: 'sent',
  };
  const stockCount: DeviceStockCount = { ...attachment, lines: stock_lines };
  const finishedVisit: DeviceVisit = { ...document, is_awaiting_receipt: true };
  const writes: DocumentWrite[] = [['visits', finishedVisit]];
  if (order_lines.length > 0) writes.push(['orders', order]);
  if (stock_lines.length > 0) writes.push(['stockCounts', stockCount]);
  return writes;
}

function createVisitDelivery(context: UserContext, visit: LocalVisit): Delivery {
  return {
    send: () => writeDocuments(context, getVisitWrites(visit)),
    async isOnServer() {
      const stored = await readDocument<DeviceVisit>(context, 'visits', visit.id);
      return stored !== undefined && stored.revision >= visit.revision;
    },
  };
}

function createOutletDelivery(context: UserContext, outlet: Outlet): Delivery {
  return {
    send: () =>
      writeDocuments(context, [['outlets', pickFields(outlet, censusOutletSchema.shape)]]),
    isOnServer: async () => (await readDocument(context, 'outlets', outlet.id)) !== undefined,
  };
}

function createMediaDelivery(context: UserContext, item: DeviceMediaItem): Delivery {
  return {
    async send(signal) {
      const localUri = await context.fileStore.getUri(getLocalPath(item));
      if (!localUri) throw new AppError('file_missing', `media item ${item.id} has no local file`);
      const result = await context.mediaStore.put(localUri, item.storage_path, {
        contentType: item.content_type,
        sizeBytes: item.size_bytes,
        onProgress: (fraction) => context.dispatch(sendProgressed({ itemId: item.id, fraction })),
        signal,
      });
      if (result.status === 'failed') throw result.error;
      const uploadedItem: DeviceMediaItem = { ...item, upload_state: 'done' };
      await writeDocuments(context, [['mediaItems', uploadedItem]]);
    },
    async isOnServer() {
      const stored = await readDocument<DeviceMediaItem>(context, 'mediaItems', item.id);
      return stored?.upload_state === 'done';
    },
  };
}

/** Returns null when the record of `item` does not exist. */
export async function loadDelivery(context: UserContext, sql: SqlExecutor, item: SyncItem) {
  switch (item.entity) {
    case 'visit': {
      const visit = await getVisit(sql, item.id);
      return visit && createVisitDelivery(context, visit);
    }
    case 'outlet': {
      const outlet = await getOutletRecord(sql, item.id);
      return outlet && createOutletDelivery(context, outlet);
    }
    case 'media': {
      const [mediaItem] = await getMediaItems(sql, [item.id]);
      return mediaItem ? createMediaDelivery(context, mediaItem) : null;
    }
  }
}
