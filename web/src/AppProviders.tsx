import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import '@mantine/core/styles.layer.css';
import './theme/global.css';

import { MantineProvider } from '@mantine/core';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { QueryProvider } from './components/QueryProvider';
import { type AppDependencies, DependenciesContext } from './hooks/useDependencies';
import { i18n } from './locales/i18n';
import { resolveCssVariables, theme } from './theme/theme';

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps) {
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <MantineProvider
          theme={theme}
          cssVariablesResolver={resolveCssVariables}
          forceColorScheme="light"
        >
          <QueryProvider>{children}</QueryProvider>
        </MantineProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}
