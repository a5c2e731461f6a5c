import { callFunction } from '@shelfroute/client/callFunction';
import {
  createImportUploadUrlContract,
  runIntegrationContract,
  type Upload,
  UPLOAD_CONTENT_TYPE,
} from '@shelfroute/core/callables/integration';
import { AppError } from '@shelfroute/core/errors';
import type { ImportSubject } from '@shelfroute/core/records/integrationRun';
import { sortBy } from 'es-toolkit';
import type { Functions } from 'firebase/functions';

async function uploadFile(functions: Functions, file: File): Promise<string> {
  const { upload_id, url } = await callFunction(functions, createImportUploadUrlContract, {
    size_bytes: file.size,
  });
  const headers = { 'Content-Type': UPLOAD_CONTENT_TYPE };
  const response = await fetch(url, { method: 'PUT', headers, body: file }).catch(
    (error: unknown) => {
      throw new AppError('unreachable', `upload of ${file.name} failed: ${String(error)}`);
    },
  );
  if (!response.ok)
    throw new AppError(
      'storage_unavailable',
      `upload of ${file.name} returned status ${response.status}`,
    );
  return upload_id;
}

/** Uploads `files` and queues their import in name order, which puts 1C's products before its prices. */
export async function uploadFiles(
  functions: Functions,
  { files, subject }: { files: File[]; subject: ImportSubject },
  onProgress: (uploadedCount: number) => void,
): Promise<void> {
  const uploads: Upload[] = [];
  for (const file of sortBy(files, ['name'])) {
    onProgress(uploads.length);
    uploads.push({ id: await uploadFile(functions, file), file_name: file.name, subject });
  }
  await callFunction(functions, runIntegrationContract, { uploads });
}
