import { AppError } from '@shelfroute/core/errors';
import {
  type DeviceMediaItem,
  getMediaStoragePath,
  MAX_MEDIA_SIZE_BYTES,
  type MediaContentType,
} from '@shelfroute/core/records/media';
import { v4 as createUuid } from 'uuid';

import { toStorageError } from '../database/storageErrors';
import type { CapturedFile, StoredFile } from '../types/records';
import type { UserContext } from './userContext';

type MediaFile = Pick<DeviceMediaItem, 'id' | 'owner_id' | 'content_type'>;

/** The iOS players choose a decoder by extension. */
const EXTENSIONS: Record<MediaContentType, string> = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'audio/mp4': 'm4a',
};

export function getMediaDirectory(userId: string): string {
  return `media/${userId}`;
}

export function getLocalPath({ id, owner_id, content_type }: MediaFile): string {
  return `${getMediaDirectory(owner_id)}/${id}.${EXTENSIONS[content_type]}`;
}

/** Moves `file` from the cache directory, which the system may clear, to durable storage. */
export async function storeCapturedFile(
  { fileStore, orgId, userId }: UserContext,
  file: CapturedFile,
): Promise<StoredFile> {
  const identity = { id: createUuid(), org_id: orgId, owner_id: userId };
  try {
    const sizeBytes = await fileStore.getSizeBytes(file.uri);
    if (sizeBytes === 0) throw new AppError('file_missing', `${file.uri} is empty`);
    if (sizeBytes > MAX_MEDIA_SIZE_BYTES)
      throw new AppError('file_too_large', `${file.uri} has ${sizeBytes} bytes`, {
        max_size_mb: MAX_MEDIA_SIZE_BYTES / 1024 ** 2,
      });
    const storedFile: StoredFile = {
      ...identity,
      kind: file.kind,
      content_type: file.contentType,
      storage_path: getMediaStoragePath(identity),
      duration_s: file.durationS === null ? null : Math.round(file.durationS),
      size_bytes: sizeBytes,
      captured_at: Date.now(),
      upload_state: 'queued',
    };
    await fileStore.moveFile(file.uri, getLocalPath(storedFile));
    return storedFile;
  } catch (error) {
    throw toStorageError(error);
  }
}

/** Never rejects: it follows a committed change, and a file that stays behind only takes space. */
export async function deleteLocalFiles({ fileStore }: UserContext, files: readonly MediaFile[]) {
  await Promise.allSettled(files.map((file) => fileStore.deleteFile(getLocalPath(file))));
}

/** Returns the URI of the local file, or a signed URL when only the server has it. */
export async function getMediaUri({ fileStore, mediaStore, orgId }: UserContext, file: MediaFile) {
  const localUri = await fileStore.getUri(getLocalPath(file));
  if (localUri) return localUri;
  const storagePath = getMediaStoragePath({ ...file, org_id: orgId });
  const url = await mediaStore.getDownloadUrl({ id: file.id, storage_path: storagePath });
  if (!url) throw new AppError('file_missing', `media item ${file.id} has no file`);
  return url;
}
