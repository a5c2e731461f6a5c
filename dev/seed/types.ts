import type { Order } from '@shelfroute/core/records/order';
import type { Product } from '@shelfroute/core/records/product';
import type { StockCount } from '@shelfroute/core/records/stockCount';
import type { Task } from '@shelfroute/core/records/task';
import type {
  NotPossibleReason,
  ReviewFlag,
  ReviewStatus,
  Visit,
} from '@shelfroute/core/records/visit';

import type { MediaFile } from './media';
import type { Random } from './random';

export interface SeedContext {
  now: number;
  timeZone: string;
  random: Random;
  products: Product[];
}

export interface VisitOptions {
  startedAt: number;
  reviewStatus: ReviewStatus;
  reviewComment?: string;
  flag?: ReviewFlag;
  notPossibleReason?: NotPossibleReason;
  orderLineCount?: number;
  hasRecordings?: boolean;
}

/** A task with the records of its visit, if it has one. */
export interface TaskRecords {
  task: Task;
  visit?: Visit;
  order?: Order;
  stockCount?: StockCount;
  mediaFiles?: MediaFile[];
}
