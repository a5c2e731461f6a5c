import { Burger, Button, Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ModalsProvider } from '@mantine/modals';
import { useTranslation } from 'react-i18next';
import { Outlet, useNavigation } from 'react-router';

import { Logo } from '../components/Logo';
import { OfflineStrip } from './OfflineStrip';
import { PageSkeleton } from './PageSkeleton';
import classes from './Shell.module.css';
import { Sidebar } from './Sidebar';

const CONFIRMATION_Z_INDEX = 250;

export function Shell() {
  const { t } = useTranslation();
  const [isMenuOpen, menu] = useDisclosure();
  const isLoadingPage = useNavigation().state === 'loading';

  return (
    <ModalsProvider modalProps={{ zIndex: CONFIRMATION_Z_INDEX, centered: true }}>
      <div className={classes.root}>
        <Button component="a" href="#main" className={classes.skipLink}>
          {t('navigation.skip')}
        </Button>
        <aside className={classes.sidebar}>
          <Sidebar />
        </aside>
        <Drawer.Root opened={isMenuOpen} onClose={menu.close} position="left" size="auto">
          <Drawer.Overlay />
          <Drawer.Content aria-label={t('navigation.label')}>
            <div className={classes.drawer}>
              <Sidebar onNavigate={menu.close} />
            </div>
          </Drawer.Content>
        </Drawer.Root>
        <div className={classes.content}>
          <header className={classes.topBar}>
            <Burger
              size="sm"
              color="white"
              aria-label={t('navigation.toggle')}
              onClick={menu.open}
            />
            <Logo />
          </header>
          <OfflineStrip />
          <main id="main" tabIndex={-1} className={classes.main}>
            {isLoadingPage ? <PageSkeleton /> : <Outlet />}
          </main>
        </div>
      </div>
    </ModalsProvider>
  );
}
