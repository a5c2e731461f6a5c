import { mdiStorefrontOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';

import { CreateButton } from '../../components/CreateButton';
import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { NoMatchState } from '../../components/NoMatchState';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import { ImportButton } from '../../imports/ImportButton';
import { OutletDialogs } from './OutletDialogs';
import { OutletFilters } from './OutletFilters';
import { OutletsMap } from './OutletsMap';
import { UnassignedNotice } from './UnassignedNotice';
import { useOutletColumns } from './useOutletColumns';
import { useOutletList } from './useOutletList';

export function OutletsPage() {
  const { t } = useTranslation('outlets');
  const [{ view }, setParameters] = useUrlParameters();
  const [sort, setSort] = useUrlSort({ key: 'name', direction: 'asc' });
  const list = useOutletList();
  const { outletsQuery, category, rows, duplicatesById, isFiltered, filterKey } = list;
  const columns = useOutletColumns(category, duplicatesById);
  const openOutlet = (outletId: string) => setParameters({ outlet: outletId });

  const createButton = <CreateButton label={t('create')} />;
  const actions = (
    <>
      <ImportButton kind="outlets" />
      {createButton}
    </>
  );
  const emptyState = isFiltered ? (
    <NoMatchState message={t('noMatch')} filterNames={['search', 'region', 'type']} />
  ) : (
    <EmptyState
      icon={mdiStorefrontOutline}
      message={t(`empty.${category}`)}
      action={category === 'approved' && createButton}
    />
  );

  return (
    <Page title={t('title')} actions={actions} isFullHeight>
      <OutletFilters category={category} counts={list.counts} />
      <QueryBoundary query={outletsQuery} isFramed>
        {(outlets) => (
          <>
            {category === 'approved' && <UnassignedNotice outlets={outlets} matches={rows} />}
            {view === 'map' && rows.length > 0 ? (
              <OutletsMap outlets={rows} onSelect={openOutlet} />
            ) : (
              <DataTable
                key={filterKey}
                label={t('title')}
                rows={rows}
                columns={columns}
                sort={sort}
                onSortChange={setSort}
                onRowClick={({ id }) => openOutlet(id)}
                emptyState={emptyState}
              />
            )}
            <OutletDialogs outlets={outlets} duplicatesById={duplicatesById} />
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
