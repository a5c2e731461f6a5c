import { Anchor } from '@mantine/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { TwoLineText } from '../../components/TwoLineText';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReportColumn } from './reportColumn';
import { getVisitLink, type ReportVisit } from './reportVisit';

type VisitColumn = ReportColumn<{ visit: ReportVisit }>;

/** Returns the columns that describe a row's visit, one by one and as `all`. */
export function useVisitColumns() {
  const { t } = useTranslation('reports');
  const { formatDateTime, formatRegion } = useFormatters();
  return useMemo(() => {
    const date: VisitColumn = {
      key: 'date',
      header: t('column.date'),
      type: 'instant',
      width: 132,
      getValue: ({ visit }) => visit.startedAt,
      render: ({ visit }) => (
        <Anchor component={Link} to={getVisitLink(visit)} size="sm" className="tabular">
          {formatDateTime(visit.startedAt)}
        </Anchor>
      ),
    };
    const outlet: VisitColumn = {
      key: 'outlet',
      header: t('column.outlet'),
      type: 'text',
      getValue: ({ visit }) => visit.outletName,
      render: ({ visit }) => (
        <TwoLineText primary={visit.outletName} secondary={visit.outletAddress} />
      ),
    };
    const address: VisitColumn = {
      key: 'address',
      header: t('column.address'),
      type: 'text',
      getValue: ({ visit }) => visit.outletAddress,
      isDownloadOnly: true,
    };
    const region: VisitColumn = {
      key: 'region',
      header: t('column.region'),
      type: 'text',
      width: 130,
      getValue: ({ visit }) => formatRegion(visit.region),
      isDownloadOnly: true,
    };
    const worker: VisitColumn = {
      key: 'worker',
      header: t('column.worker'),
      type: 'text',
      getValue: ({ visit }) => visit.workerName,
    };
    return { date, outlet, address, region, worker, all: [date, outlet, address, region, worker] };
  }, [t, formatDateTime, formatRegion]);
}
