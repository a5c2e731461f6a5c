import { getErrorCode } from '@shelfroute/core/errors';
import type { User as AuthUser } from 'firebase/auth';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { clearDirectoryCache } from '../directories/directoryCache';
import { useDependencies } from '../hooks/useDependencies';
import { SessionContext } from '../hooks/useSession';
import { getErrorMessage } from '../locales/getErrorMessage';
import { AccessNotice } from './AccessNotice';
import { Panel } from './Panel';
import { ShellSkeleton } from './ShellSkeleton';
import { useSessionState } from './useSessionState';

/** Shows the panel while `authUser` is an active manager or admin, and otherwise says why not. */
export function SessionGate({ authUser }: { authUser: AuthUser }) {
  const { t, i18n } = useTranslation();
  const { auth } = useDependencies();
  const { user, session, error, retry } = useSessionState(authUser);

  const locale = user?.locale;
  useEffect(() => {
    if (locale) void i18n.changeLanguage(locale);
  }, [locale, i18n]);

  const isWorker = user?.role === 'worker';
  const isRevoked = user === null || user?.active === false || getErrorCode(error) === 'forbidden';
  // The records cached in this browser are removed as soon as the user may no longer read them.
  useEffect(() => {
    if (isWorker || isRevoked) void clearDirectoryCache();
    return auth.onAuthStateChanged((currentUser) => {
      if (!currentUser) void clearDirectoryCache();
    });
  }, [auth, isWorker, isRevoked]);

  if (isWorker && !isRevoked)
    return <AccessNotice title={t('access.workerTitle')} message={t('access.workerMessage')} />;
  if (isRevoked)
    return (
      <AccessNotice
        title={t('access.revokedTitle')}
        message={t('access.revokedMessage')}
        onRetry={retry}
      />
    );
  if (error)
    return (
      <AccessNotice
        title={t('access.errorTitle')}
        message={getErrorMessage(error)}
        onRetry={retry}
      />
    );
  if (!session) return <ShellSkeleton />;

  return (
    <SessionContext value={session}>
      {/* The key discards every listener and cached record when the user's access changes. */}
      <Panel key={`${session.user.role} ${session.user.region}`} />
    </SessionContext>
  );
}
