import { getLineTotalCents } from '@shelfroute/core/money';
import type { Tone } from '@shelfroute/core/theme';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ToneLabel } from '../../../components/ToneLabel';
import { useSession } from '../../../hooks/useSession';
import type { ReportColumn } from '../reportColumn';
import { useVisitColumns } from '../useVisitColumns';
import { type ExportStatus, getExportStatus, type OrderLineRow, type OrderRow } from './orderRows';

const EXPORT_STATUS_TONES: Record<ExportStatus, Tone> = {
  awaiting_approval: 'review',
  approved: 'success',
  awaiting_export: 'primary',
  exported: 'success',
  export_failed: 'error',
};

export function useOrderColumns() {
  const { t } = useTranslation('reports');
  const { currency, integration_mode } = useSession().organisation;
  const visitColumns = useVisitColumns();

  return useMemo(() => {
    const getStatus = ({ order }: OrderRow) => getExportStatus(order, integration_mode);
    const getStatusText = (row: OrderRow) => t(`orders.status.${getStatus(row)}`);
    const number: ReportColumn<OrderRow> = {
      key: 'number',
      header: t('orders.number'),
      type: 'number',
      width: 64,
      getValue: ({ order }) => order.number,
      render: ({ order }) => order.number ?? '–',
    };
    // An order has no number until it is exported, so the id joins the two sheets.
    const id: ReportColumn<OrderRow> = {
      key: 'id',
      header: t('orders.id'),
      type: 'text',
      getValue: (row) => row.id,
      isDownloadOnly: true,
    };

    const orders: ReportColumn<OrderRow>[] = [
      ...visitColumns.all,
      {
        key: 'status',
        header: t('orders.exportStatus'),
        type: 'text',
        width: 148,
        getValue: getStatusText,
        render: (row) => (
          <ToneLabel tone={EXPORT_STATUS_TONES[getStatus(row)]}>{getStatusText(row)}</ToneLabel>
        ),
      },
      number,
      {
        key: 'lines',
        header: t('orders.lineCount'),
        type: 'number',
        width: 88,
        getValue: ({ order }) => order.lines.length,
        isDownloadOnly: true,
      },
      {
        key: 'total',
        header: t('orders.total', { currency }),
        type: 'money',
        width: 140,
        getValue: ({ order }) => order.total_cents,
      },
      id,
    ];
    const lines: ReportColumn<OrderLineRow>[] = [
      visitColumns.date,
      visitColumns.outlet,
      visitColumns.worker,
      {
        key: 'product',
        header: t('column.product'),
        type: 'text',
        getValue: ({ line }) => line.name,
      },
      {
        key: 'sku',
        header: t('column.sku'),
        type: 'text',
        width: 130,
        getValue: ({ line }) => line.sku,
      },
      {
        key: 'quantity',
        header: t('orders.quantity'),
        type: 'number',
        width: 100,
        getValue: ({ line }) => line.qty,
      },
      {
        key: 'price',
        header: t('orders.price', { currency }),
        type: 'money',
        width: 110,
        getValue: ({ line }) => line.unit_price_cents,
      },
      {
        key: 'total',
        header: t('orders.total', { currency }),
        type: 'money',
        width: 130,
        getValue: ({ line }) => getLineTotalCents(line),
      },
      id,
    ];
    return { orders, lines };
  }, [t, currency, integration_mode, visitColumns]);
}
