import { addDays, DAY_MS, getDay, HOUR_MS, MINUTE_MS } from '@shelfroute/core/days';
import type { Outlet } from '@shelfroute/core/records/outlet';
import type { Device, User } from '@shelfroute/core/records/user';
import type { Visit } from '@shelfroute/core/records/visit';
import { chunk, compact, maxBy } from 'es-toolkit';

import { buildOrganisation, buildOutlet, buildUser } from '../testing/builders';
import {
  ADMIN_LOGIN,
  DEMO_ORG_ID,
  MANAGER_LOGIN,
  REGIONAL_MANAGER_LOGIN,
  type TestLogin,
  WORKER_LOGINS,
} from '../testLogins';
import { simulateTask } from './history';
import { buildIntegration } from './integration';
import { buildMediaFile, FACADE_PHOTOS } from './media';
import { buildOutlets, CENSUS_DETAILS, CORNER_MARKET, REGIONS } from './outlets';
import { buildPlans, type Territory } from './plans';
import { listPlanTasks } from './planTasks';
import { buildProducts, buildSpecialProducts } from './products';
import { getCyclicItem, Random } from './random';
import { buildReviewCases, buildWorkerDay } from './scenarios';
import { TEMPLATES } from './templates';

const HISTORY_DAY_COUNT = 30;

/** Divides the outlets of the worker's region among its workers, from west to east. */
function buildTerritory(worker: User, workers: User[], outlets: Outlet[]): Territory {
  const colleagues = workers.filter(({ region }) => region === worker.region);
  const regionOutlets = outlets.filter(({ region }) => region === worker.region);
  const shares = chunk(regionOutlets, Math.ceil(regionOutlets.length / colleagues.length));
  // The region's first worker gets the second share, which is near the centre.
  return { worker, outlets: getCyclicItem(shares, colleagues.indexOf(worker) + 1) };
}

/** Every fifth phone has unsent work and has not synced since yesterday. */
function buildDevice(worker: User, index: number, now: number): Device {
  const hasUnsentWork = index % 5 === 4;
  return {
    id: `${worker.id}_phone-${worker.id}`,
    org_id: worker.org_id,
    owner_id: worker.id,
    device_id: `phone-${worker.id}`,
    region: worker.region ?? '',
    unsent_count: hasUnsentWork ? index : 0,
    last_sync_at: now - (hasUnsentWork ? 26 * HOUR_MS : (index + 1) * 7 * MINUTE_MS),
  };
}

function buildCensus(workers: User[], now: number) {
  return CENSUS_DETAILS.map((details, index) => {
    const { id: owner_id, org_id, region } = getCyclicItem(workers, index);
    const id = `demo-outlet-census-${index}`;
    const createdAt = now - (index + 1) * 9 * HOUR_MS;
    const fields = { org_id, owner_id, region: region ?? '' };
    const facade = buildMediaFile(getCyclicItem(FACADE_PHOTOS, index), {
      ...fields,
      id: `${id}-facade`,
      outlet_id: id,
      task_id: null,
      visit_id: null,
      captured_at: createdAt,
    });
    const outlet = buildOutlet({
      ...fields,
      ...details,
      id,
      status: 'pending',
      created_by: owner_id,
      facade_media_id: facade.item.id,
      created_at: createdAt,
    });
    return { outlet, facade };
  });
}

function addLastVisit(outlet: Outlet, visits: Visit[]): Outlet {
  const outletVisits = visits.filter(({ outlet_id }) => outlet_id === outlet.id);
  const lastVisit = maxBy(outletVisits, (visit) => visit.started_at);
  return { ...outlet, last_visit_at: lastVisit?.started_at ?? null };
}

/** Builds the records of the demo organisation, dated relative to `now`. */
export function buildDemoData(now: number, timeZone: string) {
  const random = new Random();
  const context = { now, timeZone, random, products: buildProducts(random) };
  const createdAt = now - 2 * HISTORY_DAY_COUNT * DAY_MS;
  const organisation = buildOrganisation({
    id: DEMO_ORG_ID,
    time_zone: timeZone,
    currency: 'CZK',
    integration_mode: 'file',
    regions: REGIONS,
    created_at: createdAt,
  });
  const buildMember = (login: TestLogin) =>
    buildUser({ ...login, org_id: DEMO_ORG_ID, last_sign_in_at: now - DAY_MS });
  const workers = WORKER_LOGINS.map(buildMember);
  const outlets = buildOutlets(random, createdAt);
  const territories = workers.map((worker) => buildTerritory(worker, workers, outlets));

  const startDay = addDays(getDay(now, timeZone), -HISTORY_DAY_COUNT);
  const plans = territories.flatMap((territory) => buildPlans(territory, startDay));
  const planTasks = plans.flatMap((plan) => listPlanTasks(context, plan, workers, outlets));
  const taskRecords = [
    ...planTasks.map((task) => simulateTask(context, task)),
    ...buildReviewCases(context, territories),
    ...buildWorkerDay(context, getCyclicItem(territories, 0)),
  ];
  const visits = compact(taskRecords.map(({ visit }) => visit));
  const census = buildCensus(workers, now);
  const mediaFiles = [
    ...taskRecords.flatMap(({ mediaFiles = [] }) => mediaFiles),
    ...census.map(({ facade }) => facade),
  ];

  const recordsByCollection = {
    organisations: [organisation],
    users: [ADMIN_LOGIN, MANAGER_LOGIN, REGIONAL_MANAGER_LOGIN, ...WORKER_LOGINS].map(buildMember),
    devices: workers.map((worker, index) => buildDevice(worker, index, now)),
    outlets: [CORNER_MARKET, ...outlets, ...census.map(({ outlet }) => outlet)].map((outlet) =>
      addLastVisit(outlet, visits),
    ),
    products: [...context.products, ...buildSpecialProducts()],
    templates: TEMPLATES,
    plans,
    tasks: taskRecords.map(({ task }) => task),
    ...buildIntegration(visits, compact(taskRecords.map(({ order }) => order)), now),
    stockCounts: compact(taskRecords.map(({ stockCount }) => stockCount)),
    mediaItems: mediaFiles.map(({ item }) => item),
  };
  return { recordsByCollection, mediaFiles };
}
