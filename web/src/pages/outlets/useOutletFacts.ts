import type { Outlet } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../components/joinDetails';
import { useUsers } from '../../directories/useUsers';
import { useFormatters } from '../../hooks/useFormatters';

interface OutletFact {
  label: string;
  /** Null or empty when the outlet has no such value. */
  getText: (outlet: Outlet) => string | null;
}

const TEXT_FIELDS = [
  'contact_name',
  'external_code',
  'legal_name',
  'tax_number',
  'tax_registration_code',
  'notes',
  'review_comment',
] as const;

/** Returns the rows of an outlet's details, which the merge comparison also shows. */
export function useOutletFacts(): OutletFact[] {
  const { t } = useTranslation(['outlets', 'domain', 'common']);
  const { formatDate, formatRegion } = useFormatters();
  const users = useUsers().data;

  return [
    { label: t('field.address'), getText: (outlet) => outlet.address },
    { label: t('field.type'), getText: (outlet) => t(`domain:outletType.${outlet.type}`) },
    { label: t('common:filter.region'), getText: (outlet) => formatRegion(outlet.region) },
    {
      label: t('field.position'),
      getText: ({ lat, lon }) =>
        lat === null || lon === null ? t('noPosition') : `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    },
    ...TEXT_FIELDS.map((field) => ({
      label: t(`field.${field}`),
      getText: (outlet: Outlet) => outlet[field],
    })),
    {
      label: t('field.last_visit_at'),
      getText: ({ last_visit_at }) =>
        last_visit_at === null ? t('neverVisited') : formatDate(last_visit_at, 'withYear'),
    },
    {
      label: t('field.created_at'),
      getText: ({ created_at, created_by }) =>
        joinDetails(
          formatDate(created_at, 'withYear'),
          users?.find(({ id }) => id === created_by)?.full_name,
        ),
    },
  ];
}
