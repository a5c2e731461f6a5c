import { rm } from 'node:fs/promises';

import { getPorts } from '../ports';
import { getPortOffset } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { getDataDirectory } from '../stack/paths';
import { isPortFree } from '../stack/preflight';

runCommand(async () => {
  const portOffset = getPortOffset();
  if (!(await isPortFree(getPorts(portOffset).firestore))) {
    throw new Error('Stop "npm run dev" first: it saves its data again when it exits.');
  }
  await rm(getDataDirectory(portOffset), { recursive: true, force: true });
  console.log('Local data is deleted. "npm run dev" seeds it again.');
});
