import type { CatalogueManifest, CataloguePage } from './catalogue';
import type { IntegrationRun } from './integrationRun';
import type { LastVisitPage } from './lastVisitPage';
import type { MediaItem } from './media';
import type { Order } from './order';
import type { Organisation } from './organisation';
import type { Outlet } from './outlet';
import type { Plan } from './plan';
import type { Product } from './product';
import type { StockCount } from './stockCount';
import type { Task } from './task';
import type { Template } from './template';
import type { Device, User } from './user';
import type { Visit } from './visit';
import type { WorkerStats } from './workerStats';

/** The record type of each Firestore collection that a client can read. */
export interface CollectionRecords {
  organisations: Organisation;
  users: User;
  devices: Device;
  outlets: Outlet;
  lastVisitPages: LastVisitPage;
  products: Product;
  cataloguePages: CatalogueManifest | CataloguePage;
  templates: Template;
  plans: Plan;
  tasks: Task;
  visits: Visit;
  mediaItems: MediaItem;
  orders: Order;
  stockCounts: StockCount;
  workerStats: WorkerStats;
  integrationRuns: IntegrationRun;
}

export type CollectionName = keyof CollectionRecords;

/**
 * The values of an `in` filter beside up to 3 other filters. Firestore allows 30 values, and 100
 * filters and sort orders once the other filters are repeated for each value.
 */
export const MAX_IN_FILTER_SIZE = 24;
