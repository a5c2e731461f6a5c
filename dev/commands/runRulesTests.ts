import { getPorts } from '../ports';
import { startEmulators } from '../stack/emulators';
import { getBackendVariables } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { checkEmulatorPrerequisites, checkPortsAreFree } from '../stack/preflight';
import { runProgram } from '../stack/processes';
import { getTestPortOffset } from '../stack/testStack';

runCommand(async () => {
  const portOffset = getTestPortOffset();
  await checkPortsAreFree(getPorts(portOffset));
  await checkEmulatorPrerequisites();
  await startEmulators({ portOffset, emulatorNames: ['firestore'] });
  await runProgram('vitest', ['run', '--project', 'rules', ...process.argv.slice(2)], {
    env: getBackendVariables(portOffset),
  });
});
