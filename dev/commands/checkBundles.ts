import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LOCAL_STORAGE } from '../objectServer/settings';
import { PROJECT_ID } from '../ports';
import { runCommand } from '../stack/lifecycle';
import { getProjectPath } from '../stack/paths';
import { DEMO_ORG_ID } from '../testLogins';

const BUNDLE_DIRECTORIES = ['web/dist', 'functions/dist', 'mobile/dist'];
/** Values that only dev/ defines. They cover the panel, which has no source map. */
const DEV_VALUES = [PROJECT_ID, DEMO_ORG_ID, LOCAL_STORAGE.secretAccessKey];

function isDevSource(sourcePath: string): boolean {
  return /^(\.\.\/|\/)*dev\//.test(sourcePath);
}

/** Returns the dev/ files that a source map lists, or the dev/ values that another file holds. */
async function findDevContent(path: string): Promise<string[]> {
  const text = await readFile(path, 'utf8');
  return path.endsWith('.map')
    ? (JSON.parse(text) as { sources: string[] }).sources.filter(isDevSource)
    : DEV_VALUES.filter((value) => text.includes(value));
}

runCommand(async () => {
  for (const directory of BUNDLE_DIRECTORIES.map(getProjectPath)) {
    const fileNames = await readdir(directory, { recursive: true });
    const bundleNames = fileNames.filter((name) => /\.(js|hbc|map)$/.test(name));
    if (bundleNames.length === 0) throw new Error(`${directory} holds no bundle`);
    for (const path of bundleNames.map((name) => join(directory, name))) {
      const matches = await findDevContent(path);
      if (matches.length > 0) throw new Error(`${path} includes from dev/: ${matches.join(', ')}`);
    }
  }
  console.log('The production bundles hold nothing from dev/.');
});
