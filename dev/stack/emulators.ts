import { context } from 'esbuild';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import firebaseConfig from '../../firebase.json';
import { BUNDLE_MANIFEST, getBundleOptions } from '../../functions/scripts/bundleOptions';
import { getLocalUrl, getPorts, LOOPBACK_HOST, PROJECT_ID } from '../ports';
import { getFunctionSecrets, getFunctionSettings, LOOPBACK_VARIABLES } from './environment';
import { onShutdown } from './lifecycle';
import { getProjectPath, getWorkDirectory } from './paths';
import { isPortFree } from './preflight';
import { startServer } from './processes';

/** The emulator starts a Node process for each concurrent invocation. */
const MAX_CONCURRENT_INVOCATION_COUNT = 8;

export interface EmulatorOptions {
  portOffset: number;
  emulatorNames: ('auth' | 'firestore' | 'functions')[];
  /** Data is loaded from this directory and saved to it on shutdown. Omit it for empty data. */
  exportDirectory?: string;
}

function buildFirebaseConfig(portOffset: number) {
  const ports = getPorts(portOffset);
  const host = LOOPBACK_HOST;
  return {
    firestore: { rules: getProjectPath(firebaseConfig.firestore.rules) },
    functions: { source: 'functions', runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // Handler tests use other project ids, in which no trigger runs.
      singleProjectMode: false,
    },
  };
}

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}="${value}"\n`)
    .join('');
}

/** Bundles the functions' dev entry, and bundles it again whenever a source file changes. */
async function watchFunctions(portOffset: number): Promise<void> {
  const outputDirectory = join(getWorkDirectory(portOffset), 'functions');
  const files = {
    'package.json': JSON.stringify(BUNDLE_MANIFEST),
    '.env.local': formatDotenv(getFunctionSettings(portOffset)),
    '.secret.local': formatDotenv(getFunctionSecrets(portOffset)),
  };
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, text] of Object.entries(files)) {
    await writeFile(join(outputDirectory, name), text);
  }
  const entryPoint = getProjectPath('dev/functions/index.ts');
  const bundler = await context(getBundleOptions(entryPoint, outputDirectory));
  await bundler.rebuild();
  await bundler.watch();
}

async function fetchFirestoreProcessId(portOffset: number): Promise<number> {
  const response = await fetch(`${getLocalUrl(getPorts(portOffset).hub)}/emulators`);
  const { firestore } = (await response.json()) as { firestore: { pid: number } };
  return firestore.pid;
}

export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { portOffset, emulatorNames, exportDirectory } = options;
  const workDirectory = getWorkDirectory(portOffset);
  await mkdir(workDirectory, { recursive: true });
  const config = JSON.stringify(buildFirebaseConfig(portOffset));
  await writeFile(join(workDirectory, 'firebase.json'), config);
  if (emulatorNames.includes('functions')) await watchFunctions(portOffset);

  // The CLI locates its hub through a file in TMPDIR, which two stacks must not share.
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'shelfroute-'));
  onShutdown(() => rm(temporaryDirectory, { recursive: true, force: true }));

  // The CLI leaves Java running when it crashes, or is killed because an invocation never ends.
  const firestore: { processId?: number } = {};
  onShutdown(async () => {
    if (firestore.processId && !(await isPortFree(getPorts(portOffset).firestore))) {
      process.kill(firestore.processId, 'SIGKILL');
    }
  });

  const args = ['emulators:start', '--project', PROJECT_ID, '--only', emulatorNames.join()];
  if (exportDirectory) args.push('--import', exportDirectory, '--export-on-exit');
  await startServer('firebase', args, {
    cwd: workDirectory,
    env: {
      ...LOOPBACK_VARIABLES,
      TMPDIR: temporaryDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_CONCURRENT_INVOCATION_COUNT),
    },
    logPath: join(workDirectory, 'emulators.log'),
    readyPattern: /All emulators ready/,
  });
  firestore.processId = await fetchFirestoreProcessId(portOffset);
}
