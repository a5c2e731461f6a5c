import { Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { SkeletonCard } from '../../../components/SkeletonCard';
import classes from './Review.module.css';

export function ReviewSkeleton() {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('loading')} p="lg">
      <Stack gap="xs">
        <Skeleton h={24} w={220} radius="sm" />
        <Skeleton h={16} w={340} radius="sm" />
      </Stack>
      <div className={classes.columns}>
        <SkeletonCard h={264} />
        <SkeletonCard h={264} />
      </div>
      <SkeletonCard h={200} />
    </Stack>
  );
}
