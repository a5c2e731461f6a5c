import type { ReactNode } from 'react';

import { App } from './App';
import { QueryProvider } from './components/QueryProvider';
import { type AppDependencies, DependenciesContext } from './hooks/useDependencies';
import { renderRoot } from './renderRoot';

/** Renders the panel. `overlay` is drawn over it, inside the same providers. */
export function renderPanel(dependencies: AppDependencies, overlay?: ReactNode): void {
  renderRoot(
    <DependenciesContext value={dependencies}>
      <QueryProvider>
        <App />
        {overlay}
      </QueryProvider>
    </DependenciesContext>,
  );
}
