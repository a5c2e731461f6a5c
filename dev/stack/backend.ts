import { omit } from 'es-toolkit';
import { join } from 'node:path';

import { createInbox } from '../inbox/server';
import { ObjectDirectory } from '../objectServer/ObjectDirectory';
import { createObjectServer } from '../objectServer/server';
import { getPorts } from '../ports';
import { startEmulators } from './emulators';
import { listenOnPort } from './network';
import { checkEmulatorPrerequisites, checkPortsAreFree } from './preflight';

interface BackendOptions {
  portOffset: number;
  dataDirectory: string;
  /** Whether the emulators save their data to `dataDirectory` on shutdown. */
  isPersistent: boolean;
}

export function openObjectDirectory(dataDirectory: string): ObjectDirectory {
  return new ObjectDirectory(join(dataDirectory, 'objects'));
}

/** Starts the inbox, the object server and the Auth, Firestore and Functions emulators. */
export async function startBackend(options: BackendOptions): Promise<void> {
  const { portOffset, dataDirectory, isPersistent } = options;
  const ports = getPorts(portOffset);
  await checkPortsAreFree(omit(ports, ['panel', 'phone']));
  await checkEmulatorPrerequisites();

  const inbox = createInbox();
  await listenOnPort(inbox.smtpServer, ports.smtp);
  await listenOnPort(inbox.app, ports.inbox);
  await listenOnPort(createObjectServer(openObjectDirectory(dataDirectory)), ports.objectServer);
  await startEmulators({
    portOffset,
    emulatorNames: ['auth', 'firestore', 'functions'],
    exportDirectory: isPersistent ? join(dataDirectory, 'emulators') : undefined,
  });
}
