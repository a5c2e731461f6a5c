import { HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import {
  type DeviceMediaItem,
  getMediaStoragePath,
  type MediaItem,
} from '@shelfroute/core/records/media';
import type { DeviceOrder, Order } from '@shelfroute/core/records/order';
import type { Organisation } from '@shelfroute/core/records/organisation';
import { type CensusOutlet, NEW_OUTLET_FIELDS, type Outlet } from '@shelfroute/core/records/outlet';
import type { Product } from '@shelfroute/core/records/product';
import type { DeviceStockCount, StockCount } from '@shelfroute/core/records/stockCount';
import type { Task } from '@shelfroute/core/records/task';
import {
  getTemplateVersionId,
  type Question,
  type Template,
} from '@shelfroute/core/records/template';
import type { User } from '@shelfroute/core/records/user';
import type { DeviceVisit, Visit } from '@shelfroute/core/records/visit';

// With no overrides, the records refer to each other: worker-1 visits outlet-1 for task-1 in org-1.

export const OUTLET_POSITION = { lat: 52.52, lon: 13.405 };

export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  const id = overrides.id ?? 'org-1';
  return {
    id,
    org_id: id,
    name: 'Harbour Distribution',
    integration_mode: 'none',
    time_zone: 'Europe/Berlin',
    currency: 'EUR',
    regions: ['North', 'South'],
    outlets_version: {},
    created_at: Date.now(),
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? 'worker-1';
  return {
    id,
    org_id: 'org-1',
    external_subject: id,
    email: `${id.toLowerCase()}@example.com`,
    full_name: 'Anna Weber',
    role: 'worker',
    region: 'North',
    locale: 'en',
    active: true,
    last_sign_in_at: null,
    ...overrides,
  };
}

export function buildCensusOutlet(overrides: Partial<CensusOutlet> = {}): CensusOutlet {
  const ownerId = overrides.owner_id ?? 'worker-1';
  return {
    id: 'outlet-1',
    org_id: 'org-1',
    owner_id: ownerId,
    created_by: ownerId,
    name: 'Corner Market',
    type: 'shop',
    address: '8 Mill Lane',
    ...OUTLET_POSITION,
    contact_name: null,
    notes: '',
    status: 'pending',
    facade_media_id: 'media-1',
    created_at: Date.now(),
    ...overrides,
  };
}

export function buildOutlet(overrides: Partial<Outlet> = {}): Outlet {
  return {
    ...buildCensusOutlet(),
    owner_id: null,
    created_by: null,
    status: 'approved',
    facade_media_id: null,
    region: 'North',
    ...NEW_OUTLET_FIELDS,
    ...overrides,
  };
}

export function buildProduct(overrides: Partial<Product> = {}): Product {
  const id = overrides.id ?? 'product-1';
  return {
    id,
    org_id: 'org-1',
    external_code: id,
    sku: 'AJ-100',
    barcode: '4601234567890',
    name: 'Apple juice 1 L',
    price_cents: 4550,
    unit: 'pcs',
    active: true,
    ...overrides,
  };
}

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  return {
    id: 'question-1',
    type: 'yes_no',
    label: 'Is the promo display in place?',
    required: true,
    ...overrides,
  };
}

