import { Skeleton, Stack, UnstyledButton } from '@mantine/core';
import { mdiCloudUploadOutline, mdiPlayCircle } from '@mdi/js';
import { formatTimer } from '@shelfroute/core/formatters';
import type { MediaItem } from '@shelfroute/core/records/media';
import { type CSSProperties, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaUrls } from '../../hooks/useMediaUrls';
import { ErrorState } from '../ErrorState';
import { Icon } from '../Icon';
import { Lightbox } from './Lightbox';
import classes from './Media.module.css';

export type MediaGridItem = Pick<MediaItem, 'id' | 'kind'> & {
  duration_s?: number | null;
  caption?: string;
  /** Shown under the thumbnail. */
  footer?: ReactNode;
};

interface MediaGridProps {
  items: readonly MediaGridItem[];
  minTileWidth?: number;
}

/** Thumbnails of files, each of which opens the lightbox. */
export function MediaGrid({ items, minTileWidth = 160 }: MediaGridProps) {
  const { t } = useTranslation(['common', 'domain', 'visits']);
  const urlsQuery = useMediaUrls(items.map(({ id }) => id));
  // An id and not an index, because a file that arrives can move the others.
  const [openId, setOpenId] = useState<string>();
  const openIndex = items.findIndex(({ id }) => id === openId);

  if (urlsQuery.error) return <ErrorState error={urlsQuery.error} onRetry={urlsQuery.refetch} />;

  function openItem(id: string) {
    // The signed URLs expire while a page stays open.
    if (urlsQuery.isStale) void urlsQuery.refetch();
    setOpenId(id);
  }

  const isLoading = urlsQuery.isPending || urlsQuery.isPlaceholderData;
  const itemsWithUrls = items.map((item) => ({ ...item, url: urlsQuery.data?.[item.id] }));
  return (
    <div className={classes.grid} style={{ '--tile-width': `${minTileWidth}px` } as CSSProperties}>
      {itemsWithUrls.map(({ id, kind, url, duration_s, footer }, index) => {
        if (!url && isLoading) return <Skeleton key={id} className={classes.tile} />;
        if (!url)
          return (
            <div key={id} role="status" className={classes.tile}>
              <Icon path={mdiCloudUploadOutline} size={24} />
              {t('visits:media.arriving')}
            </div>
          );
        const kindName = t(`domain:mediaKind.${kind}`);
        const label = t('media.position', {
          kind: kindName,
          number: index + 1,
          total: items.length,
        });
        return (
          <Stack key={id} gap={4} miw={0}>
            <UnstyledButton className={classes.tile} onClick={() => openItem(id)}>
              {kind === 'photo' ? (
                <img src={url} alt={label} loading="lazy" />
              ) : (
                <>
                  <Icon path={mdiPlayCircle} size={36} />
                  {kindName} · {formatTimer(duration_s ?? 0)}
                </>
              )}
            </UnstyledButton>
            {footer}
          </Stack>
        );
      })}
      <Lightbox
        items={itemsWithUrls}
        index={openIndex < 0 ? null : openIndex}
        onIndexChange={(index) => setOpenId(index === null ? undefined : items[index]?.id)}
      />
    </div>
  );
}
