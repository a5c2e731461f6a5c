import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const LOCALE_DIRECTORIES = ['core/src/locales', 'mobile/locales', 'web/src/locales'];
const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function readKeys(directory, locale, fileName) {
  return listKeys(
    JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, directory, locale, fileName), 'utf8')),
  );
}

function toBaseKeys(keys) {
  return new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')));
}

const namespaces = LOCALE_DIRECTORIES.flatMap((directory) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory, 'en')).map((fileName) => ({
    directory,
    fileName,
  })),
);

describe.each(namespaces)('$directory $fileName', ({ directory, fileName }) => {
  const englishKeys = readKeys(directory, 'en', fileName);
  const russianKeys = readKeys(directory, 'ru', fileName);

  test('has the same messages in English and Russian', () => {
    expect(toBaseKeys(russianKeys)).toEqual(toBaseKeys(englishKeys));
  });

  test('has every Russian plural form', () => {
    const expectedKeys = englishKeys
      .filter((key) => key.endsWith('_one'))
      .flatMap((key) =>
        ['_one', '_few', '_many'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)),
      );

    expect(russianKeys).toEqual(expect.arrayContaining(expectedKeys));
  });
});
