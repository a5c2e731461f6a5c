import {
  createImportUploadUrlContract,
  UPLOAD_CONTENT_TYPE,
} from '@shelfroute/core/callables/integration';
import { HOUR_MS } from '@shelfroute/core/days';

import { ADMIN_ROLES } from '../../shared/access';
import { defineCallable } from '../../shared/defineCallable';
import { getObjectStorage } from '../../shared/objectStorage';
import { consumeRateLimit, type RateLimit } from '../../shared/rateLimit';
import { createUploadId, getPartPath } from '../import/uploads';

const UPLOAD_URL_LIFETIME_S = 5 * 60;
const UPLOAD_LIMIT: RateLimit = { name: 'import_upload', maxCount: 200, windowMs: HOUR_MS };

export const createImportUploadUrl = defineCallable(
  createImportUploadUrlContract,
  { roles: ADMIN_ROLES },
  async ({ size_bytes }, { org_id }) => {
    await consumeRateLimit(UPLOAD_LIMIT, org_id);
    const upload_id = createUploadId();
    const url = await getObjectStorage().createUploadUrl(getPartPath(org_id, upload_id, 0), {
      contentType: UPLOAD_CONTENT_TYPE,
      sizeBytes: size_bytes,
      expiresInS: UPLOAD_URL_LIFETIME_S,
    });
    return { upload_id, url };
  },
);
