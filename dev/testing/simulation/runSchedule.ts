import { clearProject } from '../phone/emulatorProject';
import type { Action } from './actions';
import { expectNothingLost } from './invariants';
import { SimulatedPhone } from './SimulatedPhone';
import { SimulatedServer } from './SimulatedServer';
import { SimulatedWorker } from './SimulatedWorker';

function performAction(
  action: Action,
  server: SimulatedServer,
  phone: SimulatedPhone,
  worker: SimulatedWorker,
): Promise<void> {
  switch (action.type) {
    case 'start':
    case 'startAtNewOutlet':
    case 'finish':
      return worker.perform(action);
    case 'breakRequests':
    case 'releaseRequests':
    case 'setOnline':
    case 'setStorageMode':
    case 'crash':
    case 'receiveTasks':
      return phone.perform(action);
    default:
      return server.perform(action);
  }
}

/** Plays `actions` on a new organisation and phone, heals every fault, and checks the result. */
export async function runSchedule(actions: Action[]): Promise<void> {
  // The emulator scans a whole collection for each query, so earlier days would slow this one.
  await clearProject();
  const server = await SimulatedServer.create();
  const phone = await SimulatedPhone.start(server);
  const worker = new SimulatedWorker(phone, server);
  try {
    for (const action of actions) {
      await performAction(action, server, phone, worker).catch((error: unknown) => {
        if (!phone.hardware.sqlDriver.hasCrashed) throw error;
      });
      await phone.settle();
    }
    await phone.heal();
    await server.drainEvents();
    await expectNothingLost(server, phone, worker);
  } finally {
    await phone.dispose();
  }
}
