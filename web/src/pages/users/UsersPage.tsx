import { Button, Group } from '@mantine/core';
import { mdiAccountPlusOutline, mdiMagnify } from '@mdi/js';
import { isActiveWorker } from '@shelfroute/core/assignment';
import type { User } from '@shelfroute/core/records/user';
import { useTranslation } from 'react-i18next';

import { DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RegionFilter } from '../../components/RegionFilter';
import { SearchInput } from '../../components/SearchInput';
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
    <Button
      leftSection={<Icon path={mdiAccountPlusOutline} size={18} />}
      onClick={() => setParameters({ create: '1' })}
    >
      {t('invite.title')}
    </Button>
  );

  return (
    <Page title={t('title')} actions={inviteButton} isFullHeight>
      <Group justify="space-between" gap="sm">
        <FilterChips
          label={t('filter.label')}
          value={category}
          options={USER_CATEGORIES.map((value) => ({
            value,
            label: t(`filter.${value}`),
            count: matches.filter(CATEGORY_PREDICATES[value]).length,
          }))}
          onChange={(value) => setParameters({ status: value })}
        />
        <Group gap="sm">
          <SearchInput
            label={t('search')}
            value={search}
            onChange={(text) => setParameters({ search: text })}
          />
          <RegionFilter value={region} onChange={(value) => setParameters({ region: value })} />
        </Group>
      </Group>
      <QueryBoundary query={usersQuery}>
        {() => (
          <DataTable
            label={t('title')}
            rows={matches.filter(CATEGORY_PREDICATES[category])}
            columns={columns}
            sort={sort}
            onSortChange={setSort}
            onRowClick={isAdmin ? ({ id }) => setParameters({ user: id }) : undefined}
            emptyState={<EmptyState icon={mdiMagnify} tone="muted" message={t('noMatch')} />}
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
