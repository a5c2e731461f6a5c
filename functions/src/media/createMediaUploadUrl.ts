import { createMediaUploadUrlContract } from '@shelfroute/core/callables/media';
import { HOUR_MS } from '@shelfroute/core/days';

import { defineCallable } from '../shared/defineCallable';
import { getObjectStorage } from '../shared/objectStorage';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';
import { assertWritablePath } from './assertWritablePath';

/** The expiry applies to the start of the request, so it does not limit a slow upload. */
const UPLOAD_URL_LIFETIME_S = 5 * 60;
/** Per worker. A phone with a larger backlog keeps the remaining files queued for the next hour. */
export const UPLOAD_LIMIT: RateLimit = { name: 'media_upload', maxCount: 3000, windowMs: HOUR_MS };

export const createMediaUploadUrl = defineCallable(
  createMediaUploadUrlContract,
  { roles: ['worker'] },
  async ({ storage_path, content_type, size_bytes }, caller) => {
    await assertWritablePath(caller, storage_path);
    await consumeRateLimit(UPLOAD_LIMIT, caller.id);
    const url = await getObjectStorage().createUploadUrl(storage_path, {
      contentType: content_type,
      sizeBytes: size_bytes,
      expiresInS: UPLOAD_URL_LIFETIME_S,
    });
    return { url };
  },
);
