import { mdiImageBrokenVariant } from '@mdi/js';
import type { MediaKind } from '@shelfroute/core/records/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

interface MediaPlayerProps {
  kind: MediaKind;
  url: string | undefined;
  label: string;
}

export function MediaPlayer({ kind, url, label }: MediaPlayerProps) {
  const { t } = useTranslation();
  // Keeping a URL that works means that a newly signed one does not restart playback.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failedUrl, setFailedUrl] = useState<string>();
  const src = loadedUrl ?? url;

  if (!src || src === failedUrl)
    return (
      <EmptyState icon={mdiImageBrokenVariant} tone="muted" message={t('media.unavailable')} />
    );
  const onError = () => setFailedUrl(src);
  if (kind === 'photo') return <img src={src} alt={label} onError={onError} />;

  const Player = kind;
  return (
    <Player
      src={src}
      aria-label={label}
      controls
      autoPlay
      onLoadedMetadata={() => setLoadedUrl(src)}
      onError={onError}
    />
  );
}
