import { Group } from '@mantine/core';
import { mdiAccountPlusOutline } from '@mdi/js';
import { isActiveWorker } from '@shelfroute/core/assignment';
import type { User } from '@shelfroute/core/records/user';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '../../components/CategoryChips';
import { CreateButton } from '../../components/CreateButton';
import { DataTable } from '../../components/DataTable';
import { NoMatchState } from '../../components/NoMatchState';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RegionFilter } from '../../components/RegionFilter';
import { SearchFilter } from '../../components/SearchFilter';
import { searchUsers } from '../../directories/searchRecords';
import { useUsers } from '../../directories/useUsers';
import { getRegionFilter } from '../../hooks/regionFilter';
import { useSession } from '../../hooks/useSession';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { useUrlSort } from '../../hooks/useUrlSort';
import { UserForm } from './UserForm';
import { useUserColumns } from './useUserColumns';

const USER_CATEGORIES = ['active', 'workers', 'managers', 'deactivated'] as const;

const CATEGORY_PREDICATES: Record<(typeof USER_CATEGORIES)[number], (user: User) => boolean> = {
  active: (user) => user.active,
  workers: isActiveWorker,
  managers: (user) => user.active && user.role !== 'worker',
  deactivated: (user) => !user.active,
};

export function UsersPage() {
  const { t } = useTranslation('users');
  const session = useSession();
  const isAdmin = session.user.role === 'admin';
  const usersQuery = useUsers();
  const [{ search = '', status, region: regionParameter, user: userId, create }, setParameters] =
    useUrlParameters();
  const region = getRegionFilter(session.user, regionParameter);
  const [sort, setSort] = useUrlSort({ key: 'name', direction: 'asc' });
  const columns = useUserColumns();
  const category = USER_CATEGORIES.find((name) => name === status) ?? 'active';
  const matches = searchUsers(usersQuery.data ?? [], search).filter(
    (user) => !region || user.region === region,
  );
  const openUser = usersQuery.data?.find(({ id }) => id === userId);

  const inviteButton = isAdmin && (
    <CreateButton label={t('invite.title')} icon={mdiAccountPlusOutline} />
  );

  return (
    <Page title={t('title')} actions={inviteButton} isFullHeight>
      <Group justify="space-between" gap="sm">
        <CategoryChips
          label={t('filter.label')}
          categories={USER_CATEGORIES}
          value={category}
          getLabel={(value) => t(`filter.${value}`)}
          getCount={(value) => matches.filter(CATEGORY_PREDICATES[value]).length}
        />
        <Group gap="sm">
          <SearchFilter label={t('search')} />
          <RegionFilter value={region} onChange={(value) => setParameters({ region: value })} />
        </Group>
      </Group>
      <QueryBoundary query={usersQuery} isFramed>
        {() => (
          <DataTable
            label={t('title')}
            rows={matches.filter(CATEGORY_PREDICATES[category])}
            columns={columns}
            sort={sort}
            onSortChange={setSort}
            onRowClick={isAdmin ? ({ id }) => setParameters({ user: id }) : undefined}
            emptyState={
              <NoMatchState message={t('noMatch')} filterNames={['search', 'region', 'status']} />
            }
          />
        )}
      </QueryBoundary>
      {isAdmin && (openUser || create) && (
        <UserForm
          key={openUser?.id}
          user={openUser}
          onClose={() => setParameters({ user: null, create: null })}
        />
      )}
    </Page>
  );
}
