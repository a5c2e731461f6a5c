import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { CopyingFileStore } from '../../FakeMediaStore';

const blobStore = createStore('shelfroute-files', 'blobs');
const objectUrlsByPath = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function copyFile(sourceUri: string, path: string): Promise<void> {
  await set(path, await readBlob(sourceUri), blobStore);
}

/** Keeps the preview's files in IndexedDB. Its URIs are `blob:` or `data:` URLs. */
export const browserFileStore: CopyingFileStore = {
  getSizeBytes: async (uri) => (await readBlob(uri)).size,
  copyFile,
  moveFile: copyFile,
  async getUri(path) {
    const blob = await get<Blob>(path, blobStore);
    if (!blob) return null;
    const url = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, url);
    return url;
  },
  deleteFile: (path) => del(path, blobStore),
  async deleteDirectory(path) {
    const paths = await keys<string>(blobStore);
    await delMany(
      paths.filter((filePath) => filePath.startsWith(`${path}/`)),
      blobStore,
    );
  },
};
