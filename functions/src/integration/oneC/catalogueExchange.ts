import { AppError } from '@shelfroute/core/errors';
import { MAX_NAME_LENGTH } from '@shelfroute/core/records/fields';
import { MAX_XML_SIZE_BYTES, MAX_XML_SIZE_MB } from '@shelfroute/core/records/integration';
import { RUN_TIMEOUT_MS, type RunError } from '@shelfroute/core/records/integrationRun';
import { isXml } from '@shelfroute/importers/commerceml/decodeChunks';
import { delay } from 'es-toolkit';

import { fetchRecord, getReference } from '../../shared/collections';
import { deriveId } from '../../shared/deriveId';
import { getObjectStorage } from '../../shared/objectStorage';
import { createUploadId, getPartPath, getUploadRunId } from '../import/uploads';
import { queueJob } from '../jobs/queueJob';
import type { ExchangeSession } from '../records';

/** Far below the 32 MB request limit, so that a part also arrives within 60 s on a slow line. */
export const MAX_PART_BYTES = 4 * 1024 * 1024;
/** 1C repeats `import` at once on `progress`, so each call waits this long for the result. */
const MAX_WAIT_MS = 20_000;
const POLL_INTERVAL_MS = 500;

/** Appends a part to the session's file of this name. Pictures are ignored. */
export async function appendPart(session: ExchangeSession, fileName: string, bytes: Uint8Array) {
  const { org_id, expires_at } = session;
  const id = deriveId(session.id, fileName);
  const stored = await fetchRecord('exchangeFiles', id);
  const isContinuation = stored?.submitted_at === null;
  if (!isContinuation && !isXml(bytes)) return;
  const { upload_id, part_count, size_bytes } = isContinuation
    ? stored
    : { upload_id: createUploadId(), part_count: 0, size_bytes: 0 };
  if (size_bytes + bytes.length > MAX_XML_SIZE_BYTES)
    throw new AppError('file_too_large', `file exceeds ${MAX_XML_SIZE_MB} MB`);

  const path = getPartPath(org_id, upload_id, part_count);
  await getObjectStorage().putObject(path, new Uint8Array(bytes), 'application/octet-stream');
  await getReference('exchangeFiles', id).set({
    id,
    org_id,
    upload_id,
    part_count: part_count + 1,
    size_bytes: size_bytes + bytes.length,
    submitted_at: null,
    expires_at,
  });
}

function describeFailure({ code, parameters }: RunError): string {
  return `import failed (${code} ${JSON.stringify(parameters)}): see Integration in Shelfroute`;
}

/** Queues the import of a file on the first call, and reports its state on every call. */
export async function pollImport(session: ExchangeSession, fileName: string): Promise<string> {
  const file = await fetchRecord('exchangeFiles', deriveId(session.id, fileName));
  if (!file) throw new AppError('upload_missing', 'no XML file of this name was uploaded');
  const submitted_at = file.submitted_at ?? Date.now();
  if (file.submitted_at === null) {
    const file_name = fileName.slice(-MAX_NAME_LENGTH);
    await queueJob(file.org_id, [{ id: file.upload_id, file_name, subject: 'products' }]);
    await getReference('exchangeFiles', file.id).update({ submitted_at });
  }

  const deadline = Date.now() + MAX_WAIT_MS;
  while (Date.now() < deadline) {
    const run = await fetchRecord('integrationRuns', getUploadRunId(file.org_id, file.upload_id));
    if (run?.failure) return `failure\n${describeFailure(run.failure)}`;
    if (run?.finished_at) return 'success';
    if (Date.now() > submitted_at + RUN_TIMEOUT_MS)
      throw new AppError('timeout', `import did not finish within ${RUN_TIMEOUT_MS} ms`);
    await delay(POLL_INTERVAL_MS);
  }
  return 'progress\nimport is running';
}
