import type { Firestore } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Merges each record into the document that its `id` names. */
export async function writeAll<Fields extends { id: string }>(
  db: Firestore,
  collection: string,
  records: readonly Fields[],
): Promise<void> {
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    const batch = db.batch();
    for (const { id, ...fields } of records.slice(start, start + BATCH_SIZE)) {
      batch.set(db.collection(collection).doc(id), fields, { merge: true });
    }
    await batch.commit();
  }
}
