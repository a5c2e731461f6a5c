import { Skeleton, Stack } from '@mantine/core';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import classes from '../VisitsPage.module.css';

const ROW_COUNT = 8;

export function QueueSkeleton() {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('loading')}>
      {range(ROW_COUNT).map((index) => (
        <div key={index} className={classes.row}>
          <Stack gap="xs" flex={1}>
            <Skeleton h={14} w="55%" radius="sm" />
            <Skeleton h={12} w="80%" radius="sm" />
          </Stack>
        </div>
      ))}
    </div>
  );
}
