import { ActionIcon, Group, Text } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import type { Paging } from '../hooks/usePagedQuery';
import { Icon } from './Icon';

/** `totalCount` is needed only while a next page exists. */
export function Pager({ paging, totalCount }: { paging: Paging; totalCount?: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { offset, rowCount, showPreviousPage, showNextPage } = paging;
  if (rowCount === 0 && !showPreviousPage && !showNextPage) return null;

  const range = `${formatNumber(offset + 1)}–${formatNumber(offset + rowCount)}`;
  const total = showNextPage ? totalCount : offset + rowCount;
  const renderButton = (label: string, path: string, onClick?: () => void) => (
    <ActionIcon
      variant="default"
      size={32}
      radius="sm"
      aria-label={label}
      bg="white"
      opacity={onClick ? 1 : 0.5}
      disabled={!onClick}
      onClick={onClick}
    >
      <Icon path={path} />
    </ActionIcon>
  );

  return (
    <Group justify="flex-end" gap="xs" wrap="nowrap">
      {rowCount > 0 && (
        <Text size="sm" c="dimmed" mr={4}>
          {total === undefined ? range : t('paging.range', { range, total: formatNumber(total) })}
        </Text>
      )}
      {renderButton(t('paging.previous'), mdiChevronLeft, showPreviousPage)}
      {renderButton(t('paging.next'), mdiChevronRight, showNextPage)}
    </Group>
  );
}
