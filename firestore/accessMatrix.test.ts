import {
  buildMediaItem,
  buildOrder,
  buildOrganisation,
  buildOutlet,
  buildProduct,
  buildStockCount,
  buildTask,
  buildTemplate,
  buildVisit,
} from '@shelfroute/dev/testing/builders';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, expect, test } from 'vitest';

import { listAllowedActors, seedRecords, setUpRulesEnvironment } from './test/environment';

const ALL_REGION_MANAGERS = ['manager', 'admin'];
const MANAGERS = ['regional manager', ...ALL_REGION_MANAGERS];
const OWNER_AND_MANAGERS = ['owner', ...MANAGERS];
const REGION_MEMBERS = ['owner', 'other worker', ...MANAGERS];
const REGION_ONLY_MEMBERS = ['owner', 'other worker', 'regional manager'];
const MEMBERS = [
  'owner',
  'other worker',
  'other region worker',
  'regional manager',
  'other region manager',
  ...ALL_REGION_MANAGERS,
];

const SERVER_COLLECTIONS = [
  'signInCodes',
  'rateLimits',
  'cataloguePublications',
  'nightlyRuns',
  'statisticsMarkers',
  'integrationSettings',
  'integrationCredentials',
  'integrationJobs',
  'integrationLocks',
  'exportBatches',
  'exportFailures',
  'importedFiles',
  'exchangeSessions',
  'exchangeFiles',
];

const regionalRecord = { id: 'record-1', org_id: 'org-1', region: 'North', owner_id: 'worker-1' };
const pendingOutlet = buildOutlet({ id: 'outlet-2', status: 'pending', owner_id: 'worker-1' });

const DOCUMENTS = [
  { name: 'organisations', record: buildOrganisation(), readers: MEMBERS },
  { name: 'products', record: buildProduct(), readers: MEMBERS },
  { name: 'cataloguePages', record: regionalRecord, readers: MEMBERS },
  { name: 'templates', record: buildTemplate(), readers: MEMBERS },
  { name: 'outlets', record: buildOutlet(), readers: REGION_MEMBERS },
  { name: 'outlets', record: pendingOutlet, readers: OWNER_AND_MANAGERS },
  { name: 'lastVisitPages', record: regionalRecord, readers: REGION_ONLY_MEMBERS },
  { name: 'tasks', record: buildTask(), readers: OWNER_AND_MANAGERS },
  { name: 'visits', record: buildVisit(), readers: OWNER_AND_MANAGERS },
  { name: 'orders', record: buildOrder(), readers: OWNER_AND_MANAGERS },
  { name: 'stockCounts', record: buildStockCount(), readers: OWNER_AND_MANAGERS },
  { name: 'mediaItems', record: buildMediaItem(), readers: OWNER_AND_MANAGERS },
  { name: 'plans', record: regionalRecord, readers: MANAGERS },
  { name: 'devices', record: regionalRecord, readers: MANAGERS },
  { name: 'workerStats', record: regionalRecord, readers: MANAGERS },
  { name: 'integrationRuns', record: regionalRecord, readers: ['admin'] },
  ...SERVER_COLLECTIONS.map((name) => ({ name, record: regionalRecord, readers: [] })),
];

const REGIONAL_COLLECTIONS = [
  'users',
  'devices',
  'outlets',
  'plans',
  'tasks',
  'visits',
  'orders',
  'stockCounts',
  'mediaItems',
  'workerStats',
];
const OWNED_COLLECTIONS = ['outlets', 'visits', 'orders', 'stockCounts', 'mediaItems'];

const QUERIES = [
  ...REGIONAL_COLLECTIONS.flatMap((name) => [
    { name, filters: {}, readers: [] },
    { name, filters: { org_id: 'org-1' }, readers: ALL_REGION_MANAGERS },
    { name, filters: { org_id: 'org-1', region: 'North' }, readers: MANAGERS },
  ]),
  ...OWNED_COLLECTIONS.map((name) => ({
    name,
    filters: { org_id: 'org-1', owner_id: 'worker-1' },
    readers: ['owner', ...ALL_REGION_MANAGERS],
  })),
  {
    name: 'tasks',
    filters: { org_id: 'org-1', assignee_id: 'worker-1' },
    readers: ['owner', ...ALL_REGION_MANAGERS],
  },
  {
    name: 'outlets',
    filters: { org_id: 'org-1', region: 'North', status: 'approved' },
    readers: REGION_MEMBERS,
  },
  { name: 'lastVisitPages', filters: { org_id: 'org-1' }, readers: [] },
  {
    name: 'lastVisitPages',
    filters: { org_id: 'org-1', region: 'North' },
    readers: REGION_ONLY_MEMBERS,
  },
  { name: 'products', filters: {}, readers: [] },
  { name: 'products', filters: { org_id: 'org-1' }, readers: MEMBERS },
  { name: 'templates', filters: { org_id: 'org-1' }, readers: MEMBERS },
  { name: 'organisations', filters: {}, readers: [] },
  { name: 'integrationRuns', filters: { org_id: 'org-1' }, readers: ['admin'] },
  ...SERVER_COLLECTIONS.map((name) => ({ name, filters: { org_id: 'org-1' }, readers: [] })),
];

setUpRulesEnvironment();
beforeAll(() => Promise.all(DOCUMENTS.map(({ name, record }) => seedRecords(name, record))));

describe.each(DOCUMENTS)(
  'a server-processed document in $name ($record.id)',
  ({ name, record, readers }) => {
    test('is read only by its permitted readers', async () => {
      const actors = await listAllowedActors((firestore) =>
        getDoc(doc(firestore, name, record.id)),
      );

      expect(actors).toEqual(readers);
    });

    test('is created by no client', async () => {
      const actors = await listAllowedActors((firestore) =>
        setDoc(doc(firestore, name, 'new-id'), { ...record, id: 'new-id' }),
      );

      expect(actors).toEqual([]);
    });

    test('is updated by no client', async () => {
      const actors = await listAllowedActors((firestore) =>
        updateDoc(doc(firestore, name, record.id), { org_id: 'org-1' }),
      );

      expect(actors).toEqual([]);
    });

    test('is deleted by no client', async () => {
      const actors = await listAllowedActors((firestore) =>
        deleteDoc(doc(firestore, name, record.id)),
      );

      expect(actors).toEqual([]);
    });
  },
);

test.each(QUERIES)(
  'a query on $name by $filters is allowed only for its permitted readers',
  async ({ name, filters, readers }) => {
    const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));

    const actors = await listAllowedActors((firestore) =>
      getDocs(query(collection(firestore, name), ...constraints)),
    );

    expect(actors).toEqual(readers);
  },
);

test.each(['visits', 'mediaItems', 'outlets', 'cataloguePages'])(
  'only active users learn that a document in %s is missing',
  async (name) => {
    const actors = await listAllowedActors((firestore) =>
      getDoc(doc(firestore, name, 'missing-id')),
    );

    expect(actors).toEqual([...MEMBERS, 'other organisation admin']);
  },
);
