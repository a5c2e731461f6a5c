import type { User } from '@shelfroute/core/records/user';
import { countUnsentItems } from '@shelfroute/mobile/database/syncItems';
import type { Session } from '@shelfroute/mobile/services/session/Session';
import { SessionManager } from '@shelfroute/mobile/services/session/SessionManager';
import type { UserContext } from '@shelfroute/mobile/services/userContext';
import type { SyncItem } from '@shelfroute/mobile/types/records';
import type { SqlExecutor } from '@shelfroute/mobile/types/sql';
import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { onTestFinished } from 'vitest';

import { getLocalUrl, getPorts, LOOPBACK_HOST } from '../../ports';
import { createProjectClients, FIRESTORE_ADDRESS } from './emulatorProject';
import { FaultProxy } from './FaultProxy';
import { PhoneHardware } from './PhoneHardware';
import { reopenCorruptStreams } from './reopenCorruptStreams';

const ports = getPorts(Number(process.env.SHELFROUTE_PORT_OFFSET));

/** The Auth emulator accepts unsigned JSON as a custom token. */
export function createCustomToken({ id, org_id, role }: User): string {
  return JSON.stringify({ uid: id, claims: { org_id, role } });
}

/** The whole data layer of one phone against the emulators. Sending passes through `network`. */
export class ConnectedPhone {
  readonly hardware = new PhoneHardware();
  readonly firebase = createProjectClients();
  manager = new SessionManager(this.hardware.getDependencies(this.firebase));

  private readonly writtenParameters: string[] = [];

  private constructor(
    readonly network: FaultProxy,
    private readonly authNetwork: FaultProxy,
  ) {
    const { auth, firestore, liteFirestore, functions } = this.firebase;
    connectAuthEmulator(auth, getLocalUrl(authNetwork.port), { disableWarnings: true });
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
    connectLiteFirestoreEmulator(liteFirestore, LOOPBACK_HOST, network.port);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
    this.hardware.sqlDriver.onRun = (parameters) => this.writtenParameters.push(parameters.join());
  }

  /** Returns a running phone on which `user` is signed in. It is disposed of after the test. */
  static async start(user: User): Promise<ConnectedPhone> {
    const phone = new ConnectedPhone(
      await FaultProxy.start(FIRESTORE_ADDRESS),
      await FaultProxy.start(`${LOOPBACK_HOST}:${ports.auth}`),
    );
    onTestFinished(() => phone.dispose());
    reopenCorruptStreams(phone.firebase.firestore);
    phone.manager.start();
    await phone.signIn(user);
    return phone;
  }

  get session(): Session {
    if (!this.manager.session) throw new Error('no session is open');
    return this.manager.session;
  }

  get context(): UserContext {
    return this.session.context;
  }

  read<Result>(work: (sql: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.context.database.read(work);
  }

  countSettingWrites(key: string): number {
    return this.writtenParameters.filter((parameters) => parameters.includes(`"${key}"`)).length;
  }

  getBadgeCount(): Promise<number> {
    return this.read(countUnsentItems);
  }

  async getSyncItem(id: string): Promise<SyncItem | undefined> {
    const query = 'SELECT * FROM sync_items WHERE id = ?';
    return (await this.read((sql) => sql.getAll<SyncItem>(query, [id])))[0];
  }

  async signIn(user: User): Promise<void> {
    await signInWithCustomToken(this.firebase.auth, createCustomToken(user));
    await this.manager.reload();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.network.defaultFault = isOnline ? null : 'reset';
    this.authNetwork.defaultFault = this.network.defaultFault;
    if (!isOnline) await disableNetwork(this.firebase.firestore);
    this.hardware.deviceEvents.setOnline(isOnline);
  }

  /** Ends the process without closing its database in order, runs `whileStopped`, and launches. */
  async restart(whileStopped?: () => Promise<unknown>): Promise<void> {
    await this.hardware.sqlDriver.crash();
    await this.manager.stop();
    await whileStopped?.();
    this.manager = new SessionManager(this.hardware.getDependencies(this.firebase));
    this.manager.start();
    await this.manager.reload();
  }

  private async dispose(): Promise<void> {
    await this.manager.stop();
    this.network.close();
    this.authNetwork.close();
    await deleteApp(this.firebase.auth.app);
    await this.hardware.dispose();
  }
}
