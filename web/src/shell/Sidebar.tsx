import {
  mdiAccountMultipleOutline,
  mdiBarcode,
  mdiCalendarCheckOutline,
  mdiChartBoxOutline,
  mdiClipboardCheckOutline,
  mdiCogOutline,
  mdiFormatListChecks,
  mdiStorefrontOutline,
  mdiSwapHorizontal,
  mdiViewDashboardOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';

import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { usePendingCounts } from '../hooks/usePendingCounts';
import { useSession } from '../hooks/useSession';
import classes from './Shell.module.css';
import { UserMenu } from './UserMenu';

const MANAGER_LINKS = [
  { name: 'dashboard', path: '/', icon: mdiViewDashboardOutline },
  { name: 'tasks', path: '/tasks', icon: mdiCalendarCheckOutline },
  { name: 'visits', path: '/visits', icon: mdiClipboardCheckOutline },
  { name: 'outlets', path: '/outlets', icon: mdiStorefrontOutline },
  { name: 'catalogue', path: '/catalogue', icon: mdiBarcode },
  { name: 'templates', path: '/templates', icon: mdiFormatListChecks },
  { name: 'reports', path: '/reports', icon: mdiChartBoxOutline },
  { name: 'users', path: '/users', icon: mdiAccountMultipleOutline },
] as const;

const ADMIN_LINKS = [
  ...MANAGER_LINKS,
  { name: 'integration', path: '/integration', icon: mdiSwapHorizontal },
  { name: 'settings', path: '/settings', icon: mdiCogOutline },
] as const;

export function Sidebar({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const counts: Record<string, string | undefined> = usePendingCounts();

  return (
    <>
      <div className={classes.logo}>
        <Logo />
      </div>
      <nav aria-label={t('navigation.label')}>
        {(user.role === 'admin' ? ADMIN_LINKS : MANAGER_LINKS).map(({ name, path, icon }) => (
          <NavLink key={name} to={path} className={classes.link} onClick={onNavigate}>
            <Icon path={icon} />
            {t(`navigation.${name}`)}
            {counts[name] && <span className={classes.count}>{counts[name]}</span>}
          </NavLink>
        ))}
      </nav>
      <UserMenu />
    </>
  );
}
