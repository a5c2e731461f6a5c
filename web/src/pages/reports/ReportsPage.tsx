import { Tabs } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { ScopeFilters } from '../../components/ScopeFilters';
import { useRecentScopeFilters } from '../../hooks/useScopeFilters';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import classes from '../tasks/TasksPage.module.css';
import { AnswersReport } from './answers/AnswersReport';
import { OrdersReport } from './orders/OrdersReport';
import { PhotosReport } from './photos/PhotosReport';
import { StockReport } from './stock/StockReport';

const REPORTS = [
  { name: 'answers', Report: AnswersReport },
  { name: 'stock', Report: StockReport },
  { name: 'orders', Report: OrdersReport },
  { name: 'photos', Report: PhotosReport },
] as const;

export function ReportsPage() {
  const { t } = useTranslation('reports');
  const [parameters, setParameters] = useUrlParameters();
  const filters = useRecentScopeFilters();
  const openReport = REPORTS.find(({ name }) => name === parameters.report) ?? REPORTS[0];

  const showReport = (report: string | null) =>
    setParameters({ report, view: null, search: null, sort: null, direction: null, page: null });

  return (
    <Page title={t('title')} actions={<ScopeFilters filters={filters} />} isFullHeight>
      <Tabs classNames={classes} value={openReport.name} keepMounted={false} onChange={showReport}>
        <Tabs.List>
          {REPORTS.map(({ name }) => (
            <Tabs.Tab key={name} value={name}>
              {t(`${name}.title`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {REPORTS.map(({ name, Report }) => (
          <Tabs.Panel key={name} value={name}>
            <Report filters={filters} />
          </Tabs.Panel>
        ))}
      </Tabs>
    </Page>
  );
}
