import { MEDIA_KINDS, type MediaKind } from '@shelfroute/core/records/media';
import { useTranslation } from 'react-i18next';

/** Returns text such as `2 photos, 1 video`, or an empty string without `items`. */
export function useMediaSummary(items: readonly { kind: MediaKind }[]): string {
  const { t } = useTranslation('media');
  return MEDIA_KINDS.flatMap((kind) => {
    const count = items.filter((item) => item.kind === kind).length;
    return count > 0 ? t(`count.${kind}`, { count }) : [];
  }).join(', ');
}