export function buildTemplate(overrides: Partial<Template> = {}): Template {
  const { template_id = 'template-1', version = 1 } = overrides;
  return {
    id: getTemplateVersionId(template_id, version),
    org_id: 'org-1',
    template_id,
    version,
    title: 'Shelf audit',
    questions: [buildQuestion()],
    is_latest: true,
    is_archived: false,
    created_at: Date.now(),
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  const { assignee_id = 'worker-1', due_from = Date.now() - HOUR_MS } = overrides;
  return {
    id: 'task-1',
    org_id: 'org-1',
    region: 'North',
    outlet_id: 'outlet-1',
    outlet_name: 'Corner Market',
    outlet_address: '8 Mill Lane',
    outlet_lat: OUTLET_POSITION.lat,
    outlet_lon: OUTLET_POSITION.lon,
    assignee_id,
    assignee_name: 'Anna Weber',
    assignee_ids: [assignee_id],
    template_id: null,
    template_version: null,
    steps: ['media'],
    instructions: '',
    due_from,
    due_to: due_from + 2 * HOUR_MS,
    status: 'planned',
    manager_comment: null,
    origin: 'planned',
    plan_id: null,
    is_deleted: false,
    current_visit_id: null,
    first_started_at: null,
    result: null,
    created_at: due_from - HOUR_MS,
    ...overrides,
  };
}

/** Builds a finished visit as the phone sends it. */
export function buildDeviceVisit(overrides: Partial<DeviceVisit> = {}): DeviceVisit {
  const now = Date.now();
  return {
    id: 'visit-1',
    org_id: 'org-1',
    owner_id: 'worker-1',
    task_id: 'task-1',
    outlet_id: 'outlet-1',
    previous_visit_id: null,
    device_id: 'device-1',
    revision: 2,
    steps: ['media'],
    template_id: null,
    template_version: null,
    started_at: now - 20 * MINUTE_MS,
    start_lat: OUTLET_POSITION.lat,
    start_lon: OUTLET_POSITION.lon,
    start_accuracy_m: 8,
    finished_at: now,
    end_lat: OUTLET_POSITION.lat,
    end_lon: OUTLET_POSITION.lon,
    answers: {},
    media_ids: [],
    outcome: 'completed',
    not_possible_reason: null,
    not_possible_comment: '',
    device_flags: [],
    sent_at: now,
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const now = Date.now();
  return {
    ...buildDeviceVisit(),
    finished_at: now,
    received_at: now,
    region: 'North',
    owner_name: 'Anna Weber',
    outlet_name: 'Corner Market',
    outlet_lat: OUTLET_POSITION.lat,
    outlet_lon: OUTLET_POSITION.lon,
    distance_to_outlet_m: 0,
    received_media_count: 0,
    review_flags: [],
    is_flagged: false,
    review_status: 'submitted',
    review_comment: null,
    reviewed_by: null,
    reviewed_at: null,
    export_status: null,
    ...overrides,
  };
}

export function buildDeviceMediaItem(overrides: Partial<DeviceMediaItem> = {}): DeviceMediaItem {
  const { id = 'media-1', org_id = 'org-1', owner_id = 'worker-1' } = overrides;
  return {
    id,
    org_id,
    owner_id,
    outlet_id: 'outlet-1',
    task_id: 'task-1',
    visit_id: 'visit-1',
    question_id: null,
    kind: 'photo',
    content_type: 'image/jpeg',
    storage_path: getMediaStoragePath({ id, org_id, owner_id }),
    duration_s: null,
    size_bytes: 412_000,
    captured_at: Date.now(),
    lat: null,
    lon: null,
    upload_state: 'done',
    ...overrides,
  };
}

export function buildMediaItem(overrides: Partial<MediaItem> = {}): MediaItem {
  return { region: 'North', ...buildDeviceMediaItem(overrides) };
}

const PRODUCT_REFERENCE = { product_id: 'product-1', name: 'Apple juice 1 L', sku: 'AJ-100' };

function buildVisitAttachment(id = 'visit-1') {
  return { id, org_id: 'org-1', owner_id: 'worker-1', visit_id: id, outlet_id: 'outlet-1' };
}

export function buildDeviceOrder(overrides: Partial<DeviceOrder> = {}): DeviceOrder {
  return {
    ...buildVisitAttachment(overrides.id),
    lines: [{ ...PRODUCT_REFERENCE, qty: 4, unit_price_cents: 4550 }],
    total_cents: 18_200,
    status: 'sent',
    ...overrides,
  };
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return { region: 'North', is_approved: false, number: null, ...buildDeviceOrder(overrides) };
}

export function buildDeviceStockCount(overrides: Partial<DeviceStockCount> = {}): DeviceStockCount {
  return {
    ...buildVisitAttachment(overrides.id),
    lines: [{ ...PRODUCT_REFERENCE, quantity: 3 }],
    ...overrides,
  };
}

export function buildStockCount(overrides: Partial<StockCount> = {}): StockCount {
  return { region: 'North', ...buildDeviceStockCount(overrides) };
}
