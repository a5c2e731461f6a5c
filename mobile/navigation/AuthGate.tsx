import { useAuth } from '../hooks/useAuth';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { AppNavigator } from './AppNavigator';

export function AuthGate() {
  const { status } = useAuth();
  if (status === 'loading') return null;
  return status === 'signedIn' ? <AppNavigator /> : <SignInScreen />;
}
