import { Text } from '@mantine/core';
import type { MediaItem } from '@shelfroute/core/records/media';
import type { Template } from '@shelfroute/core/records/template';
import type { Visit } from '@shelfroute/core/records/visit';
import { hasReliableClock } from '@shelfroute/core/visitTime';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../components/joinDetails';
import { MediaGrid } from '../../../components/media/MediaGrid';
import { SectionCard } from '../../../components/SectionCard';
import { ToneLabel } from '../../../components/ToneLabel';
import { useFormatters } from '../../../hooks/useFormatters';

/** More files get small tiles, so that the stock check and the order stay near. */
const MAX_LARGE_TILE_COUNT = 8;
const SMALL_TILE_WIDTH = 96;

interface MediaCardProps {
  visit: Visit;
  mediaItems: readonly MediaItem[];
  template: Template | null;
}

export function MediaCard({ visit, mediaItems, template }: MediaCardProps) {
  const { t } = useTranslation('visits');
  const { formatDateTime } = useFormatters();
  const received = visit.received_media_count;
  const total = visit.media_ids.length;
  if (total === 0) return null;

  const getCaption = ({ question_id, captured_at }: MediaItem) =>
    joinDetails(
      template?.questions.find(({ id }) => id === question_id)?.label,
      hasReliableClock(visit) && formatDateTime(captured_at),
    );

  return (
    <SectionCard
      title={t('media.title')}
      aside={
        <span role="status">
          <ToneLabel tone={received < total ? 'warning' : 'muted'}>
            {t('media.received', { received, total })}
          </ToneLabel>
        </span>
      }
    >
      {mediaItems.length > 0 ? (
        <MediaGrid
          items={mediaItems.map((item) => ({ ...item, caption: getCaption(item) }))}
          minTileWidth={total > MAX_LARGE_TILE_COUNT ? SMALL_TILE_WIDTH : undefined}
        />
      ) : (
        <Text size="sm" c="dimmed">
          {t('media.noneYet')}
        </Text>
      )}
    </SectionCard>
  );
}
