import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import type { StyleSpecification } from 'maplibre-gl';
import { createContext, use } from 'react';

/** What an entry point passes to the panel. */
export interface AppDependencies {
  /** Firestore is opened from this after sign-in, which keeps its SDK out of the first download. */
  firebaseApp: FirebaseApp;
  auth: Auth;
  functions: Functions;
  /** A MapLibre style or its URL. Null gives maps a plain background. */
  mapStyle: StyleSpecification | string | null;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside renderPanel');
  return dependencies;
}
