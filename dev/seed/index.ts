import '@shelfroute/functions/initialise';

import { publishCatalogue } from '@shelfroute/functions/catalogue/publishCatalogue';
import { fetchRecord, MAX_BATCH_SIZE } from '@shelfroute/functions/shared/collections';
import { chunk } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getChangeTimestamps } from '../changeTimestamps';
import { openObjectDirectory } from '../stack/backend';
import { getPortOffset } from '../stack/environment';
import { getDataDirectory } from '../stack/paths';
import { setTriggersEnabled } from '../stack/triggers';
import { ADMIN_LOGIN, DEMO_ORG_ID } from '../testLogins';
import { buildDemoData } from './demoData';
import { buildWorkerStats } from './workerStats';

const portOffset = getPortOffset();
const dataDirectory = process.argv[2] ?? getDataDirectory(portOffset);

async function writeRecords(collectionName: string, records: { id: string }[]): Promise<void> {
  const collection = getFirestore().collection(collectionName);
  for (const batchRecords of chunk(records, MAX_BATCH_SIZE)) {
    const batch = getFirestore().batch();
    for (const record of batchRecords)
      batch.set(collection.doc(record.id), { ...record, ...getChangeTimestamps(collectionName) });
    await batch.commit();
  }
}

async function writeDemoData(): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { recordsByCollection, mediaFiles } = buildDemoData(Date.now(), timeZone);
  const { users, ...otherCollections } = recordsByCollection;

  const objects = openObjectDirectory(dataDirectory);
  for (const { item, sourcePath } of mediaFiles) {
    await objects.linkObject(item.storage_path, item.content_type, sourcePath);
  }
  for (const [name, records] of Object.entries(otherCollections)) await writeRecords(name, records);
  await writeRecords('workerStats', buildWorkerStats(recordsByCollection.tasks, timeZone));
  await publishCatalogue(DEMO_ORG_ID);
  // Users are written last, so their presence means that the seed is complete.
  await writeRecords('users', users);
}

if (!(await fetchRecord('users', ADMIN_LOGIN.id))) {
  console.log('Seeding the demo organisation…');
  await setTriggersEnabled(portOffset, false);
  await writeDemoData();
  await setTriggersEnabled(portOffset, true);
}
