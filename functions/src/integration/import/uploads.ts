import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@shelfroute/core/days';

import { deriveId } from '../../shared/deriveId';
import { getObjectStorage, type StoredObject } from '../../shared/objectStorage';

// An upload is a file from 1C or the panel, stored as numbered parts until it is imported.

const getUploadsPrefix = (orgId: string) => `exchange/${orgId}/uploads/`;

/** The id starts with its creation time, by which an abandoned upload is found. */
export function createUploadId(): string {
  return `${Date.now()}-${randomUUID()}`;
}

export function getPartPath(orgId: string, uploadId: string, partIndex: number): string {
  return `${getUploadsPrefix(orgId)}${uploadId}/${String(partIndex).padStart(6, '0')}`;
}

export function listParts(orgId: string, uploadId: string): Promise<StoredObject[]> {
  return getObjectStorage().listObjects(`${getUploadsPrefix(orgId)}${uploadId}/`);
}

export async function deleteParts(parts: StoredObject[]): Promise<void> {
  for (const { path } of parts) await getObjectStorage().deleteObject(path);
}

export async function deleteAbandonedUploads(orgId: string): Promise<void> {
  const prefix = getUploadsPrefix(orgId);
  const parts = await getObjectStorage().listObjects(prefix);
  const getCreationTime = ({ path }: StoredObject) => parseInt(path.slice(prefix.length), 10);
  await deleteParts(parts.filter((part) => getCreationTime(part) < Date.now() - DAY_MS));
}

/** Returns the id of the run that imports an upload. */
export function getUploadRunId(orgId: string, uploadId: string): string {
  return deriveId(orgId, uploadId);
}
