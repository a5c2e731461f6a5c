import { Button, Paper } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useUrlParameters } from '../../hooks/useUrlParameters';

export function EmptyReport({ icon, message }: { icon: string; message: string }) {
  const { t } = useTranslation();
  const [{ from, region, worker }, setParameters] = useUrlParameters();
  const clearFilters = () =>
    setParameters({ from: null, to: null, region: null, worker: null, page: null });
  const action = (from ?? region ?? worker) && (
    <Button variant="default" onClick={clearFilters}>
      {t('action.clearFilters')}
    </Button>
  );
  return (
    <Paper withBorder>
      <EmptyState icon={icon} message={message} action={action} />
    </Paper>
  );
}
