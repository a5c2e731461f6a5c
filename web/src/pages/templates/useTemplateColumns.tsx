import type { Template } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';

import { createActionsColumn } from '../../components/actionsColumn';
import type { Column } from '../../components/DataTable';
import { TwoLineText } from '../../components/TwoLineText';
import { useFormatters } from '../../hooks/useFormatters';
import { TemplateMenu } from './TemplateMenu';

export function useTemplateColumns(): Column<Template>[] {
  const { t } = useTranslation('templates');
  const { formatDate } = useFormatters();
  return [
    {
      key: 'title',
      header: t('column.title'),
      render: ({ title, questions }) => (
        <TwoLineText primary={title} secondary={questions.map(({ label }) => label).join(' · ')} />
      ),
      getSortValue: (template) => template.title,
    },
    {
      key: 'questions',
      header: t('column.questions'),
      width: 120,
      align: 'right',
      render: (template) => template.questions.length,
      getSortValue: (template) => template.questions.length,
    },
    {
      key: 'version',
      header: t('column.version'),
      width: 100,
      align: 'right',
      render: (template) => template.version,
      getSortValue: (template) => template.version,
    },
    {
      key: 'published',
      header: t('column.published'),
      width: 160,
      align: 'right',
      render: (template) => formatDate(template.created_at, 'withYear'),
      getSortValue: (template) => template.created_at,
    },
    createActionsColumn((template) => <TemplateMenu template={template} />),
  ];
}
