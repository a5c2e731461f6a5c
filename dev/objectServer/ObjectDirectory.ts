import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync, mkdirSync } from 'node:fs';
import { link, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const CONTENT_EXTENSION = '.object';
const TYPE_EXTENSION = '.type';

/** Stores each object as two files named after its URL-encoded key: content and content type. */
export class ObjectDirectory {
  private readonly directory: string;

  constructor(directory: string) {
    this.directory = resolve(directory);
    mkdirSync(this.directory, { recursive: true });
  }

  /** An interrupted `content` stream leaves the stored object unchanged. */
  async putObject(key: string, contentType: string, content: Readable): Promise<void> {
    const temporaryPath = join(this.directory, `${randomUUID()}.part`);
    try {
      await pipeline(content, createWriteStream(temporaryPath));
      await writeFile(this.getPath(key, TYPE_EXTENSION), contentType);
      await rename(temporaryPath, this.getPath(key, CONTENT_EXTENSION));
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  /** Stores a hard link to `sourcePath`, so that many objects can share one file. */
  async linkObject(key: string, contentType: string, sourcePath: string): Promise<void> {
    await this.deleteObject(key);
    await writeFile(this.getPath(key, TYPE_EXTENSION), contentType);
    await link(sourcePath, this.getPath(key, CONTENT_EXTENSION));
  }

  hasObject(key: string): boolean {
    return existsSync(this.getPath(key, CONTENT_EXTENSION));
  }

  async describeObject(key: string) {
    const path = this.getPath(key, CONTENT_EXTENSION);
    const { size, mtime } = await stat(path);
    const contentType = await readFile(this.getPath(key, TYPE_EXTENSION), 'utf8');
    return { key, path, size, contentType, modifiedAt: mtime, etag: `"${size}-${+mtime}"` };
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.getPath(key, CONTENT_EXTENSION), { force: true });
    await rm(this.getPath(key, TYPE_EXTENSION), { force: true });
  }

  /** Returns the keys that start with `prefix`, in ascending order. */
  async listKeys(prefix: string): Promise<string[]> {
    return (await readdir(this.directory))
      .filter((fileName) => fileName.endsWith(CONTENT_EXTENSION))
      .map((fileName) => decodeURIComponent(fileName.slice(0, -CONTENT_EXTENSION.length)))
      .filter((key) => key.startsWith(prefix))
      .sort();
  }

  private getPath(key: string, extension: string): string {
    return join(this.directory, encodeURIComponent(key) + extension);
  }
}
