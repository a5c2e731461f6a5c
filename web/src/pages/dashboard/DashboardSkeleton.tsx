import { Group, Stack } from '@mantine/core';
import { FIGURE_NAMES } from '@shelfroute/core/figures';
import { useTranslation } from 'react-i18next';

import { SkeletonCard } from '../../components/SkeletonCard';
import classes from './Dashboard.module.css';

export function DashboardSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      <Group>
        {FIGURE_NAMES.map((name) => (
          <SkeletonCard key={name} className={classes.figure} h={120} />
        ))}
      </Group>
      <Group>
        <SkeletonCard h={312} flex={2} />
        <SkeletonCard h={312} flex={1} />
      </Group>
      <SkeletonCard h={280} />
    </Stack>
  );
}
