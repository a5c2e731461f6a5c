import { Anchor, Paper, SimpleGrid, Skeleton } from '@mantine/core';
import { mdiImageMultipleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { MediaGrid, type MediaGridItem } from '../../../components/media/MediaGrid';
import { Pager } from '../../../components/Pager';
import { TwoLineText } from '../../../components/TwoLineText';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePageParameter } from '../../../hooks/usePageParameter';
import type { ScopeFilterValues } from '../../../hooks/useScopeFilters';
import { useSession } from '../../../hooks/useSession';
import { EmptyReport } from '../EmptyReport';
import { ReportBoundary } from '../ReportBoundary';
import { queryFinishedTasks } from '../reportQueries';
import classes from '../Reports.module.css';
import { getVisitLink } from '../reportVisit';
import { useReportQuery } from '../useReportQuery';
import { fetchPhotoPage, type Photo, type PhotoPage } from './fetchPhotoPage';

const skeleton = (
  <SimpleGrid cols={4} p="md">
    {Array.from({ length: 8 }, (_, index) => (
      <Skeleton key={index} h={160} radius="md" />
    ))}
  </SimpleGrid>
);

export function PhotosReport({ filters }: { filters: ScopeFilterValues }) {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  const session = useSession();
  const { cursor, showPage, showPreviousPage } = usePageParameter();
  const query = useReportQuery(['photos', filters, cursor], ({ signal }) =>
    fetchPhotoPage(session, queryFinishedTasks(session, filters), cursor, signal),
  );

  function toGridItem({ id, visit }: Photo): MediaGridItem {
    const details = `${visit.workerName} · ${formatDateTime(visit.startedAt)}`;
    const footer = (
      <Anchor component={Link} to={getVisitLink(visit)} display="block">
        <TwoLineText primary={visit.outletName} secondary={details} />
      </Anchor>
    );
    return { id, kind: 'photo', caption: `${visit.outletName} · ${details}`, footer };
  }

  function renderPage({ photos, nextCursor }: PhotoPage) {
    const paging = {
      offset: cursor?.offset ?? 0,
      rowCount: photos.length,
      showPreviousPage,
      showNextPage: nextCursor ? () => showPage(nextCursor) : undefined,
    };
    return (
      <>
        {photos.length === 0 ? (
          <EmptyReport
            icon={mdiImageMultipleOutline}
            message={t(cursor || nextCursor ? 'photos.emptyPage' : 'photos.empty')}
          />
        ) : (
          <Paper key={cursor?.id} withBorder p="md" className={classes.scrollArea}>
            <MediaGrid items={photos.map(toGridItem)} minTileWidth={200} />
          </Paper>
        )}
        <Pager paging={paging} />
      </>
    );
  }

  return (
    <ReportBoundary query={query} skeleton={skeleton}>
      {renderPage}
    </ReportBoundary>
  );
}
