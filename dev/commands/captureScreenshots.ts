import { getBackendVariables } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { runProgram } from '../stack/processes';
import { getTestDataDirectory, getTestPortOffset, startTestStack } from '../stack/testStack';

const CONFIG_PATH = 'e2e/screenshots/playwright.config.ts';

runCommand(async () => {
  const portOffset = getTestPortOffset();
  const env = getBackendVariables(portOffset);
  await startTestStack(portOffset);
  await runProgram('tsx', ['dev/seed/index.ts', getTestDataDirectory(portOffset)], { env });
  await runProgram('playwright', ['test', '--config', CONFIG_PATH, ...process.argv.slice(2)], {
    env,
  });
});
