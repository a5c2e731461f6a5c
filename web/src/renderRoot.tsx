import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import '@mantine/core/styles.layer.css';
import './theme/global.css';

import { MantineProvider } from '@mantine/core';
import { type ReactNode, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';

import { i18n } from './locales/i18n';
import { resolveCssVariables, theme } from './theme/theme';

/** Renders `content` into `#root` with the panel's styles and language. */
export function renderRoot(content: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with id "root"');
  createRoot(container).render(
    <StrictMode>
      <I18nextProvider i18n={i18n}>
        <MantineProvider
          theme={theme}
          cssVariablesResolver={resolveCssVariables}
          forceColorScheme="light"
        >
          {content}
        </MantineProvider>
      </I18nextProvider>
    </StrictMode>,
  );
}
