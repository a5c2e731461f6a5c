import { getCountFromServer, type Query } from 'firebase/firestore';

import { awaitResponse } from './request';

/** Counts the documents of `recordQuery` on the server. Rejects with an AppError. */
export async function fetchCount<Record>(recordQuery: Query<Record>): Promise<number> {
  const snapshot = await awaitResponse(getCountFromServer(recordQuery));
  return snapshot.data().count;
}
