import { Button, Group } from '@mantine/core';
import { mdiFormatListChecks, mdiMagnify, mdiPlus } from '@mdi/js';
import { getSearchTerms, matchesSearchTerms, toSearchText } from '@shelfroute/core/search';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SearchInput } from '../../components/SearchInput';
import { useTemplates } from '../../directories/useTemplates';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import { useTemplateColumns } from './useTemplateColumns';

export function TemplatesPage() {
  const { t } = useTranslation('templates');
  const navigate = useNavigate();
  const templatesQuery = useTemplates();
  const [{ search = '', status }, setParameters] = useUrlParameters();
  const [sort, setSort] = useUrlSort({ key: 'title', direction: 'asc' });
  const columns = useTemplateColumns();
  const isArchived = status === 'archived';
  const terms = getSearchTerms(search);
  const listTemplates = (archived: boolean) =>
    templatesQuery.data?.filter(
      ({ title, is_archived }) =>
        is_archived === archived && matchesSearchTerms(toSearchText(title), terms),
    ) ?? [];

  const createButton = (
    <Button component={Link} to="/templates/new" leftSection={<Icon path={mdiPlus} size={18} />}>
      {t('create')}
    </Button>
  );

  return (
    <Page title={t('title')} actions={createButton} isFullHeight>
      <Group justify="space-between">
        <FilterChips
          label={t('filter.label')}
          value={isArchived ? 'archived' : 'active'}
          options={[
            { value: 'active', label: t('filter.active'), count: listTemplates(false).length },
            { value: 'archived', label: t('filter.archived'), count: listTemplates(true).length },
          ]}
          onChange={(value) => setParameters({ status: value })}
        />
        <SearchInput
          label={t('search')}
          value={search}
          onChange={(text) => setParameters({ search: text })}
        />
      </Group>
      <QueryBoundary query={templatesQuery}>
        {(templates) => (
          <DataTable
            label={t('title')}
            rows={listTemplates(isArchived)}
            columns={columns}
            sort={sort}
            onSortChange={setSort}
            onRowClick={(template) => void navigate(`/templates/${template.template_id}`)}
            emptyState={
              templates.length === 0 ? (
                <EmptyState icon={mdiFormatListChecks} message={t('empty')} action={createButton} />
              ) : (
                <EmptyState icon={mdiMagnify} tone="muted" message={t('noMatch')} />
              )
            }
          />
        )}
      </QueryBoundary>
    </Page>
  );
}
