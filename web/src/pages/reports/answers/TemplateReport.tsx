import { mdiFormatListChecks } from '@mdi/js';
import type { Template } from '@shelfroute/core/records/template';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import type { ScopeFilterValues } from '../../../hooks/useScopeFilters';
import { useSession } from '../../../hooks/useSession';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { DownloadButton } from '../download/DownloadButton';
import { EmptyReport } from '../EmptyReport';
import { ReportBoundary } from '../ReportBoundary';
import classes from '../Reports.module.css';
import { ReportSummary } from '../ReportSummary';
import { ReportTable } from '../ReportTable';
import { ReportToolbar } from '../ReportToolbar';
import { useReportQuery } from '../useReportQuery';
import { ViewChips } from '../ViewChips';
import { fetchAnswers, type TemplateAnswers } from './fetchAnswers';
import { QuestionTotalsCard } from './QuestionTotalsCard';
import { useAnswerTables } from './useAnswerTables';

const VIEWS = ['totals', 'visits'] as const;

interface TemplateReportProps {
  template: Template;
  filters: ScopeFilterValues;
  templateSelect: ReactNode;
}

/** The answers to all versions of `template`. */
export function TemplateReport({ template, filters, templateSelect }: TemplateReportProps) {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatters();
  const session = useSession();
  const [parameters] = useUrlParameters();
  const view = VIEWS.find((name) => name === parameters.view) ?? 'totals';
  const query = useReportQuery(['answers', filters, template.template_id], (options) =>
    fetchAnswers(session, filters, template.template_id, options),
  );
  const { columns, createSheets } = useAnswerTables(query.data);

  function renderAnswers({ rows, totals, versionCount }: TemplateAnswers) {
    if (rows.length === 0)
      return <EmptyReport icon={mdiFormatListChecks} message={t('answers.empty')} />;
    if (view === 'visits')
      return (
        <ReportTable name={template.title} rows={rows} columns={columns} defaultSortKey="date" />
      );
    return (
      <div className={classes.scrollArea} role="group" aria-label={template.title} tabIndex={0}>
        <div className={classes.questionGrid}>
          {totals.map((entry) => (
            <QuestionTotalsCard
              key={entry.question.key}
              totals={entry}
              versionCount={versionCount}
            />
          ))}
        </div>
      </div>
    );
  }

  return (
    <>
      <ReportToolbar
        hasSearch={view === 'visits'}
        actions={
          <DownloadButton
            title={template.title}
            range={filters.range}
            createSheets={createSheets}
            isDisabled={query.isFetching || !query.data?.rows.length}
          />
        }
      >
        {templateSelect}
        <ViewChips views={VIEWS} value={view} />
      </ReportToolbar>
      <ReportBoundary query={query}>
        {(answers) => (
          <>
            <ReportSummary
              figures={[
                { label: t('answers.visitCount'), value: formatNumber(answers.rows.length) },
              ]}
              query={query}
            />
            {renderAnswers(answers)}
          </>
        )}
      </ReportBoundary>
    </>
  );
}
