import { randomUUID } from 'node:crypto';

import { AppError } from '@shelfroute/core/errors';
import { getExportPrefix, getImportPrefix } from '@shelfroute/core/records/integration';
import * as logger from 'firebase-functions/logger';

import { fetchRecordsById, getReference } from '../../shared/collections';
import { deriveId } from '../../shared/deriveId';
import { getObjectStorage, type StoredObject } from '../../shared/objectStorage';
import type { DeliverBatch } from '../export/exportRecords';
import { formatBatch } from '../export/formatBatch';
import { importFile } from '../import/importFile';
import { recordRun } from '../recordRun';

const IMPORTED_EXTENSION = /\.(csv|tsv|txt|xlsx|xml)$/i;

function throwStorageError(error: unknown): never {
  logger.error('object storage failed', error);
  throw new AppError('storage_unavailable', 'object storage request failed');
}

export const deliverFile: DeliverBatch = async (batchContent) => {
  const { org_id, file_format } = batchContent.batch;
  const { file_name, content, content_type } = formatBatch(batchContent, file_format);
  const path = getExportPrefix(org_id) + file_name;
  await getObjectStorage().putObject(path, content, content_type).catch(throwStorageError);
  return new Map();
};

/** Records a failed run, and returns no files, when the prefix cannot be listed. */
async function listImportFiles(orgId: string): Promise<StoredObject[]> {
  try {
    return await getObjectStorage().listObjects(getImportPrefix(orgId));
  } catch (error) {
    const fields = { org_id: orgId, direction: 'import', subject: 'products' } as const;
    await recordRun(fields, async () => throwStorageError(error));
    return [];
  }
}

/** Imports the new and changed files of the import prefix in name order, until `deadline`. */
export async function importChangedFiles(orgId: string, deadline: number): Promise<void> {
  const prefix = getImportPrefix(orgId);
  const files = (await listImportFiles(orgId))
    .filter(({ path }) => IMPORTED_EXTENSION.test(path))
    .map((object) => ({ ...object, id: deriveId(object.path) }));
  const importedFiles = await fetchRecordsById(
    'importedFiles',
    files.map(({ id }) => id),
  );

  for (const file of files.filter(({ id, etag }) => importedFiles.get(id)?.etag !== etag)) {
    if (Date.now() > deadline) return;
    const file_name = file.path.slice(prefix.length);
    const subject = file_name.toLowerCase().startsWith('outlets') ? 'outlets' : 'products';
    const run = await recordRun({ org_id: orgId, direction: 'import', subject, file_name }, () =>
      importFile(orgId, subject, [file]),
    );
    // A faulty file is read again only when it changes; any other failure is retried next time.
    if (run.failure?.origin === 'app') continue;
    await getReference('importedFiles', file.id).set({
      id: file.id,
      org_id: orgId,
      etag: file.etag,
    });
  }
}

/** Throws `storage_unavailable` unless objects can be written, deleted and listed. */
export async function testStorage(orgId: string): Promise<void> {
  const path = `exchange/${orgId}/probes/${randomUUID()}`;
  try {
    await getObjectStorage().putObject(path, 'probe', 'text/plain');
    await getObjectStorage().deleteObject(path);
    await getObjectStorage().listObjects(getImportPrefix(orgId));
  } catch (error) {
    throwStorageError(error);
  }
}
