import { execSync } from 'node:child_process';
import { copyFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import { BUNDLE_MANIFEST, getBundleOptions } from './bundleOptions';

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({ ...getBundleOptions('src/index.ts', OUTPUT_DIRECTORY), logLevel: 'info' });
await writeFile(join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(BUNDLE_MANIFEST, null, 2));

// npm prunes the workspace lockfile to the manifest, so the deployed versions are the tested ones.
await copyFile('../package-lock.json', join(OUTPUT_DIRECTORY, 'package-lock.json'));
execSync('npm prune --prefix . --package-lock-only --prefer-offline --no-audit --no-fund', {
  cwd: OUTPUT_DIRECTORY,
  stdio: 'inherit',
});
