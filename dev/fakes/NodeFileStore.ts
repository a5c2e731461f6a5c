import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { CopyingFileStore } from '../FakeMediaStore';

/** Keeps files under `directory`. Its URIs are absolute paths. */
export class NodeFileStore implements CopyingFileStore {
  constructor(public directory: string) {}

  async getSizeBytes(uri: string): Promise<number> {
    return (await stat(uri)).size;
  }

  async copyFile(sourceUri: string, path: string): Promise<void> {
    await copyFile(sourceUri, await this.prepareDestination(path));
  }

  async moveFile(sourceUri: string, path: string): Promise<void> {
    await rename(sourceUri, await this.prepareDestination(path));
  }

  async getUri(path: string): Promise<string | null> {
    const uri = join(this.directory, path);
    return existsSync(uri) ? uri : null;
  }

  deleteFile(path: string): Promise<void> {
    return rm(join(this.directory, path), { force: true });
  }

  deleteDirectory(path: string): Promise<void> {
    return rm(join(this.directory, path), { force: true, recursive: true });
  }

  private async prepareDestination(path: string): Promise<string> {
    const destination = join(this.directory, path);
    await mkdir(dirname(destination), { recursive: true });
    return destination;
  }
}
