import { join } from 'node:path';

import type { BuildOptions } from 'esbuild';

import functionsPackage from '../package.json';

/** The packages that the runtime installs. Every other import is inlined. */
const RUNTIME_DEPENDENCIES = {
  'firebase-admin': functionsPackage.dependencies['firebase-admin'],
  'firebase-functions': functionsPackage.dependencies['firebase-functions'],
};

/** The package.json that accompanies a bundle. */
export const BUNDLE_MANIFEST = {
  name: 'shelfroute-functions',
  private: true,
  type: 'module',
  main: 'index.js',
  dependencies: RUNTIME_DEPENDENCIES,
};

export function getBundleOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: join(outputDirectory, BUNDLE_MANIFEST.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    external: Object.keys(RUNTIME_DEPENDENCIES),
    // Inlined CommonJS packages call require(), which an ES module does not define.
    banner: {
      js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
  };
}
