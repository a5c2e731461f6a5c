import { callFunction } from '@shelfroute/client/callFunction';
import {
  createMediaDownloadUrlsContract,
  createMediaUploadUrlContract,
  deleteMediaFileContract,
} from '@shelfroute/core/callables/media';
import { AppError } from '@shelfroute/core/errors';
import type { Functions } from 'firebase/functions';

import type {
  MediaStore,
  RemoteMediaFile,
  UploadFile,
  UploadOptions,
  UploadResult,
} from '../types/files';

/** An upload may take any time in total, but not this long without progress. */
export const UPLOAD_STALL_TIMEOUT_MS = 45_000;

/** Reaches S3-compatible storage, through short-lived URLs that the server signs. */
export class SignedUrlMediaStore implements MediaStore {
  constructor(
    private readonly functions: Functions,
    private readonly uploadFile: UploadFile,
  ) {}

  async put(localUri: string, path: string, options: UploadOptions): Promise<UploadResult> {
    try {
      const { url } = await callFunction(this.functions, createMediaUploadUrlContract, {
        storage_path: path,
        content_type: options.contentType,
        size_bytes: options.sizeBytes,
      });
      const { status, contentType } = await this.uploadUntilStalled(localUri, url, options);
      // A captive portal answers 200 with its own page.
      if (status < 200 || status >= 300 || contentType?.startsWith('text/html'))
        throw new AppError('upload_failed', `PUT ${path} returned ${status} (${contentType})`);
      options.onProgress(1);
      return { status: 'done' };
    } catch (error) {
      return {
        status: 'failed',
        error: error instanceof AppError ? error : new AppError('unreachable', String(error)),
      };
    }
  }

  async remove(path: string): Promise<void> {
    await callFunction(this.functions, deleteMediaFileContract, { storage_path: path });
  }

  async getDownloadUrl({ id }: RemoteMediaFile): Promise<string | null> {
    const { urls } = await callFunction(this.functions, createMediaDownloadUrlsContract, {
      media_ids: [id],
    });
    return urls[id] ?? null;
  }

  private async uploadUntilStalled(localUri: string, url: string, options: UploadOptions) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    if (options.signal.aborted) abort();
    options.signal.addEventListener('abort', abort);
    let stallTimer = setTimeout(abort, UPLOAD_STALL_TIMEOUT_MS);
    try {
      return await this.uploadFile(localUri, url, {
        ...options,
        signal: controller.signal,
        onProgress: (fraction) => {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abort, UPLOAD_STALL_TIMEOUT_MS);
          options.onProgress(fraction);
        },
      });
    } finally {
      clearTimeout(stallTimer);
      options.signal.removeEventListener('abort', abort);
    }
  }
}
