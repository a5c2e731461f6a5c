export { createMediaDownloadUrls } from './createMediaDownloadUrls';
export { createMediaUploadUrl } from './createMediaUploadUrl';
export { deleteMediaFile } from './deleteMediaFile';
export { onMediaItemWritten } from './onMediaItemWritten';
