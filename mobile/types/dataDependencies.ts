import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import type { FileStore, MediaStore } from './files';
import type { PositionSource } from './position';
import type { SqlDriver } from './sql';

export type Unsubscribe = () => void;

export interface FirebaseClients {
  auth: Auth;
  /** For listeners only: its write queue could replay an old write over a newer one. */
  firestore: Firestore;
  liteFirestore: LiteFirestore;
  functions: Functions;
}

export interface DeviceEvents {
  /** Calls `listener` with the present state, and again on each change. */
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Calls `listener` each time that the app returns to the foreground. */
  onForeground(listener: () => void): Unsubscribe;
  /** Calls `listener` each time that the app leaves the screen, before the system suspends it. */
  onBackground(listener: () => void): Unsubscribe;
}

/** Asks the operating system to run the background sync periodically. */
export interface BackgroundScheduler {
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export interface Notifier {
  requestPermission(): Promise<void>;
  /** Shows a local notification, replacing an earlier one with the same title. */
  show(content: { title: string; body: string }): Promise<void>;
}

/** The adapters that the services under `services/` run on. */
export interface DataDependencies {
  sqlDriver: SqlDriver;
  fileStore: FileStore;
  mediaStore: MediaStore;
  firebase: FirebaseClients;
  deviceEvents: DeviceEvents;
  backgroundScheduler: BackgroundScheduler;
  notifier: Notifier;
  location: PositionSource;
}
