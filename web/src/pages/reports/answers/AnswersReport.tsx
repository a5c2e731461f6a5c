import { Button, Paper, Select } from '@mantine/core';
import { mdiFormatListChecks } from '@mdi/js';
import type { Template } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../../../components/EmptyState';
import filterClasses from '../../../components/Filter.module.css';
import { Icon } from '../../../components/Icon';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { useTemplates } from '../../../directories/useTemplates';
import type { ScopeFilterValues } from '../../../hooks/useScopeFilters';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { TemplateReport } from './TemplateReport';

export function AnswersReport({ filters }: { filters: ScopeFilterValues }) {
  const { t } = useTranslation('reports');
  const [parameters, setParameters] = useUrlParameters();
  const templatesQuery = useTemplates();

  function renderReport(templates: readonly Template[]) {
    const template =
      templates.find(({ template_id }) => template_id === parameters.template) ??
      templates.find(({ is_archived }) => !is_archived) ??
      templates[0];
    if (!template) {
      const action = (
        <Button component={Link} to="/templates">
          {t('answers.openTemplates')}
        </Button>
      );
      return (
        <Paper withBorder>
          <EmptyState
            icon={mdiFormatListChecks}
            message={t('answers.noTemplates')}
            action={action}
          />
        </Paper>
      );
    }

    const templateSelect = (
      <Select
        aria-label={t('answers.template')}
        w={200}
        classNames={{ input: filterClasses.input }}
        leftSection={<Icon path={mdiFormatListChecks} size={18} />}
        data={templates.map(({ template_id, title, is_archived }) => ({
          value: template_id,
          label: is_archived ? t('answers.archived', { title }) : title,
        }))}
        value={template.template_id}
        allowDeselect={false}
        onChange={(templateId) =>
          setParameters({ template: templateId, sort: null, direction: null })
        }
      />
    );
    return <TemplateReport template={template} filters={filters} templateSelect={templateSelect} />;
  }

  return (
    <QueryBoundary query={templatesQuery} isFramed>
      {renderReport}
    </QueryBoundary>
  );
}
