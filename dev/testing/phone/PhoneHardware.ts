import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Organisation } from '@shelfroute/core/records/organisation';
import type { User } from '@shelfroute/core/records/user';
import { setSetting } from '@shelfroute/mobile/database/settings';
import { openUserDatabase } from '@shelfroute/mobile/services/session/userData';
import type { UserContext } from '@shelfroute/mobile/services/userContext';
import { createAppStore } from '@shelfroute/mobile/store/store';
import type { DataDependencies, FirebaseClients } from '@shelfroute/mobile/types/dataDependencies';
import type { CapturedFile } from '@shelfroute/mobile/types/records';

import { FakeMediaStore, getFakeStoragePath } from '../../FakeMediaStore';
import { fakeBackgroundScheduler } from '../../fakes/fakeBackgroundScheduler';
import { FakeDeviceEvents } from '../../fakes/FakeDeviceEvents';
import { FakeNotifier } from '../../fakes/FakeNotifier';
import { FakePositionSource } from '../../fakes/FakePositionSource';
import { NodeFileStore } from '../../fakes/NodeFileStore';
import { createNodeSqlDriver } from '../../fakes/nodeSqlDriver';
import { FaultySqlDriver } from './FaultySqlDriver';

/** The adapters of one phone, on a temporary directory that outlives a restart of the app. */
export class PhoneHardware {
  readonly directory = mkdtempSync(join(tmpdir(), 'shelfroute-phone-'));
  readonly sqlDriver: FaultySqlDriver;
  readonly fileStore = new NodeFileStore(join(this.directory, 'documents'));
  readonly mediaStore = new FakeMediaStore(new NodeFileStore(this.directory));
  readonly deviceEvents = new FakeDeviceEvents();
  readonly notifier = new FakeNotifier();

  constructor(createSqlDriver = createNodeSqlDriver) {
    this.sqlDriver = new FaultySqlDriver(createSqlDriver(this.directory));
  }

  getDependencies(firebase: FirebaseClients): DataDependencies {
    const { sqlDriver, fileStore, mediaStore, deviceEvents, notifier } = this;
    return {
      sqlDriver,
      fileStore,
      mediaStore,
      deviceEvents,
      notifier,
      firebase,
      backgroundScheduler: fakeBackgroundScheduler,
      location: new FakePositionSource(),
    };
  }

  /** Opens the database of `user` as after a sign-in, without starting any sending or receiving. */
  async openContext(firebase: FirebaseClients, user: User, organisation: Organisation) {
    const store = createAppStore();
    const database = await openUserDatabase(this, user.id);
    await database.write([], async (sql) => {
      await setSetting(sql, 'user', user);
      await setSetting(sql, 'organisation', organisation);
    });
    const context: UserContext = {
      ...this.getDependencies(firebase),
      database,
      dispatch: store.dispatch,
      userId: user.id,
      orgId: user.org_id,
      deviceId: 'device-1',
    };
    return { context, store };
  }

  /** Writes a file to the cache directory, as the camera does. */
  async capturePhoto(content: string = randomUUID()): Promise<CapturedFile> {
    const uri = join(this.directory, `${randomUUID()}.jpg`);
    await writeFile(uri, content);
    return { uri, kind: 'photo', contentType: 'image/jpeg', durationS: null };
  }

  readUploadedFile(storagePath: string): Promise<string> {
    return readFile(join(this.directory, getFakeStoragePath(storagePath)), 'utf8');
  }

  async dispose(): Promise<void> {
    await this.sqlDriver.crash();
    await rm(this.directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
