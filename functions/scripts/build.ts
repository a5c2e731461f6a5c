import { execSync } from 'node:child_process';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { pickBy } from 'es-toolkit';
import { build } from 'esbuild';

import { BUNDLE_MANIFEST, getBundleOptions } from './bundleOptions';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({ ...getBundleOptions('src/index.ts', OUTPUT_DIRECTORY), logLevel: 'info' });
await writeFile(join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(BUNDLE_MANIFEST, null, 2));

// npm prunes the workspace lockfile to the manifest, so the deployed versions are the tested ones.
const workspaceLockfile = JSON.parse(await readFile('../package-lock.json', 'utf8')) as {
  packages: Record<string, object>;
};
const packages = pickBy(
  workspaceLockfile.packages,
  (entry, path) => path.startsWith('node_modules/') && !('link' in entry),
);
const lockfile = { ...workspaceLockfile, packages: { '': BUNDLE_MANIFEST, ...packages } };
await writeFile(join(OUTPUT_DIRECTORY, 'package-lock.json'), JSON.stringify(lockfile, null, 2));
execSync('npm prune --prefix . --package-lock-only --prefer-offline --no-audit --no-fund', {
  cwd: OUTPUT_DIRECTORY,
  stdio: 'inherit',
});
