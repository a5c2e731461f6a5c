import { setTimeout as sleep } from 'node:timers/promises';

import { countUnsentItems } from '@shelfroute/mobile/database/syncItems';
import { saveTemplates } from '@shelfroute/mobile/database/templates';
import { storeTasks } from '@shelfroute/mobile/services/receiving/taskFeed';
import { Sender } from '@shelfroute/mobile/services/sending/Sender';
import type { UserContext } from '@shelfroute/mobile/services/userContext';
import type { AppStore } from '@shelfroute/mobile/store/store';
import { deleteApp } from 'firebase/app';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import { LOOPBACK_HOST } from '../../ports';
import { createProjectClients, FIRESTORE_ADDRESS } from '../phone/emulatorProject';
import { FaultProxy } from '../phone/FaultProxy';
import { PhoneHardware } from '../phone/PhoneHardware';
import type { PhoneAction } from './actions';
import type { SimulatedServer } from './SimulatedServer';

/**
 * The real sender and SQLite behind a faulty network. Tasks arrive only as a scheduled action, not
 * through a listener, so that a seed determines what the phone knows.
 */
export class SimulatedPhone {
  readonly hardware = new PhoneHardware();
  context!: UserContext;
  private store!: AppStore;
  private sender!: Sender;
  private readonly firebase = createProjectClients();

  private constructor(
    private readonly server: SimulatedServer,
    private readonly network: FaultProxy,
  ) {
    const { id, org_id, role } = server.members.worker;
    const mockUserToken = { sub: id, org_id, role };
    connectFirestoreEmulator(this.firebase.liteFirestore, LOOPBACK_HOST, network.port, {
      mockUserToken,
    });
    network.onAccepted = (body) => server.recordWrite(body);
  }

  static async start(server: SimulatedServer): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(server, await FaultProxy.start(FIRESTORE_ADDRESS));
    await phone.launch();
    await phone.context.database.write([], (sql) => saveTemplates(sql, [server.template]));
    await phone.receiveTasks();
    return phone;
  }

  async perform(action: PhoneAction): Promise<void> {
    switch (action.type) {
      case 'breakRequests':
        return void (this.network.nextFaults = [...action.faults]);
      case 'releaseRequests':
        return this.network.releaseRequests();
      case 'setOnline':
        this.network.defaultFault = action.isOnline ? null : 'reset';
        return action.isOnline ? this.sendNow() : this.sender.pause();
      case 'setStorageMode':
        return void (this.hardware.mediaStore.mode = action.mode);
      case 'crash':
        return this.hardware.sqlDriver.failAfterWrites(action.writeCount, 'crash');
      case 'receiveTasks':
        return this.receiveTasks();
    }
  }

  /** Waits until only stalled requests are in flight, relaunching the app after a crash. */
  async settle(): Promise<void> {
    let settledCheckCount = 0;
    // One check can fall between the end of a request and the refill that it causes.
    while (settledCheckCount < 2) {
      await sleep(1);
      if (this.hardware.sqlDriver.hasCrashed) await this.relaunch();
      const activeCount = Object.keys(this.store.getState().transfer.progressByItemId).length;
      // A stalled request can outlive its item, after a timeout or a crash.
      settledCheckCount = activeCount <= this.network.stalledCount ? settledCheckCount + 1 : 0;
    }
  }

  /** Ends every fault and reconnects once. */
  async heal(): Promise<void> {
    this.hardware.sqlDriver.clearFault();
    this.hardware.mediaStore.mode = 'normal';
    this.network.nextFaults = [];
    this.network.defaultFault = null;
    await this.network.releaseRequests();
    await this.settle();
    await this.sender.sendNow();
  }

  getBadgeCount(): Promise<number> {
    return this.context.database.read(countUnsentItems);
  }

  async dispose(): Promise<void> {
    this.sender.stop();
    this.network.close();
    await deleteApp(this.firebase.auth.app);
    await this.hardware.dispose();
  }

  private async launch(): Promise<void> {
    const { worker, organisation } = this.server.members;
    const { context, store } = await this.hardware.openContext(this.firebase, worker, organisation);
    this.context = context;
    this.store = store;
    this.sender = new Sender(context);
    this.sendNow();
  }

  private async relaunch(): Promise<void> {
    this.sender.stop();
    // Requests of the ended process must not outlive the schedule, or take the new one's faults.
    await this.network.disconnectClients();
    await this.launch();
  }

  private sendNow(): void {
    this.sender.sendNow().catch((error: unknown) => {
      if (!this.hardware.sqlDriver.hasCrashed) throw error;
    });
  }

  private async receiveTasks(): Promise<void> {
    const tasks = await this.server.listRecords('tasks');
    const ownTasks = tasks.filter((task) => task.assignee_id === this.context.userId);
    await storeTasks(this.context, ownTasks);
  }
}
