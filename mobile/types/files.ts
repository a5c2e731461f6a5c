import type { AppError } from '@shelfroute/core/errors';
import type { DeviceMediaItem, MediaContentType } from '@shelfroute/core/records/media';

/** Durable files. A `path` is relative to the documents directory, which an app update can move. */
export interface FileStore {
  getSizeBytes(uri: string): Promise<number>;
  /** Moves the captured file at `sourceUri` to `path`, creating its directory. */
  moveFile(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI that is valid until the app restarts, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

export interface UploadOptions {
  contentType: MediaContentType;
  sizeBytes: number;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/** Sends the file at `localUri` as the body of a PUT and returns the HTTP response. */
export type UploadFile = (
  localUri: string,
  url: string,
  options: UploadOptions,
) => Promise<{ status: number; contentType: string | null }>;

export type UploadResult = { status: 'done' } | { status: 'failed'; error: AppError };

export type RemoteMediaFile = Pick<DeviceMediaItem, 'id' | 'storage_path'>;

/** Remote storage for photos, video and audio. `path` is a media item's `storage_path`. */
export interface MediaStore {
  put(localUri: string, path: string, options: UploadOptions): Promise<UploadResult>;
  remove(path: string): Promise<void>;
  /** Returns a short-lived URL, or null when the store does not have the file. */
  getDownloadUrl(item: RemoteMediaFile): Promise<string | null>;
}
