import { execa } from 'execa';
import { once } from 'node:events';
import { createServer } from 'node:net';

import type { Ports } from '../ports';
import { listenOnPort } from './network';

export async function checkEmulatorPrerequisites(): Promise<void> {
  await Promise.all([
    execa('firebase', ['--version']).catch(() => {
      throw new Error(
        'The Firebase CLI is not on PATH: run "npm install --global firebase-tools@14".',
      );
    }),
    execa('java', ['-version']).catch(() => {
      throw new Error('Java is not on PATH: the Firestore emulator needs a Java runtime.');
    }),
  ]);
}

export async function isPortFree(port: number): Promise<boolean> {
  try {
    const server = await listenOnPort(createServer(), port);
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

export async function checkPortsAreFree(ports: Partial<Ports>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortFree(port)) continue;
    throw new Error(
      `Port ${port} (${name}) is in use: stop its process or set SHELFROUTE_PORT_OFFSET.`,
    );
  }
}
