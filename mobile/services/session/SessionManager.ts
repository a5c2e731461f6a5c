import { getErrorCode } from '@shelfroute/core/errors';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import pLimit from 'p-limit';

import { sessionFailed, sessionLoading, sessionOpened, signedOut } from '../../store/authSlice';
import { connectivityChanged } from '../../store/connectivitySlice';
import { createAppStore } from '../../store/store';
import type { DataDependencies, Unsubscribe } from '../../types/dataDependencies';
import { getLastUserId, registerUser } from './deviceRecord';
import { Session } from './Session';
import {
  deleteUserData,
  getUnsentWork,
  isWorkSent,
  loadAccount,
  openUserDatabase,
} from './userData';

/** Keeps one `Session` open for the user whom Firebase Authentication has signed in. */
export class SessionManager {
  readonly store = createAppStore();
  session: Session | null = null;

  private readonly runInOrder = pLimit(1);
  private subscriptions: Unsubscribe[] = [];

  constructor(readonly dependencies: DataDependencies) {}

  /** Starts following the authentication state. Later calls do nothing. */
  start(): void {
    const { deviceEvents, firebase, sqlDriver } = this.dependencies;
    if (this.subscriptions.length > 0) return;
    // Firebase reports a stored user only after a request, which can stall for a minute.
    void this.runInOrder(async () => {
      const lastUserId = await getLastUserId(sqlDriver).catch(() => null);
      if (lastUserId) await this.activate(lastUserId);
    });
    this.subscriptions = [
      onAuthStateChanged(firebase.auth, () => void this.reload()),
      deviceEvents.onConnectivityChange((isOnline) => {
        this.store.dispatch(connectivityChanged(isOnline));
      }),
    ];
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
    await this.runInOrder(() => this.closeSession());
  }

  /** Opens the session of the current Firebase user, for example after that failed. */
  reload(): Promise<void> {
    const { auth } = this.dependencies.firebase;
    return this.runInOrder(() => this.activate(auth.currentUser?.uid ?? null));
  }

  /** Unsent work stays on the phone for its owner. With none, the user's data is deleted. */
  signOut(): Promise<void> {
    return this.runInOrder(async () => {
      const { auth } = this.dependencies.firebase;
      const context = this.session?.context;
      const unsentWork = await context?.database.read(getUnsentWork);
      // Closed first, so that no item is sent without a token and taken for refused.
      await this.closeSession();
      await signOut(auth).finally(() => this.activate(auth.currentUser?.uid ?? null));
      if (context && unsentWork && isWorkSent(unsentWork))
        await deleteUserData(this.dependencies, context.userId);
      await this.dependencies.backgroundScheduler.unregister();
    });
  }

  /** Sends the signed-in user's queue once, whether or not the app's interface is running. */
  async sendInBackground(): Promise<void> {
    await this.dependencies.firebase.auth.authStateReady();
    await this.reload();
    await this.session?.sendQueue();
  }

  private async activate(userId: string | null): Promise<void> {
    try {
      if (this.session?.context.userId !== userId) await this.replaceSession(userId);
      if (this.subscriptions.length > 0) this.session?.start();
    } catch (error) {
      this.store.dispatch(userId ? sessionFailed(getErrorCode(error)) : signedOut());
    }
  }

  private async replaceSession(userId: string | null): Promise<void> {
    const { dependencies } = this;
    const { dispatch } = this.store;
    if (userId) dispatch(sessionLoading());
    await this.closeSession();
    const deviceId = await registerUser(dependencies.sqlDriver, userId);
    if (!userId) return void dispatch(signedOut());

    const database = await openUserDatabase(dependencies, userId);
    try {
      const account = await loadAccount(dependencies, database, userId);
      const orgId = account.user.org_id;
      const context = { ...dependencies, database, dispatch, userId, orgId, deviceId };
      this.session = new Session(context, account);
      dispatch(sessionOpened(userId));
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  private async closeSession(): Promise<void> {
    const { session } = this;
    if (!session) return;
    this.store.dispatch(sessionLoading());
    this.session = null;
    session.stop();
    await session.context.database.close();
  }
}

const managersByDependencies = new WeakMap<DataDependencies, SessionManager>();

/** The interface and the background task share one manager, so that one sender owns the queue. */
export function getSessionManager(dependencies: DataDependencies): SessionManager {
  const manager = managersByDependencies.get(dependencies) ?? new SessionManager(dependencies);
  managersByDependencies.set(dependencies, manager);
  return manager;
}
