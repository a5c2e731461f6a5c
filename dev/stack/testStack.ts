import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { getPorts } from '../ports';
import { startBackend } from './backend';
import { serveBuiltPanel, serveBuiltPreview } from './builtApps';
import { getPortOffset } from './environment';
import { getWorkDirectory } from './paths';
import { checkPortsAreFree } from './preflight';

/** Added to SHELFROUTE_PORT_OFFSET, so that tests can run beside `npm run dev`. */
const TEST_PORT_OFFSET = 50;

export function getTestPortOffset(): number {
  return getPortOffset() + TEST_PORT_OFFSET;
}

export function getTestDataDirectory(portOffset: number): string {
  return join(getWorkDirectory(portOffset), 'data');
}

/** Starts a backend with empty data, and built copies of the panel and the phone preview. */
export async function startTestStack(portOffset: number): Promise<void> {
  await checkPortsAreFree(getPorts(portOffset));
  const dataDirectory = getTestDataDirectory(portOffset);
  await rm(dataDirectory, { recursive: true, force: true });
  await Promise.all([
    startBackend({ portOffset, dataDirectory, isPersistent: false }),
    serveBuiltPanel(portOffset),
    serveBuiltPreview(portOffset),
  ]);
}
