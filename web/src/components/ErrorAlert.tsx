import { Alert } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';

import { Icon } from './Icon';

export function ErrorAlert({ message }: { message: string }) {
  return (
    <Alert color="error" icon={<Icon path={mdiAlertCircleOutline} />} py="sm">
      {message}
    </Alert>
  );
}
