import { getFirestore } from 'firebase-admin/firestore';
import type * as z from 'zod';

import { parseDocument } from './documents';

/** Reads `paths` in one request, and omits the documents that do not exist. */
export async function readDocuments<Value>(
  paths: string[],
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  if (paths.length === 0) return [];
  const firestore = getFirestore();
  const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
  return snapshots.flatMap((snapshot) => parseDocument(snapshot, schema) ?? []);
}
