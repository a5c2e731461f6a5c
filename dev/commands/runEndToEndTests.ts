import { getBackendVariables } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { runProgram } from '../stack/processes';
import { getTestPortOffset, startTestStack } from '../stack/testStack';

runCommand(async () => {
  const portOffset = getTestPortOffset();
  await startTestStack(portOffset);
  await runProgram('playwright', ['test', ...process.argv.slice(2)], {
    env: getBackendVariables(portOffset),
  });
});
