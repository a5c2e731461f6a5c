import { Button, Group, Stack } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../locales/getErrorMessage';
import { ErrorAlert } from './ErrorAlert';
import classes from './FormActions.module.css';

interface FormActionsProps {
  submitLabel: string;
  isPending: boolean;
  error?: unknown;
  progress?: ReactNode;
  onCancel: () => void;
  onStop?: () => void;
}

/** The work stops only after its request in flight, so the button shows that it was pressed. */
function StopButton({ onStop }: { onStop: () => void }) {
  const { t } = useTranslation();
  const [isStopping, setIsStopping] = useState(false);

  function requestStop() {
    setIsStopping(true);
    onStop();
  }

  return (
    <Button variant="default" disabled={isStopping} onClick={requestStop}>
      {t(isStopping ? 'progress.stopping' : 'action.stop')}
    </Button>
  );
}

export function FormActions(props: FormActionsProps) {
  const { submitLabel, isPending, error, progress, onCancel, onStop } = props;
  const { t } = useTranslation();
  return (
    <Stack gap="sm" className={classes.root}>
      {progress}
      {Boolean(error) && <ErrorAlert message={getErrorMessage(error)} />}
      <Group justify="flex-end" gap="sm">
        {isPending && onStop ? (
          <StopButton onStop={onStop} />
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
