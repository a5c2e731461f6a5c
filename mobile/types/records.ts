import type { CensusFields } from '@shelfroute/core/censusForm';
import type { ErrorCode } from '@shelfroute/core/errors';
import type { DeviceMediaItem, MediaContentType, MediaKind } from '@shelfroute/core/records/media';
import type { OrderLine } from '@shelfroute/core/records/order';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Product } from '@shelfroute/core/records/product';
import type { StockLine } from '@shelfroute/core/records/stockCount';
import type { Task } from '@shelfroute/core/records/task';
import type { Template } from '@shelfroute/core/records/template';
import type { DeviceVisit, ReviewFlag, ReviewStatus } from '@shelfroute/core/records/visit';

import type { PositionFix } from './position';

export type LocalProduct = Omit<Product, 'org_id' | 'external_code'>;

/** The two lists of tasks beside today's. */
export type TaskPeriod = 'coming' | 'overdue';

export type ProductStep = 'stock' | 'order';

/** The worker's own visit. It is a draft until `finished_at` is set. */
export interface LocalVisit extends Omit<DeviceVisit, 'sent_at'> {
  outlet_name: string;
  outlet_lat: number | null;
  outlet_lon: number | null;
  stock_lines: StockLine[];
  order_lines: OrderLine[];
  /** Null until the server has processed the finished visit. */
  review: { status: ReviewStatus; comment: string | null; flags: ReviewFlag[] } | null;
}

export interface VisitContents {
  visit: LocalVisit;
  /** The version that the visit started with. */
  template: Template | null;
  /** In capture order. A file with a `question_id` answers that question. */
  media: DeviceMediaItem[];
}

/** A task whose `status` includes work that the server has not processed yet. */
export interface LocalTask extends Task {
  /** The worker's latest visit for this task. It is open when `is_visit_open` is set. */
  visit_id: string | null;
  is_visit_open: boolean;
  /** Set when the task was withdrawn during that visit, which is still sent and reviewed. */
  change: 'cancelled' | 'reassigned' | null;
}

export interface NearbyOutlet extends Outlet {
  distance_m: number;
}

/** A file in the cache directory, as the camera or the recorder returns it. */
export interface CapturedFile {
  uri: string;
  kind: MediaKind;
  contentType: MediaContentType;
  durationS: number | null;
}

/** The fields of a media item that depend only on its file. */
export type StoredFile = Omit<
  DeviceMediaItem,
  'outlet_id' | 'task_id' | 'visit_id' | 'question_id' | 'lat' | 'lon'
>;

/** The New outlet form, stored as it changes. */
export interface CensusDraft extends CensusFields {
  position: PositionFix | null;
  facadePhoto: StoredFile | null;
}

type SyncEntity = 'visit' | 'outlet' | 'media';

export interface SyncItem {
  /** The id of the visit, outlet or media item. */
  id: string;
  entity: SyncEntity;
  revision: number;
  /** The item that the server must have first. */
  depends_on_id: string | null;
  state: 'pending' | 'sent' | 'failed';
  /** The number of consecutive failed attempts. */
  attempt: number;
  last_error: ErrorCode | null;
  /** Null when no attempt is scheduled: the item is sent, or failed and waiting for a retry. */
  next_attempt_at: number | null;
  queued_at: number;
  sent_at: number | null;
  /** 1 for a blocked item that the badge leaves out. It is kept and retried like any other. */
  is_dismissed: 0 | 1;
}
