import { availableParallelism } from 'node:os';

import { getPorts } from '../ports';
import { startEmulators } from '../stack/emulators';
import { getBackendVariables } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { checkEmulatorPrerequisites, checkPortsAreFree } from '../stack/preflight';
import { runProgram } from '../stack/processes';
import { getTestPortOffset } from '../stack/testStack';

const MAX_PROCESS_COUNT = 4;
const scheduleCount = Number(process.env.FAULT_SCHEDULE_COUNT ?? 1000);
const firstSeed = Number(process.env.FAULT_SEED ?? 1);

runCommand(async () => {
  const portOffset = getTestPortOffset();
  await checkPortsAreFree(getPorts(portOffset));
  await checkEmulatorPrerequisites();
  await startEmulators({ portOffset, emulatorNames: ['firestore'] });

  const processCount = Math.min(availableParallelism(), MAX_PROCESS_COUNT);
  const runs = Array.from({ length: processCount }, (_, index) =>
    runProgram('vitest', ['run', '--project', 'emulator', 'dev/testing/simulation'], {
      env: {
        ...getBackendVariables(portOffset),
        FAULT_SCHEDULE_COUNT: String(Math.ceil(scheduleCount / processCount)),
        FAULT_SEED: String(firstSeed + index),
      },
    }),
  );
  await Promise.all(runs);
});
