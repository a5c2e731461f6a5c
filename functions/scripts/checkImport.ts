import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { timeZoneSchema } from '@shelfroute/core/records/organisation';
import { DATE_ORDERS } from '@shelfroute/importers/cells/dates';
import { combineFiles } from '@shelfroute/importers/commerceml/combineFiles';
import { readCommerceMl } from '@shelfroute/importers/commerceml/readCommerceMl';
import { startsWithXml } from '@shelfroute/importers/commerceml/decodeChunks';
import { formatReadError, type ReadError } from '@shelfroute/importers/errors';
import {
  IMPORT_KINDS,
  type ImportKind,
  type ImportRecords,
} from '@shelfroute/importers/kinds/formats';
import { readImportFile, type ReadOptions } from '@shelfroute/importers/readImportFile';
import { z } from 'zod';

const USAGE = `Usage: npm run check-import -- --kind ${IMPORT_KINDS.join('|')} [--time-zone ZONE] [--date-order ${DATE_ORDERS.join('|')}] [--price-type NAME] FILE...`;

const argumentsSchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  'time-zone': timeZoneSchema.default('UTC'),
  'date-order': z.enum(DATE_ORDERS).optional(),
  'price-type': z.string().optional(),
  files: z.array(z.string()).min(1, 'at least one FILE is required'),
});

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      kind: { type: 'string' },
      'time-zone': { type: 'string' },
      'date-order': { type: 'string' },
      'price-type': { type: 'string' },
    },
  });
  const { data, error } = argumentsSchema.safeParse({ ...values, files: positionals });
  if (error) throw new Error(z.prettifyError(error));
  return {
    // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
    paths: data.files.map((path) => resolve(process.env.INIT_CWD ?? '.', path)),
    priceTypeName: data['price-type'],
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

function toPrintedErrors(path: string, errors: ReadError[]) {
  return errors.map((error) => ({
    file_name: basename(path),
    row_number: error.rowNumber,
    message: formatReadError(error, 'en'),
  }));
}

async function checkTable(path: string, options: ReadOptions<ImportKind>) {
  const bytes = await readFile(path);
  const { columns, records, errors } = await readImportFile(bytes, options);
  const ignoredHeaders = columns.flatMap(({ field, header }) => (field || !header ? [] : [header]));
  if (ignoredHeaders.length > 0)
    console.error(`${basename(path)}: ignored columns: ${ignoredHeaders.join(', ')}`);
  return {
    records: records.map(({ record }) => toPrintedRecord(record)),
    errors: toPrintedErrors(path, errors),
  };
}

/** Merges the files, because one product's name, unit and price may each be in another. */
async function checkCommerceMl(paths: string[], kind: ImportKind, priceTypeName?: string) {
  if (kind !== 'products') {
    const error = { rowNumber: null, code: 'commerceml_products_only', parameters: {} } as const;
    return { records: [], errors: paths.flatMap((path) => toPrintedErrors(path, [error])) };
  }
  const files = [];
  for (const path of paths) files.push({ path, ...(await readCommerceMl(createReadStream(path))) });
  const { records, errors } = combineFiles(files, priceTypeName);
  const fileErrors = files.flatMap((file) => toPrintedErrors(file.path, file.errors));
  return { records, errors: [...fileErrors, ...toPrintedErrors(paths.at(-1) ?? '', errors)] };
}

try {
  const { paths, options, priceTypeName } = parseArguments();
  const results = [];
  const xmlPaths = [];
  for (const path of paths) {
    if (await startsWithXml(createReadStream(path))) xmlPaths.push(path);
    else results.push(await checkTable(path, options));
  }
  results.push(await checkCommerceMl(xmlPaths, options.kind, priceTypeName));
  const records = results.flatMap((result) => result.records);
  const errors = results.flatMap((result) => result.errors);
  console.log(JSON.stringify({ records, errors }, null, 2));
  process.exitCode = errors.length > 0 ? 1 : 0;
} catch (error) {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  process.exitCode = 2;
}
