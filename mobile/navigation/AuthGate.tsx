import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthState, useSessionLocale } from '../hooks/useSession';
import { AccountErrorScreen, AccountLoadingScreen } from '../screens/SignIn/AccountScreens';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { AppLockGate } from './AppLockGate';
import { StackNavigator } from './StackNavigator';

/** Chooses the screens for the auth status, and applies the signed-in user's language. */
export function AuthGate() {
  const { i18n } = useTranslation();
  const { status } = useAuthState();
  const locale = useSessionLocale();

  useEffect(() => {
    if (locale && locale !== i18n.language) void i18n.changeLanguage(locale);
  }, [i18n, locale]);

  switch (status) {
    case 'loading':
      return <AccountLoadingScreen />;
    case 'failed':
      return <AccountErrorScreen />;
    case 'signedOut':
      return <SignInScreen />;
    case 'signedIn':
      return (
        <AppLockGate>
          <StackNavigator />
        </AppLockGate>
      );
  }
}
