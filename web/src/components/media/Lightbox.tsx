import { ActionIcon, Anchor, Group, Modal, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { MediaKind } from '@shelfroute/core/records/media';
import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import classes from './Media.module.css';
import { MediaPlayer } from './MediaPlayer';

interface LightboxItem {
  id: string;
  kind: MediaKind;
  url: string | undefined;
  caption?: string;
}

interface LightboxProps {
  items: readonly LightboxItem[];
  /** The item to show. Null closes the lightbox. */
  index: number | null;
  onIndexChange: (index: number | null) => void;
}

/** Shows a photo or plays a recording at full size. The arrow keys move between `items`. */
export function Lightbox({ items, index, onIndexChange }: LightboxProps) {
  const { t } = useTranslation(['common', 'domain']);

  function moveBy(offset: number) {
    if (index !== null) onIndexChange((index + offset + items.length) % items.length);
  }

  useHotkeys(
    index === null
      ? []
      : [
          ['ArrowLeft', () => moveBy(-1)],
          ['ArrowRight', () => moveBy(1)],
        ],
    ['VIDEO', 'AUDIO'],
  );

  const item = index === null ? undefined : items[index];
  const title =
    item &&
    t('media.position', {
      kind: t(`domain:mediaKind.${item.kind}`),
      number: (index ?? 0) + 1,
      total: items.length,
    });
  const renderArrow = (label: string, path: string, offset: number) =>
    items.length > 1 && (
      <ActionIcon variant="default" size={44} aria-label={label} onClick={() => moveBy(offset)}>
        <Icon path={path} size={24} />
      </ActionIcon>
    );

  return (
    <Modal
      opened={item !== undefined}
      onClose={() => onIndexChange(null)}
      title={title}
      size={1280}
      transitionProps={{ duration: 0 }}
    >
      <Group wrap="nowrap" gap="sm">
        {renderArrow(t('action.previous'), mdiChevronLeft, -1)}
        <div className={classes.stage}>
          {item && <MediaPlayer key={item.id} {...item} label={item.caption ?? title ?? ''} />}
        </div>
        {renderArrow(t('action.next'), mdiChevronRight, 1)}
      </Group>
      <Group justify="center" mt="sm">
        <Text size="sm" c="dimmed">
          {item?.caption}
        </Text>
        <Anchor size="sm" href={item?.url} target="_blank" rel="noreferrer">
          {t('media.openOriginal')}
        </Anchor>
      </Group>
    </Modal>
  );
}
