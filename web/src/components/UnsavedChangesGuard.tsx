import { Button, Group, Modal, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';

/** Asks before the user leaves a page that has unsaved input. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useTranslation();
  const blocker = useBlocker(isDirty);
  useWindowEvent('beforeunload', (event) => {
    if (isDirty) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return (
    <Modal opened centered title={t('discard.title')} onClose={blocker.reset}>
      <Text size="sm">{t('discard.message')}</Text>
      <Group justify="flex-end" mt="md">
        <Button variant="default" data-autofocus onClick={blocker.reset}>
          {t('discard.cancel')}
        </Button>
        <Button color="error" onClick={blocker.proceed}>
          {t('discard.confirm')}
        </Button>
      </Group>
    </Modal>
  );
}
