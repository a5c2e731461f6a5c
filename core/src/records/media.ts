import { z } from 'zod';

import { idSchema, instantSchema, latitudeSchema, longitudeSchema, regionSchema } from './fields';

export const MEDIA_KINDS = ['photo', 'video', 'audio'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];
export const MAX_MEDIA_SIZE_BYTES = 50 * 1024 * 1024;
export const MAX_VIDEO_DURATION_S = 60;
export const MAX_AUDIO_DURATION_S = 300;
const MEDIA_CONTENT_TYPES = ['image/jpeg', 'video/mp4', 'video/quicktime', 'audio/mp4'] as const;
export type MediaContentType = (typeof MEDIA_CONTENT_TYPES)[number];

/** The document that the owner's phone writes. */
export const deviceMediaItemSchema = z.object({
  id: idSchema,
  org_id: idSchema,
  owner_id: idSchema,
  outlet_id: idSchema,
  /** Both are null for a facade photo. */
  task_id: idSchema.nullable(),
  visit_id: idSchema.nullable(),
  /** Set when the file answers a photo question. */
  question_id: idSchema.nullable(),
  kind: z.enum(MEDIA_KINDS),
  content_type: z.enum(MEDIA_CONTENT_TYPES),
  /** The result of `getMediaStoragePath`. */
  storage_path: z.string(),
  duration_s: z.int().min(0).nullable(),
  size_bytes: z.int().min(1).max(MAX_MEDIA_SIZE_BYTES),
  captured_at: instantSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  upload_state: z.enum(['queued', 'uploading', 'done', 'failed']),
});
export type DeviceMediaItem = z.infer<typeof deviceMediaItemSchema>;

/** An uploaded file after the trigger has processed it. */
export const mediaItemSchema = deviceMediaItemSchema.extend({ region: regionSchema });
export type MediaItem = z.infer<typeof mediaItemSchema>;

export function getMediaStoragePath(
  item: Pick<DeviceMediaItem, 'org_id' | 'owner_id' | 'id'>,
): string {
  return `media/${item.org_id}/${item.owner_id}/${item.id}`;
}
