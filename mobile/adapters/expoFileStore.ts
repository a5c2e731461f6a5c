import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore, UploadFile } from '../types/files';

export const expoFileStore: FileStore = {
  getSizeBytes: async (uri) => new File(uri).size,
  async moveFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination);
  },
  async getUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};

export const uploadFile: UploadFile = async (localUri, url, options) => {
  const { status, headers } = await new File(localUri).upload(url, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': options.contentType },
    onProgress: ({ bytesSent }) => options.onProgress(bytesSent / options.sizeBytes),
    signal: options.signal,
  });
  return { status, contentType: new Headers(headers).get('Content-Type') };
};
