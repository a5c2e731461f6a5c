import { useSyncExternalStore } from 'react';

import { TOWN_CENTRE } from '../../demoTown';
import type { PreviewPosition, PreviewState } from './types';

const STORAGE_KEY = 'previewState';

export const DEFAULT_POSITION: PreviewPosition = { ...TOWN_CENTRE, accuracyM: 8, isMocked: false };

const DEFAULT_STATE: PreviewState = {
  position: DEFAULT_POSITION,
  permissions: { location: 'granted', camera: 'granted', microphone: 'granted' },
  isOffline: false,
  mediaStore: 'real',
  database: 'normal',
  isCameraAvailable: true,
  biometrics: 'accept',
  hasMap: true,
  isMenuVisible: !navigator.webdriver,
};

const storedState = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PreviewState>;
let state: PreviewState = { ...DEFAULT_STATE, ...storedState };
const stateListeners = new Set<() => void>();
const barcodeListeners = new Set<(barcode: string) => void>();

export function getPreviewState(): PreviewState {
  return state;
}

export function updatePreviewState(changes: Partial<PreviewState>): void {
  state = { ...state, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  stateListeners.forEach((listener) => listener());
  // On a phone, permissions change in the system settings and the app then returns to the foreground.
  if (changes.permissions) document.dispatchEvent(new Event('visibilitychange'));
}

export function subscribeToPreviewState(listener: () => void): () => void {
  stateListeners.add(listener);
  return () => stateListeners.delete(listener);
}

export function usePreviewState(): PreviewState {
  return useSyncExternalStore(subscribeToPreviewState, getPreviewState);
}

/** Shows `barcode` to the camera for one frame. */
export function emitBarcode(barcode: string): void {
  barcodeListeners.forEach((listener) => listener(barcode));
}

export function subscribeToBarcodes(listener: (barcode: string) => void): () => void {
  barcodeListeners.add(listener);
  return () => barcodeListeners.delete(listener);
}
