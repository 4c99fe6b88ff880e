import type { Query } from 'firebase-admin/firestore';

const DELETE_BATCH_SIZE = 500;

/** Deletes every document that `query` matches, with one batch in memory at a time. */
export async function deleteQueryResults(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(DELETE_BATCH_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    for (const document of docs) batch.delete(document.ref);
    await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === DELETE_BATCH_SIZE);
}
