import { Group, Skeleton, Stack } from '@mantine/core';
import { FIGURE_NAMES } from '@shelfroute/core/figures';
import { useTranslation } from 'react-i18next';

import classes from './Dashboard.module.css';

export function DashboardSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      <Group>
        {FIGURE_NAMES.map((name) => (
          <Skeleton key={name} className={classes.figure} h={120} radius="lg" />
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
