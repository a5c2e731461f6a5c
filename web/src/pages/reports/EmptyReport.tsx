import { Button, Paper } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../../components/EmptyState';
import { useUrlParameters } from '../../hooks/useUrlParameters';

export function EmptyReport({ icon, message }: { icon: string; message: string }) {
  const { t } = useTranslation(['reports', 'common']);
  const [{ from, region, worker }, setParameters] = useUrlParameters();
  const clearFilters = () =>
    setParameters({ from: null, to: null, region: null, worker: null, page: null });
  const action =
    (from ?? region ?? worker) ? (
      <Button variant="default" onClick={clearFilters}>
        {t('common:action.clearFilters')}
      </Button>
    ) : (
      <Button component={Link} to="/tasks" variant="default">
        {t('openTasks')}
      </Button>
    );
  return (
    <Paper withBorder>
      <EmptyState icon={icon} message={message} action={action} />
    </Paper>
  );
}
