import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function Logo() {
  const { t } = useTranslation();
  return (
    <Group gap={10} wrap="nowrap">
      <img src="/favicon.svg" alt="" width={32} height={32} />
      <Text span size="lg" fw={700}>
        {t('appName')}
      </Text>
    </Group>
  );
}
