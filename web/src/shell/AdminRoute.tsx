import { mdiLockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';

import { useSession } from '../hooks/useSession';
import { UnavailablePage } from './UnavailablePage';

export function AdminRoute() {
  const { t } = useTranslation();
  if (useSession().user.role === 'admin') return <Outlet />;
  return (
    <UnavailablePage
      title={t('access.adminTitle')}
      icon={mdiLockOutline}
      message={t('access.adminOnly')}
    />
  );
}
