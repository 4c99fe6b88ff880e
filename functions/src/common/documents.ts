import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type QuerySnapshot,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type * as z from 'zod';

const INSTANT_FIELD_PATTERN = /(At|Utc|Until)$/;

/** Converts top-level epoch-millisecond fields named `…At`, `…Utc` or `…Until` to Timestamps. */
export function encodeDocument(fields: object): DocumentData {
  const entries = Object.entries(fields).map(([fieldName, value]: [string, unknown]) => {
    const isInstant = typeof value === 'number' && INSTANT_FIELD_PATTERN.test(fieldName);
    return [fieldName, isInstant ? Timestamp.fromMillis(value) : value];
  });
  return Object.fromEntries(entries);
}

/** Returns null when the document does not exist. The document id is supplied as `id`. */
export function parseDocument<Value>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Value>,
): Value | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function parseDocuments<Value>(snapshot: QuerySnapshot, schema: z.ZodType<Value>): Value[] {
  return snapshot.docs.map((document) => schema.parse({ ...document.data(), id: document.id }));
}

export async function readDocument<Value>(
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return parseDocument(await getFirestore().doc(path).get(), schema);
}

/** Reads `references` in one request, and omits the documents that do not exist. */
export async function readDocuments<Value>(
  references: DocumentReference[],
  schema: z.ZodType<Value>,
  transaction?: Transaction,
): Promise<Value[]> {
  if (references.length === 0) return [];
  const snapshots = await (transaction ?? getFirestore()).getAll(...references);
  return snapshots.flatMap((snapshot) => parseDocument(snapshot, schema) ?? []);
}
