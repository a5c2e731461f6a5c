import { getBackendVariables } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { getProjectPath } from '../stack/paths';
import { runProgram } from '../stack/processes';
import { getTestPortOffset, startTestStack } from '../stack/testStack';

runCommand(async () => {
  const portOffset = getTestPortOffset();
  const env = getBackendVariables(portOffset);
  await startTestStack(portOffset);
  // Each runner uses every core, so running them together would only cause timeouts.
  await runProgram('vitest', ['run'], { env });
  await runProgram('jest', [], { cwd: getProjectPath('mobile') });
  await runProgram('playwright', ['test'], { env });
});
