import type { DeviceMediaItem } from '@shelfroute/core/records/media';

/** Where a capture goes: a photo question, or the visit's Media step when `questionId` is null. */
export interface MediaTarget {
  visitId: string;
  questionId: string | null;
}

/** What is needed to show a media item, whether its file is on the phone or only on the server. */
export type ViewableMedia = Pick<
  DeviceMediaItem,
  'id' | 'owner_id' | 'kind' | 'content_type' | 'duration_s'
>;
