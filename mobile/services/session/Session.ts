import { fetchRecord, getReference } from '@shelfroute/client/queries';
import type { Locale } from '@shelfroute/core/records/fields';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { setSetting } from '../../database/settings';
import type { Unsubscribe } from '../../types/dataDependencies';
import { type Account, getAccount } from '../account';
import { Receiver } from '../receiving/Receiver';
import { DeviceStatusReporter } from '../sending/DeviceStatusReporter';
import { Sender } from '../sending/Sender';
import type { UserContext } from '../userContext';
import { deleteExpiredData } from './cleanUp';

/** For work that nobody awaits and that the next trigger repeats. */
function ignoreError(): void {}

/** The sending and receiving of one signed-in user. */
export class Session {
  private readonly sender;
  private readonly receiver;
  private readonly statusReporter;
  private subscriptions: Unsubscribe[] = [];
  /** Null until the first report. */
  private isOnline: boolean | null = null;
  private isStopped = false;

  constructor(
    readonly context: UserContext,
    /** The account when the session opened. The database has the current one. */
    readonly initialAccount: Account,
  ) {
    this.sender = new Sender(context);
    this.receiver = new Receiver(context);
    this.statusReporter = new DeviceStatusReporter(context);
  }

  /** Starts the listeners and automatic sending. A background run does without them. */
  start(): void {
    const { backgroundScheduler, database, deviceEvents, notifier } = this.context;
    if (this.subscriptions.length > 0) return;
    this.subscriptions = [
      database.subscribe((topics) => {
        if (topics.includes('account')) this.updateReceiver().catch(ignoreError);
      }),
      deviceEvents.onConnectivityChange((isOnline) => this.handleConnectivity(isOnline)),
      deviceEvents.onForeground(() => this.retryNow()),
    ];
    this.updateReceiver().catch(ignoreError);
    deleteExpiredData(this.context).catch(ignoreError);
    if (this.initialAccount.user.role !== 'worker') return this.statusReporter.stop();
    backgroundScheduler.register().catch(ignoreError);
    notifier.requestPermission().catch(ignoreError);
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.sender.stop();
    this.receiver.stop();
    this.statusReporter.stop();
  }

  /** Sends every unsent item and restarts failed feeds, whatever their backoff. */
  retryNow(): void {
    this.receiver.retryNow();
    this.sender.sendNow().catch(ignoreError);
  }

  /** Like `retryNow`, and rejects with an AppError unless the server answers. */
  async refresh(): Promise<void> {
    const { database, firebase, userId } = this.context;
    this.retryNow();
    if (this.isOnline) await this.reconnectListeners();
    // Tasks arrive through their listener, on the connection that this read confirms.
    await fetchRecord(getReference(firebase.firestore, 'users', userId));
    await database.write(['cursors'], (sql) => setSetting(sql, 'last_sync_at', Date.now()));
  }

  /** Resolves once every unsent item has had an attempt and the server knows the result. */
  async sendQueue(): Promise<void> {
    await this.sender.sendNow();
    await this.statusReporter.report();
  }

  setLocale(locale: Locale): Promise<void> {
    const { database } = this.context;
    return database.write(['account'], (sql) => setSetting(sql, 'pending_locale', locale));
  }

  private async updateReceiver(): Promise<void> {
    const account = await this.context.database.read(getAccount);
    if (!this.isStopped) this.receiver.update(account);
  }

  private handleConnectivity(isOnline: boolean): void {
    const wasOnline = this.isOnline;
    this.isOnline = isOnline;
    if (isOnline === wasOnline) return;
    if (!isOnline) return this.sender.pause();
    if (wasOnline === false) this.reconnectListeners().catch(ignoreError);
    this.retryNow();
  }

  /** On a phone the SDK does not observe the network, and would wait out up to 60 s of backoff. */
  private async reconnectListeners(): Promise<void> {
    const { firestore } = this.context.firebase;
    await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
  }
}
