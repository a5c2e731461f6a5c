import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

/** Reads a large result without holding its snapshots, which are several times its size. */
export async function streamRecords<Data>(query: Query<Data>): Promise<Data[]> {
  const records: Data[] = [];
  for await (const document of query.stream() as AsyncIterable<unknown>) {
    records.push((document as QueryDocumentSnapshot<Data>).data());
  }
  return records;
}

/** Counts the results of `query`, reading no further than `maxCount`. */
export async function countRecords(query: Query, maxCount: number): Promise<number> {
  const snapshot = await query.limit(maxCount).count().get();
  return snapshot.data().count;
}
