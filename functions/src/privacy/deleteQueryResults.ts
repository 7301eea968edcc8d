import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

export async function deleteQueryResults(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(BATCH_SIZE).get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
    deletedCount = docs.length;
  } while (deletedCount === BATCH_SIZE);
}
