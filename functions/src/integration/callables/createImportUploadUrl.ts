import {
  createImportUploadUrlContract,
  UPLOAD_CONTENT_TYPE,
} from '@shelfroute/core/callables/integration';

import { ADMIN_ROLES } from '../../shared/access';
import { defineCallable } from '../../shared/defineCallable';
import { getObjectStorage } from '../../shared/objectStorage';
import { createUploadId, getPartPath } from '../import/uploads';

const UPLOAD_URL_LIFETIME_S = 5 * 60;

export const createImportUploadUrl = defineCallable(
  createImportUploadUrlContract,
  { roles: ADMIN_ROLES },
  async ({ size_bytes }, { org_id }) => {
    const upload_id = createUploadId();
    const url = await getObjectStorage().createUploadUrl(getPartPath(org_id, upload_id, 0), {
      contentType: UPLOAD_CONTENT_TYPE,
      sizeBytes: size_bytes,
      expiresInS: UPLOAD_URL_LIFETIME_S,
    });
    return { upload_id, url };
  },
);
