import express from 'express';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { getPorts } from '../ports';
import { listenOnPort } from './network';
import { getProjectPath, getWorkDirectory } from './paths';
import { runProgram } from './processes';

/** expo-sqlite needs SharedArrayBuffer, which only a cross-origin isolated page has. */
const ISOLATION_HEADERS = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'credentialless',
};

async function serveApp(root: string, port: number, headers: Record<string, string> = {}) {
  const app = express()
    .use((_request, response, next) => {
      response.set(headers);
      next();
    })
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  await listenOnPort(app, port);
}

/** Builds the panel's dev entry and serves the result. */
export async function serveBuiltPanel(portOffset: number): Promise<void> {
  const outputDirectory = join(getWorkDirectory(portOffset), 'panel');
  const args = ['build', '--outDir', outputDirectory, '--emptyOutDir', '--logLevel', 'error'];
  await runProgram('vite', args, {
    cwd: getProjectPath('dev/web'),
    env: { VITE_PORT_OFFSET: String(portOffset) },
  });
  await serveApp(outputDirectory, getPorts(portOffset).panel);
}

/** Exports the phone app's browser preview and serves the result. */
export async function serveBuiltPreview(portOffset: number): Promise<void> {
  const outputDirectory = getProjectPath(`dev/mobile/dist/stack-${portOffset}`);
  // Metro's cache, in TMPDIR, holds inlined EXPO_PUBLIC_ values, so each offset needs its own.
  const cacheDirectory = join(getWorkDirectory(portOffset), 'cache');
  await mkdir(cacheDirectory, { recursive: true });
  await runProgram(
    'expo',
    ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: getProjectPath('dev/mobile'),
      env: { EXPO_PUBLIC_PORT_OFFSET: String(portOffset), TMPDIR: cacheDirectory },
    },
  );
  await serveApp(outputDirectory, getPorts(portOffset).phone, ISOLATION_HEADERS);
}
