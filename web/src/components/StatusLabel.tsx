import { type Status, statusTones } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';

import { ToneLabel } from './ToneLabel';

export function StatusLabel({ status }: { status: Status }) {
  const { t } = useTranslation('domain');
  return <ToneLabel tone={statusTones[status]}>{t(`status.${status}`)}</ToneLabel>;
}
