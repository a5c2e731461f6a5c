import { Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import classes from './FormActions.module.css';

interface FormActionsProps {
  submitLabel: string;
  isPending: boolean;
  onCancel: () => void;
  onStop?: () => void;
}

export function FormActions({ submitLabel, isPending, onCancel, onStop }: FormActionsProps) {
  const { t } = useTranslation();
  return (
    <Group justify="flex-end" gap="sm" className={classes.root}>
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
  );
}
