import { join } from 'node:path';

import { getPorts, LOOPBACK_HOST } from '../ports';
import { getProjectPath, getWorkDirectory } from './paths';
import { startServer } from './processes';

export async function startPanelServer(portOffset: number): Promise<void> {
  const port = String(getPorts(portOffset).panel);
  await startServer('vite', ['--host', LOOPBACK_HOST, '--port', port, '--strictPort'], {
    cwd: getProjectPath('dev/web'),
    preferLocal: true,
    env: { VITE_PORT_OFFSET: String(portOffset) },
    logPath: join(getWorkDirectory(portOffset), 'panel.log'),
    readyPattern: /ready in/,
  });
}

/** `phoneHost` is the address at which a phone reaches this computer. */
export async function startExpoServer(portOffset: number, phoneHost: string): Promise<void> {
  const port = String(getPorts(portOffset).phone);
  await startServer('expo', ['start', '--localhost', '--port', port], {
    cwd: getProjectPath('dev/mobile'),
    preferLocal: true,
    env: {
      EXPO_PUBLIC_PORT_OFFSET: String(portOffset),
      EXPO_PUBLIC_DEV_HOST: phoneHost,
      REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
      // Expo listens on `localhost`, which can otherwise resolve to ::1.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    logPath: join(getWorkDirectory(portOffset), 'phone.log'),
    readyPattern: /Waiting on/,
  });
}
