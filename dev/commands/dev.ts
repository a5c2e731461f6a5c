import { pick } from 'es-toolkit';
import { parseArgs } from 'node:util';

import { getLocalUrl, getPorts, LOOPBACK_HOST, type Ports } from '../ports';
import { startBackend } from '../stack/backend';
import { startExpoServer, startPanelServer } from '../stack/devServers';
import { getBackendVariables, getPortOffset } from '../stack/environment';
import { onShutdown, runCommand } from '../stack/lifecycle';
import { forwardPort } from '../stack/network';
import { getDataDirectory, getWorkDirectory } from '../stack/paths';
import { checkPortsAreFree } from '../stack/preflight';
import { runProgram } from '../stack/processes';
import { TEST_LOGINS } from '../testLogins';

const PARTS = ['backend', 'panel', 'phone'];

function parseOptions() {
  const { values } = parseArgs({
    options: { only: { type: 'string' }, host: { type: 'string' } },
  });
  const parts = values.only?.split(',') ?? PARTS;
  if (!parts.every((part) => PARTS.includes(part))) {
    throw new RangeError(`--only must list any of ${PARTS.join()}, received "${values.only}"`);
  }
  return { parts, phoneHost: values.host ?? LOOPBACK_HOST };
}

/** Returns the ports that the app on a phone connects to. */
function getPhonePorts(ports: Ports): number[] {
  return [
    ports.phone,
    ports.inbox,
    ports.objectServer,
    ports.auth,
    ports.firestore,
    ports.functions,
  ];
}

async function startSeededBackend(portOffset: number): Promise<void> {
  const dataDirectory = getDataDirectory(portOffset);
  await startBackend({ portOffset, dataDirectory, isPersistent: true });
  await runProgram('tsx', ['dev/seed/index.ts'], { env: getBackendVariables(portOffset) });
}

function printSummary(portOffset: number, parts: string[], phoneHost: string): void {
  const ports = getPorts(portOffset);
  const printRow = (label: string, value: string) => console.log(`  ${label.padEnd(18)}${value}`);
  console.log('\nShelfroute is running. Ctrl-C stops it.\n');
  if (parts.includes('panel')) printRow('Panel', getLocalUrl(ports.panel));
  if (parts.includes('phone')) {
    printRow('Phone preview', getLocalUrl(ports.phone));
    printRow('Expo Go', `exp://${phoneHost}:${ports.phone}`);
    const portList = getPhonePorts(ports).join(' ');
    printRow('Android over USB', `for p in ${portList}; do adb reverse tcp:$p tcp:$p; done`);
  }
  if (parts.includes('backend')) printRow('Inbox', getLocalUrl(ports.inbox));
  printRow('Logs', getWorkDirectory(portOffset));
  console.log('\nTest logins (the code arrives in the inbox):\n');
  for (const { role, region, email } of TEST_LOGINS) {
    printRow(region ? `${role}, ${region}` : role, email);
  }
}

runCommand(async () => {
  const { parts, phoneHost } = parseOptions();
  const portOffset = getPortOffset();
  const ports = getPorts(portOffset);
  if (parts.includes('panel')) await checkPortsAreFree(pick(ports, ['panel']));
  if (parts.includes('phone')) await checkPortsAreFree(pick(ports, ['phone']));

  console.log('Starting Shelfroute…');
  if (parts.includes('backend')) await startSeededBackend(portOffset);
  await Promise.all([
    parts.includes('panel') && startPanelServer(portOffset),
    parts.includes('phone') && startExpoServer(portOffset, phoneHost),
  ]);
  if (phoneHost !== LOOPBACK_HOST) {
    await Promise.all(getPhonePorts(ports).map((port) => forwardPort(phoneHost, port)));
  }

  printSummary(portOffset, parts, phoneHost);
  onShutdown(async () => console.log('\nSaving data and stopping…'));
  // Only a signal or the exit of a server ends this command.
  await new Promise(() => {});
});
