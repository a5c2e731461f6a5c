import { type ErrorCode, getErrorCode } from '@shelfroute/core/errors';

import { restoreDependentItems } from '../../database/blockedItems';
import { setUploadState } from '../../database/mediaItems';
import { setSetting } from '../../database/settings';
import { getItemAtRevision, markSent, markUnsuccessful } from '../../database/syncItems';
import type { SyncItem } from '../../types/records';
import type { SqlExecutor } from '../../types/sql';
import { getRetryDelayMs } from '../backoff';
import { notifyUser } from '../notifications';
import { refreshIdToken } from '../session/idToken';
import type { UserContext } from '../userContext';
import type { Delivery } from './deliveries';

type Outcome = { state: 'sent' } | { state: 'pending' | 'failed'; errorCode: ErrorCode };

/** Errors that waiting does not resolve. */
const PERMANENT_ERROR_CODES: ErrorCode[] = ['forbidden', 'file_missing'];

/** The rules also refuse a repeated write, so a refusal can mean a lost acknowledgement. */
async function resolveRefusal(
  context: UserContext,
  delivery: Delivery,
  errorCode: ErrorCode,
): Promise<Outcome> {
  try {
    await refreshIdToken(context.firebase.auth);
    return (await delivery.isOnServer()) ? { state: 'sent' } : { state: 'failed', errorCode };
  } catch (error) {
    const readErrorCode = getErrorCode(error);
    return {
      state: readErrorCode === 'forbidden' ? 'failed' : 'pending',
      errorCode: readErrorCode,
    };
  }
}

async function attemptDelivery(
  context: UserContext,
  delivery: Delivery | null,
  signal: AbortSignal,
): Promise<Outcome> {
  if (!delivery) return { state: 'failed', errorCode: 'not_found' };
  try {
    await delivery.send(signal);
    return { state: 'sent' };
  } catch (error) {
    const errorCode = getErrorCode(error);
    return PERMANENT_ERROR_CODES.includes(errorCode) && !signal.aborted
      ? resolveRefusal(context, delivery, errorCode)
      : { state: 'pending', errorCode };
  }
}

/** Returns whether the item has just become failed. */
async function recordOutcome(sql: SqlExecutor, sentItem: SyncItem, outcome: Outcome) {
  // Finish can have queued a newer revision meanwhile, about which this outcome says nothing.
  const item = await getItemAtRevision(sql, sentItem);
  if (!item) return false;
  if (item.entity === 'media')
    await setUploadState(sql, item.id, outcome.state === 'sent' ? 'done' : 'failed');
  if (outcome.state === 'sent') {
    await markSent(sql, item.id);
    if (item.is_dismissed) await restoreDependentItems(sql, item.id);
    await setSetting(sql, 'last_sync_at', Date.now());
    return false;
  }
  const isFailed = outcome.state === 'failed';
  const nextAttemptAt = isFailed ? null : Date.now() + getRetryDelayMs(item.attempt + 1);
  await markUnsuccessful(sql, item.id, outcome.errorCode, nextAttemptAt);
  return isFailed && item.state !== 'failed';
}

/** Makes one attempt and records its outcome. Rejects only if SQLite does. */
export async function sendItem(
  context: UserContext,
  item: SyncItem,
  delivery: Delivery | null,
  signal: AbortSignal,
): Promise<void> {
  const outcome = await attemptDelivery(context, delivery, signal);
  if (signal.aborted) return;
  const hasFailed = await context.database.write(['queue'], (sql) =>
    recordOutcome(sql, item, outcome),
  );
  if (hasFailed) await notifyUser(context, 'refused');
}
