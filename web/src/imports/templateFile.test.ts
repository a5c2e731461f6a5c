import { encodeUtf8 } from '@shelfroute/dev/testing/importFiles';
import { readImportFile } from '@shelfroute/importers/readImportFile';
import { describe, expect, test } from 'vitest';

import en from '../locales/en/imports.json';
import ru from '../locales/ru/imports.json';
import { getTemplateHeaders } from './templateFile';

describe.each([
  ['English', en],
  ['Russian', ru],
])('in %s', (_, { field: labels }) => {
  test.each(['products', 'outlets', 'tasks'])(
    'every column of the %s template is recognised',
    async (kind) => {
      const headers = getTemplateHeaders(kind, (field) => labels[field]);

      const { columns } = await readImportFile(encodeUtf8(headers.join(';'), 'value'), {
        kind,
        timeZone: 'UTC',
      });

      expect(columns.filter(({ field }) => field)).toHaveLength(headers.length);
    },
  );
});
