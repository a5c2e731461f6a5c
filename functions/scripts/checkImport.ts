import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { timeZoneSchema } from '@shelfroute/core/records/organisation';
import { DATE_ORDERS } from '@shelfroute/importers/cells/dates';
import { formatReadError } from '@shelfroute/importers/errors';
import {
  IMPORT_KINDS,
  type ImportKind,
  type ImportRecords,
} from '@shelfroute/importers/kinds/formats';
import { readImportFile, type ReadOptions } from '@shelfroute/importers/readImportFile';
import { z } from 'zod';

const USAGE = `Usage: npm run check-import -- --kind ${IMPORT_KINDS.join('|')} [--time-zone ZONE] [--date-order ${DATE_ORDERS.join('|')}] FILE...`;

const argumentsSchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  'time-zone': timeZoneSchema.default('UTC'),
  'date-order': z.enum(DATE_ORDERS).optional(),
  files: z.array(z.string()).min(1, 'at least one FILE is required'),
});

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      kind: { type: 'string' },
      'time-zone': { type: 'string' },
      'date-order': { type: 'string' },
    },
  });
  const { data, error } = argumentsSchema.safeParse({ ...values, files: positionals });
  if (error) throw new Error(z.prettifyError(error));
  return {
    paths: data.files,
    options: { kind: data.kind, timeZone: data['time-zone'], dateOrder: data['date-order'] },
  };
}

function toPrintedRecord(record: ImportRecords[ImportKind]): object {
  if (!('due_from' in record)) return record;
  return {
    ...record,
    due_from: new Date(record.due_from).toISOString(),
    due_to: new Date(record.due_to).toISOString(),
  };
}

async function checkFile(path: string, options: ReadOptions<ImportKind>) {
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const bytes = await readFile(resolve(process.env.INIT_CWD ?? '.', path));
  const { columns, records, errors } = await readImportFile(bytes, options);
  const ignoredHeaders = columns.flatMap(({ field, header }) => (field || !header ? [] : [header]));
  if (ignoredHeaders.length > 0)
    console.error(`${basename(path)}: ignored columns: ${ignoredHeaders.join(', ')}`);
  return {
    records: records.map(({ record }) => toPrintedRecord(record)),
    errors: errors.map((error) => ({
      file_name: basename(path),
      row_number: error.rowNumber,
      message: formatReadError(error, 'en'),
    })),
  };
}

try {
  const { paths, options } = parseArguments();
  const results = [];
  for (const path of paths) results.push(await checkFile(path, options));
  const records = results.flatMap((result) => result.records);
  const errors = results.flatMap((result) => result.errors);
  console.log(JSON.stringify({ records, errors }, null, 2));
  process.exitCode = errors.length > 0 ? 1 : 0;
} catch (error) {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  process.exitCode = 2;
}
