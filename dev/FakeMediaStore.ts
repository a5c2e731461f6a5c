import { AppError } from '@shelfroute/core/errors';
import type {
  FileStore,
  MediaStore,
  RemoteMediaFile,
  UploadOptions,
  UploadResult,
} from '@shelfroute/mobile/types/files';

export interface CopyingFileStore extends FileStore {
  copyFile(sourceUri: string, path: string): Promise<void>;
}

const SLOW_STEP_COUNT = 20;
const SLOW_STEP_MS = 300;

export function getFakeStoragePath(path: string): string {
  return `fake-media-store/${path}`;
}

/** Copies files into a local directory, and can be set to be slow or to refuse. */
export class FakeMediaStore implements MediaStore {
  mode: 'normal' | 'slow' | 'refuse' = 'normal';

  constructor(private readonly fileStore: CopyingFileStore) {}

  async put(localUri: string, path: string, options: UploadOptions): Promise<UploadResult> {
    try {
      if (this.mode === 'refuse') throw new Error('mode is refuse');
      for (let step = 0; this.mode === 'slow' && step < SLOW_STEP_COUNT; step += 1) {
        options.onProgress(step / SLOW_STEP_COUNT);
        await new Promise((resolve) => setTimeout(resolve, SLOW_STEP_MS));
      }
      if (options.signal.aborted) throw new Error('signal is aborted');
      await this.fileStore.copyFile(localUri, getFakeStoragePath(path));
      options.onProgress(1);
      return { status: 'done' };
    } catch (error) {
      return {
        status: 'failed',
        error: new AppError('upload_failed', `${path}: ${String(error)}`),
      };
    }
  }

  remove(path: string): Promise<void> {
    return this.fileStore.deleteFile(getFakeStoragePath(path));
  }

  getDownloadUrl(item: RemoteMediaFile): Promise<string | null> {
    return this.fileStore.getUri(getFakeStoragePath(item.storage_path));
  }
}
