import { Button, Group, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../locales/getErrorMessage';
import { ErrorAlert } from './ErrorAlert';
import classes from './FormActions.module.css';

interface FormActionsProps {
  submitLabel: string;
  isPending: boolean;
  error?: unknown;
  onCancel: () => void;
  onStop?: () => void;
}

export function FormActions({ submitLabel, isPending, error, onCancel, onStop }: FormActionsProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" className={classes.root}>
      {Boolean(error) && <ErrorAlert message={getErrorMessage(error)} />}
      <Group justify="flex-end" gap="sm">
        {isPending && onStop ? (
          <Button variant="default" onClick={onStop}>
            {t('action.stop')}
          </Button>
        ) : (
          <Button variant="default" onClick={onCancel} disabled={isPending}>
            {t('action.cancel')}
          </Button>
        )}
        <Button type="submit" loading={isPending}>
          {submitLabel}
        </Button>
      </Group>
    </Stack>
  );
}
