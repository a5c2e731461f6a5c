import { Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import classes from './FormActions.module.css';

interface FormActionsProps {
  submitLabel: string;
  isPending: boolean;
  onCancel: () => void;
}

export function FormActions({ submitLabel, isPending, onCancel }: FormActionsProps) {
  const { t } = useTranslation();
  return (
    <Group justify="flex-end" gap="sm" className={classes.root}>
      <Button variant="default" onClick={onCancel} disabled={isPending}>
        {t('action.cancel')}
      </Button>
      <Button type="submit" loading={isPending}>
        {submitLabel}
      </Button>
    </Group>
  );
}
