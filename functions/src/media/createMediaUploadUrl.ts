import { createMediaUploadUrlContract } from '@shelfroute/core/callables/media';

import { defineCallable } from '../shared/defineCallable';
import { getObjectStorage } from '../shared/objectStorage';
import { assertWritablePath } from './assertWritablePath';

/** The expiry applies to the start of the request, so it does not limit a slow upload. */
const UPLOAD_URL_LIFETIME_S = 5 * 60;

export const createMediaUploadUrl = defineCallable(
  createMediaUploadUrlContract,
  { roles: ['worker'] },
  async ({ storage_path, content_type, size_bytes }, caller) => {
    await assertWritablePath(caller, storage_path);
    const url = await getObjectStorage().createUploadUrl(storage_path, {
      contentType: content_type,
      sizeBytes: size_bytes,
      expiresInS: UPLOAD_URL_LIFETIME_S,
    });
    return { url };
  },
);
