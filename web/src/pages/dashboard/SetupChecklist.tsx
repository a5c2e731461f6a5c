import { Anchor, Progress, Text } from '@mantine/core';
import {
  mdiAccountPlusOutline,
  mdiBarcode,
  mdiCalendarCheckOutline,
  mdiCheck,
  mdiFormatListChecks,
  mdiStorefrontOutline,
} from '@mdi/js';
import { queryManaged, queryOrganisation } from '@shelfroute/client/queries';
import { limit, type Query, query, where } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { SectionCard } from '../../components/SectionCard';
import { SkeletonRows } from '../../components/SkeletonRows';
import { ToneLabel } from '../../components/ToneLabel';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useSession';
import { LinkRow } from './LinkRow';

const STEPS = [
  { name: 'users', path: '/users?create=1', icon: mdiAccountPlusOutline },
  { name: 'outlets', path: '/outlets', icon: mdiStorefrontOutline },
  { name: 'products', path: '/catalogue', icon: mdiBarcode },
  { name: 'templates', path: '/templates/new', icon: mdiFormatListChecks },
  { name: 'tasks', path: '/tasks?create=1', icon: mdiCalendarCheckOutline },
] as const;

/** Returns undefined while loading. A failed query counts as no records. */
function useHasRecords<Record>(recordQuery: Query<Record>): boolean | undefined {
  const { data, error } = useLiveQuery(query(recordQuery, limit(1)));
  return error ? false : data && data.length > 0;
}

/** Replaces the statistics until the first task exists. */
export function SetupChecklist() {
  const { t } = useTranslation('dashboard');
  const session = useSession();
  const isDone = {
    users: useHasRecords(queryManaged(session, 'users', where('role', '==', 'worker'))),
    outlets: useHasRecords(queryManaged(session, 'outlets')),
    products: useHasRecords(queryOrganisation(session, 'products')),
    templates: useHasRecords(queryOrganisation(session, 'templates')),
    tasks: false,
  };
  const doneCount = Object.values(isDone).filter(Boolean).length;
  const progress = t('setup.progress', { done: doneCount, total: STEPS.length });
  const isAdmin = session.user.role === 'admin';

  if (Object.values(isDone).includes(undefined))
    return (
      <SectionCard title={t('setup.title')} isFlush>
        <SkeletonRows rowCount={STEPS.length} />
      </SectionCard>
    );

  return (
    <SectionCard
      title={t('setup.title')}
      isFlush
      aside={
        <Text size="sm" c="dimmed" flex="none">
          {progress}
        </Text>
      }
    >
      <Text size="sm" c="dimmed" px="md">
        {t('setup.introduction')}
      </Text>
      {isAdmin && session.organisation.regions.length === 0 && (
        <Text size="sm" c="dimmed" px="md" mt={4}>
          {t('setup.regionsHint')}{' '}
          <Anchor component={Link} to="/settings" inherit underline="always">
            {t('setup.regionsLink')}
          </Anchor>
        </Text>
      )}
      <Progress m="md" size={6} aria-label={progress} value={(doneCount / STEPS.length) * 100} />
      {STEPS.map(({ name, path, icon }) => (
        <LinkRow
          key={name}
          to={path}
          icon={isDone[name] ? mdiCheck : icon}
          tone={isDone[name] ? 'success' : 'primary'}
          title={t(`setup.${name}.title`)}
          detail={t(name === 'users' && !isAdmin ? 'setup.users.askAdmin' : `setup.${name}.detail`)}
          aside={isDone[name] && <ToneLabel tone="success">{t('setup.done')}</ToneLabel>}
        />
      ))}
    </SectionCard>
  );
}
