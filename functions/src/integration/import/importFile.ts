import { buffer } from 'node:stream/consumers';

import { AppError } from '@shelfroute/core/errors';
import { MAX_XML_SIZE_BYTES, MAX_XML_SIZE_MB } from '@shelfroute/core/records/integration';
import type { ImportSubject, RecordError } from '@shelfroute/core/records/integrationRun';
import { readCommerceMl } from '@shelfroute/importers/commerceml/readCommerceMl';
import { startsWithXml } from '@shelfroute/importers/commerceml/decodeChunks';
import type { ReadError } from '@shelfroute/importers/errors';
import { MAX_FILE_SIZE_BYTES, MAX_FILE_SIZE_MB } from '@shelfroute/importers/limits';
import { readImportFile } from '@shelfroute/importers/readImportFile';
import { sumBy } from 'es-toolkit';

import { fetchOrganisation } from '../../shared/collections';
import { getObjectStorage, type StoredObject } from '../../shared/objectStorage';
import type { RunResult } from '../recordRun';
import { importCommerceMl } from './importCommerceMl';
import { importRecords } from './importRecords';

async function* streamParts(parts: StoredObject[]): AsyncGenerator<Uint8Array> {
  for (const { path } of parts) {
    const response = await getObjectStorage().getObject(path);
    if (!response?.body) throw new AppError('upload_missing', `object ${path} does not exist`);
    yield* response.body;
  }
}

function refuseFile({ code, parameters = {} }: Pick<ReadError, 'code'> & Partial<ReadError>) {
  return { failure: { origin: 'file', code, parameters } } satisfies RunResult;
}

/** Calls `importContent` unless the reader refused the whole file, and adds the reader's errors. */
async function importIfReadable(
  recordCount: number,
  readErrors: ReadError[],
  importContent: () => ReturnType<typeof importRecords>,
): Promise<RunResult> {
  const fileError = readErrors.find(({ rowNumber }) => rowNumber === null);
  if (fileError && recordCount === 0) return refuseFile(fileError);
  const result = await importContent();
  const errors = readErrors.map(({ code, parameters, rowNumber }): RecordError => ({
    origin: 'file',
    code,
    parameters,
    label: null,
    row_number: rowNumber,
  }));
  return { ...result, errors: [...errors, ...result.errors] };
}

/** Imports the CommerceML, CSV or XLSX file that `parts` form. All of it is read before any write. */
export async function importFile(
  orgId: string,
  subject: ImportSubject,
  parts: StoredObject[],
): Promise<RunResult> {
  if (parts.length === 0) throw new AppError('upload_missing', 'parts must not be empty');
  const sizeBytes = sumBy(parts, (part) => part.sizeBytes);

  if (await startsWithXml(streamParts(parts))) {
    if (subject !== 'products') return refuseFile({ code: 'commerceml_products_only' });
    if (sizeBytes > MAX_XML_SIZE_BYTES)
      return refuseFile({ code: 'file_too_large', parameters: { max_size_mb: MAX_XML_SIZE_MB } });
    const file = await readCommerceMl(streamParts(parts));
    return importIfReadable(file.items.length, file.errors, () => importCommerceMl(orgId, file));
  }

  if (sizeBytes > MAX_FILE_SIZE_BYTES)
    return refuseFile({ code: 'file_too_large', parameters: { max_size_mb: MAX_FILE_SIZE_MB } });
  const { time_zone } = await fetchOrganisation(orgId);
  const bytes = await buffer(streamParts(parts));
  const { records, errors } = await readImportFile(bytes, { kind: subject, timeZone: time_zone });
  return importIfReadable(records.length, errors, () => importRecords(orgId, subject, records));
}
