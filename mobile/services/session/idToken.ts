import { awaitResponse } from '@shelfroute/client/request';
import type { Auth } from 'firebase/auth';

/** Replaces the ID token, whose claims can be up to an hour old. Rejects with an AppError. */
export async function refreshIdToken({ currentUser }: Auth): Promise<void> {
  if (currentUser) await awaitResponse(currentUser.getIdToken(true));
}
