import { type ReactNode, StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { AppProviders } from './AppProviders';
import type { AppDependencies } from './hooks/useDependencies';

/** Renders the panel into `#root`. `overlay` is drawn over it, inside the same providers. */
export function renderPanel(dependencies: AppDependencies, overlay?: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with id "root"');
  createRoot(container).render(
    <StrictMode>
      <AppProviders dependencies={dependencies}>
        <App />
        {overlay}
      </AppProviders>
    </StrictMode>,
  );
}
