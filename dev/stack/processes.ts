import { execa, type Options } from 'execa';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createInterface } from 'node:readline';

import { abortCommand, onShutdown } from './lifecycle';
import { getProjectPath } from './paths';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 60_000;

type SpawnOptions = Pick<Options, 'cwd' | 'env' | 'preferLocal'>;

interface ServerOptions extends SpawnOptions {
  logPath: string;
  /** Matches the output line that the server prints once it is ready. */
  readyPattern: RegExp;
}

/** Starts a server process that runs until shutdown, and resolves when it is ready. */
export async function startServer(
  command: string,
  args: string[],
  { logPath, readyPattern, ...spawnOptions }: ServerOptions,
): Promise<void> {
  await mkdir(dirname(logPath), { recursive: true });
  // Detached from the terminal, the server receives one SIGINT. A second one would make the
  // Firebase CLI exit without saving data or stopping Java.
  const server = execa(command, args, {
    ...spawnOptions,
    detached: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    killSignal: 'SIGINT',
    forceKillAfterDelay: STOP_TIMEOUT_MS,
  });
  server.all.pipe(createWriteStream(logPath));
  onShutdown(async () => {
    server.kill();
    await server;
  });
  void server.then(() => abortCommand(`${command} exited; its output is in ${logPath}`));

  const startTimer = setTimeout(
    () => abortCommand(`${command} was not ready in ${START_TIMEOUT_MS} ms; see ${logPath}`),
    START_TIMEOUT_MS,
  );
  await new Promise<void>((resolve) => {
    createInterface(server.all).on('line', (line) => readyPattern.test(line) && resolve());
  });
  clearTimeout(startTimer);
}

/** Runs a program from node_modules or PATH to completion, with its output in the terminal. */
export async function runProgram(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const program = execa(command, args, {
    cwd: getProjectPath('.'),
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    killSignal: 'SIGINT',
    ...options,
  });
  onShutdown(async () => {
    program.kill();
    await program;
  });
  const { failed, shortMessage } = await program;
  if (failed) throw new Error(shortMessage);
}
