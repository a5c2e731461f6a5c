import { Paper, type PaperProps } from '@mantine/core';
import { lazy, Suspense } from 'react';

import { ErrorBoundary } from '../ErrorBoundary';
import classes from './Map.module.css';
import type { MapCanvasProps } from './MapCanvas';
import { MapUnavailable } from './MapUnavailable';

const MapCanvas = lazy(async () => ({ default: (await import('./MapCanvas')).MapCanvas }));

/** A framed map that fills its parent. A browser without WebGL gets a message instead. */
export function BaseMap({ label, points, children, ...paperProps }: MapCanvasProps & PaperProps) {
  return (
    <Paper withBorder className={classes.frame} {...paperProps}>
      <ErrorBoundary fallback={<MapUnavailable />}>
        <Suspense>
          <MapCanvas label={label} points={points}>
            {children}
          </MapCanvas>
        </Suspense>
      </ErrorBoundary>
    </Paper>
  );
}
