import { z } from 'zod';

import { idSchema } from '../records/fields';
import { deviceMediaItemSchema } from '../records/media';
import { MAX_VISIT_MEDIA_COUNT } from '../records/visit';
import { type CallableContract, emptySchema } from './contract';

/** Signs a PUT to a path of the caller, bound to this content type and size. */
export const createMediaUploadUrlContract = {
  name: 'createMediaUploadUrl',
  request: deviceMediaItemSchema.pick({ storage_path: true, content_type: true, size_bytes: true }),
  response: z.object({ url: z.string() }),
} satisfies CallableContract;

/** Returns URLs by media id, omitting files that are not uploaded or not visible to the caller. */
export const createMediaDownloadUrlsContract = {
  name: 'createMediaDownloadUrls',
  request: z.object({ media_ids: z.array(idSchema).min(1).max(MAX_VISIT_MEDIA_COUNT) }),
  response: z.object({ urls: z.record(z.string(), z.string()) }),
} satisfies CallableContract;

export const deleteMediaFileContract = {
  name: 'deleteMediaFile',
  request: deviceMediaItemSchema.pick({ storage_path: true }),
  response: emptySchema,
} satisfies CallableContract;
