import { callFunction } from '@shelfroute/client/callFunction';
import { signInWithCode } from '@shelfroute/client/signIn';
import { requestCodeContract } from '@shelfroute/core/callables/auth';
import type { Locale } from '@shelfroute/core/records/fields';
import { useMutation } from '@tanstack/react-query';
import { useContext } from 'react';

import type { Account } from '../services/account';
import { useAppSelector } from '../store/hooks';
import { SignedInContext, useSessionManager, useSignedIn } from './sessionContexts';

export function useAuthState() {
  const manager = useSessionManager();
  const { status, errorCode } = useAppSelector((state) => state.auth);
  return { status, errorCode, retry: () => void manager.reload() };
}

export function useSignIn() {
  const { firebase } = useSessionManager().dependencies;
  const requestCode = useMutation({
    mutationFn: (request: { email: string }) =>
      callFunction(firebase.functions, requestCodeContract, request),
  });
  const verifyCode = useMutation({
    mutationFn: (request: { email: string; code: string }) => signInWithCode(firebase, request),
  });
  return { requestCode, verifyCode };
}

export function useSignOut() {
  const manager = useSessionManager();
  return useMutation({ mutationFn: () => manager.signOut() });
}

/** Requires the auth status `signedIn`. */
export function useSession(): Account {
  return useSignedIn().account;
}

/** Returns the signed-in user's language, or null when nobody is signed in. */
export function useSessionLocale(): Locale | null {
  return useContext(SignedInContext)?.account.locale ?? null;
}

/** Works offline: the choice reaches the user's document later. */
export function useSetLocale() {
  const { session } = useSignedIn();
  return useMutation({ mutationFn: (locale: Locale) => session.setLocale(locale) });
}
