import { Button, Group, Paper } from '@mantine/core';
import { mdiAccountMultipleOutline } from '@mdi/js';
import { isActiveWorker } from '@shelfroute/core/assignment';
import { addDays, getWeekStart } from '@shelfroute/core/days';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { EmptyState } from '../../../components/EmptyState';
import { NoMatchState } from '../../../components/NoMatchState';
import { Pager } from '../../../components/Pager';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { TeamFilters } from '../../../components/TeamFilters';
import { useUsers } from '../../../directories/useUsers';
import { useUrlParameters } from '../../../hooks/useUrlParameters';
import { useTaskFilters } from '../useTaskFilters';
import classes from './WeekBoard.module.css';
import { WeekGrid } from './WeekGrid';
import { WeekSwitcher } from './WeekSwitcher';

/** Bounds the tasks that one page reads, and fits a Firestore `in` filter. */
const WORKERS_PER_PAGE = 15;

export function WeekBoard() {
  const { t } = useTranslation('tasks');
  const [{ page }, setParameters] = useUrlParameters();
  const { range, region, workerId } = useTaskFilters();
  const monday = getWeekStart(range.from);
  const week = { from: monday, to: addDays(monday, 6) };

  const usersQuery = useUsers();
  const workers = (usersQuery.data ?? []).filter((user) =>
    workerId ? user.id === workerId : isActiveWorker(user) && (!region || user.region === region),
  );
  const pageIndex =
    Number(page) > 0 && Number(page) * WORKERS_PER_PAGE < workers.length ? Number(page) : 0;
  const offset = pageIndex * WORKERS_PER_PAGE;
  const pageWorkers = workers.slice(offset, offset + WORKERS_PER_PAGE);
  const showPage = (index: number) => () => setParameters({ page: String(index) });

  function renderBoard() {
    if (pageWorkers.length > 0) return <WeekGrid week={week} workers={pageWorkers} />;
    if (region || workerId)
      return <NoMatchState message={t('board.noMatch')} filterNames={['region', 'worker']} />;
    return (
      <EmptyState
        icon={mdiAccountMultipleOutline}
        message={t('board.noWorkers')}
        action={
          <Button component={Link} to="/users" variant="default">
            {t('board.openUsers')}
          </Button>
        }
      />
    );
  }

  return (
    <>
      <Group gap="sm">
        <WeekSwitcher week={week} onChange={({ from, to }) => setParameters({ from, to })} />
        <TeamFilters region={region} workerId={workerId} />
      </Group>
      <Paper withBorder className={classes.frame}>
        <QueryBoundary query={usersQuery}>{renderBoard}</QueryBoundary>
      </Paper>
      {workers.length > WORKERS_PER_PAGE && (
        <Pager
          totalCount={workers.length}
          paging={{
            offset,
            rowCount: pageWorkers.length,
            showPreviousPage: pageIndex > 0 ? showPage(pageIndex - 1) : undefined,
            showNextPage:
              offset + WORKERS_PER_PAGE < workers.length ? showPage(pageIndex + 1) : undefined,
          }}
        />
      )}
    </>
  );
}
