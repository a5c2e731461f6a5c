import { Group, Text } from '@mantine/core';
import type { Outlet } from '@shelfroute/core/records/outlet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Column } from '../../components/DataTable';
import { ToneLabel } from '../../components/ToneLabel';
import { TwoLineText } from '../../components/TwoLineText';
import { useFormatters } from '../../hooks/useFormatters';
import type { PossibleDuplicate } from '../../directories/duplicateIndex';
import type { OutletCategory } from './outletCategories';

export function useOutletColumns(
  category: OutletCategory,
  duplicatesById: Map<string, PossibleDuplicate[]>,
): Column<Outlet>[] {
  const { t } = useTranslation(['outlets', 'domain', 'common']);
  const { formatDate, formatRegion } = useFormatters();
  const dateField = category === 'pending' ? 'created_at' : 'last_visit_at';

  return useMemo(
    () => [
      {
        key: 'name',
        header: t('field.name'),
        render: (outlet) => (
          <Group gap="sm" wrap="nowrap">
            <TwoLineText primary={outlet.name} secondary={outlet.address} />
            {duplicatesById.has(outlet.id) && (
              <ToneLabel tone="warning">{t('possibleDuplicate')}</ToneLabel>
            )}
            {outlet.lat === null && <ToneLabel tone="muted">{t('noPosition')}</ToneLabel>}
          </Group>
        ),
        getSortValue: (outlet) => outlet.name,
      },
      {
        key: 'type',
        header: t('field.type'),
        width: '15%',
        render: (outlet) => t(`domain:outletType.${outlet.type}`),
        getSortValue: (outlet) => outlet.type,
      },
      {
        key: 'region',
        header: t('common:filter.region'),
        width: '14%',
        render: (outlet) => formatRegion(outlet.region),
        getSortValue: (outlet) => outlet.region,
      },
      {
        key: 'code',
        header: t('field.external_code'),
        width: '14%',
        render: (outlet) => outlet.external_code,
        getSortValue: (outlet) => outlet.external_code,
      },
      {
        key: 'date',
        header: t(`field.${dateField}`),
        width: 156,
        align: 'right',
        render: ({ [dateField]: instant }) =>
          instant === null ? (
            <Text span inherit c="dimmed">
              {t('neverVisited')}
            </Text>
          ) : (
            formatDate(instant, 'withYear')
          ),
        getSortValue: (outlet) => outlet[dateField],
      },
    ],
    [t, formatDate, formatRegion, dateField, duplicatesById],
  );
}
