import type { UploadFile } from '@shelfroute/mobile/types/files';

/** Uploads a `blob:` or `data:` URI with `fetch`, which reports no progress. */
export const uploadBlob: UploadFile = async (localUri, url, { contentType, signal }) => {
  const body = await (await fetch(localUri)).blob();
  const response = await fetch(url, {
    method: 'PUT',
    headers: { 'Content-Type': contentType },
    body,
    signal,
  });
  return { status: response.status, contentType: response.headers.get('Content-Type') };
};
