import { constants } from 'node:os';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

const shutdownHandlers: (() => Promise<unknown>)[] = [];
let isShuttingDown = false;

/** Registers `handler` to run before the process exits. Handlers run in reverse order. */
export function onShutdown(handler: () => Promise<unknown>): void {
  shutdownHandlers.unshift(handler);
}

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  for (const handler of shutdownHandlers) await handler().catch(console.error);
  process.exit(exitCode);
}

/** Prints the message of `error`, stops everything that was started and exits with code 1. */
export function abortCommand(error: unknown): void {
  if (!isShuttingDown) console.error(error instanceof Error ? error.message : error);
  void shutDown(1);
}

/** Runs `main`, and stops everything that it started when it settles or a signal arrives. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => void shutDown(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', abortCommand);
  main().then(() => shutDown(0), abortCommand);
}
