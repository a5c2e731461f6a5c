import { Button, Group } from '@mantine/core';
import { mdiArchiveOutline, mdiFormatListChecks, mdiPlus } from '@mdi/js';
import type { Template } from '@shelfroute/core/records/template';
import { getSearchTerms, matchesSearchTerms, toSearchText } from '@shelfroute/core/search';
import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import { CategoryChips } from '../../components/CategoryChips';
import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { NoMatchState } from '../../components/NoMatchState';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SearchFilter } from '../../components/SearchFilter';
import { useTemplates } from '../../directories/useTemplates';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import { useTemplateColumns } from './useTemplateColumns';

const TEMPLATE_CATEGORIES = ['active', 'archived'] as const;

export function TemplatesPage() {
  const { t } = useTranslation('templates');
  const navigate = useNavigate();
  const templatesQuery = useTemplates();
  const [{ search = '', status }] = useUrlParameters();
  const [sort, setSort] = useUrlSort({ key: 'title', direction: 'asc' });
  const columns = useTemplateColumns();
  const category = TEMPLATE_CATEGORIES.find((name) => name === status) ?? 'active';
  const terms = getSearchTerms(search);
  const matches = templatesQuery.data?.filter(({ title }) =>
    matchesSearchTerms(toSearchText(title), terms),
  );
  const matchesByCategory: Partial<Record<typeof category, Template[]>> = groupBy(
    matches ?? [],
    ({ is_archived }) => (is_archived ? 'archived' : 'active'),
  );

  const createButton = (
    <Button component={Link} to="/templates/new" leftSection={<Icon path={mdiPlus} size={18} />}>
      {t('create')}
    </Button>
  );

  function renderEmptyState() {
    if (search) return <NoMatchState message={t('noMatch')} filterNames={['search']} />;
    if (category === 'archived')
      return <EmptyState icon={mdiArchiveOutline} message={t('noneArchived')} />;
    return <EmptyState icon={mdiFormatListChecks} message={t('empty')} action={createButton} />;
  }

  return (
    <Page title={t('title')} actions={createButton} isFullHeight>
      <Group justify="space-between">
        <CategoryChips
          label={t('filter.label')}
          categories={TEMPLATE_CATEGORIES}
          value={category}
          getLabel={(value) => t(`filter.${value}`)}
          getCount={(value) => matchesByCategory[value]?.length}
        />
        <SearchFilter label={t('search')} />
      </Group>
      <QueryBoundary query={templatesQuery} isFramed>
        {() => (
          <DataTable
            label={t('title')}
            rows={matchesByCategory[category] ?? []}
            columns={columns}
            sort={sort}
            onSortChange={setSort}
            onRowClick={(template) => void navigate(`/templates/${template.template_id}`)}
            emptyState={renderEmptyState()}
          />
        )}
      </QueryBoundary>
    </Page>
  );
}
