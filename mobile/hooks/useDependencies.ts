import { createContext, use } from 'react';

import type { AppDependencies } from '../types/dependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
