import { Group, Skeleton, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function SkeletonRows({ rowCount = 8 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('loading')} gap="lg" p="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Group key={index} gap="lg" wrap="nowrap">
          <Skeleton h={20} radius="sm" flex={3} />
          <Skeleton h={20} radius="sm" flex={2} />
          <Skeleton h={20} radius="sm" flex={1} />
        </Group>
      ))}
    </Stack>
  );
}
