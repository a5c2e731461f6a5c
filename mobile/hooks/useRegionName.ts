import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { useTranslation } from 'react-i18next';

import { useSession } from './useSession';

/** Returns the display name of the region that the signed-in user can see. */
export function useRegionName(): string {
  const { t } = useTranslation('domain');
  const { region } = useSession().user;
  return region === UNASSIGNED_REGION ? t('region.unassigned') : (region ?? t('region.all'));
}
