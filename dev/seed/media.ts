import { statSync } from 'node:fs';

import type { MediaItem } from '@shelfroute/core/records/media';

import { getProjectPath } from '../stack/paths';
import { buildMediaItem } from '../testing/builders';

export const SHELF_PHOTOS = ['shelf-1.jpg', 'shelf-2.jpg', 'shelf-3.jpg', 'shelf-4.jpg'];
export const FACADE_PHOTOS = ['facade-1.jpg', 'facade-2.jpg', 'facade-3.jpg'];
export const VIDEO = 'shelf.mp4';
export const AUDIO = 'note.m4a';

const RECORDING_FIELDS: Record<string, Partial<MediaItem>> = {
  [VIDEO]: { kind: 'video', content_type: 'video/mp4', duration_s: 5 },
  [AUDIO]: { kind: 'audio', content_type: 'audio/mp4', duration_s: 6 },
};

export interface MediaFile {
  item: MediaItem;
  /** The sample that holds its content. */
  sourcePath: string;
}

export function buildMediaFile(fileName: string, fields: Partial<MediaItem>): MediaFile {
  const sourcePath = getProjectPath(`dev/media/${fileName}`);
  const size_bytes = statSync(sourcePath).size;
  return {
    sourcePath,
    item: buildMediaItem({ size_bytes, ...RECORDING_FIELDS[fileName], ...fields }),
  };
}
