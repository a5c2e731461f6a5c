import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Returns the absolute form of a path that is relative to the repository root. */
export function getProjectPath(relativePath: string): string {
  return join(ROOT_DIRECTORY, relativePath);
}

/** Holds the data that survives a restart of `npm run dev`. */
export function getDataDirectory(portOffset: number): string {
  return getProjectPath(`.dev-data/stack-${portOffset}`);
}

/** Holds generated files and logs. The Functions emulator does not watch a dot-directory. */
export function getWorkDirectory(portOffset: number): string {
  return getProjectPath(`dev/dist/stack-${portOffset}`);
}
