import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from './components/base/Snackbar';
import { DataProvider } from './components/DataProvider';
import { fontAssets } from './constants/fonts';
import { paperTheme } from './constants/theme';
import { DependenciesContext } from './hooks/useDependencies';
import { i18n } from './locales/i18n';
import { AuthGate } from './navigation/AuthGate';
import type { AppDependencies } from './types/dependencies';

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <DataProvider dependencies={dependencies}>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme}>
              <SnackbarProvider>
                <StatusBar style="dark" />
                <AuthGate />
              </SnackbarProvider>
            </PaperProvider>
          </SafeAreaProvider>
        </DataProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}
