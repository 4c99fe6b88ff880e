import { chunk } from 'es-toolkit';
import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';

import { encodeDocument } from '../../functions/src/common/documents';

const BATCH_SIZE = 500;

export interface DocumentWrite {
  reference: DocumentReference;
  fields: object;
}

export async function commitWrites(writes: DocumentWrite[]): Promise<void> {
  for (const batchWrites of chunk(writes, BATCH_SIZE)) {
    const batch = getFirestore().batch();
    for (const { reference, fields } of batchWrites) batch.set(reference, encodeDocument(fields));
    await batch.commit();
  }
}
