import { Group, Skeleton, Stack } from '@mantine/core';
import { FIGURE_NAMES } from '@shelfroute/core/figures';
import { useTranslation } from 'react-i18next';

export function DashboardSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      <Group grow>
        {FIGURE_NAMES.map((name) => (
          <Skeleton key={name} h={120} radius="lg" />
        ))}
      </Group>
      <Group>
        <Skeleton h={312} radius="lg" flex={2} />
        <Skeleton h={312} radius="lg" flex={1} />
      </Group>
      <Skeleton h={280} radius="lg" />
    </Stack>
  );
}
