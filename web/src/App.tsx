import { lazy, Suspense } from 'react';

import { ErrorBoundary } from './components/ErrorBoundary';
import { useAuthUser } from './hooks/useAuthUser';
import { SignInPage } from './pages/signIn/SignInPage';
import { CrashNotice } from './shell/CrashNotice';
import { ShellSkeleton } from './shell/ShellSkeleton';

const SessionGate = lazy(async () => ({
  default: (await import('./shell/SessionGate')).SessionGate,
}));

export function App() {
  const authUser = useAuthUser();
  if (authUser === undefined) return null;

  return (
    <ErrorBoundary fallback={<CrashNotice />}>
      <Suspense fallback={<ShellSkeleton />}>
        {authUser ? <SessionGate key={authUser.uid} authUser={authUser} /> : <SignInPage />}
      </Suspense>
    </ErrorBoundary>
  );
}
