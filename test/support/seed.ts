import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { encodeDocument } from '../../functions/src/common/documents';
import { buildMatch, buildUser } from './builders';

export async function seedDocument(path, fields) {
  await getFirestore().doc(path).set(encodeDocument(fields));
  return fields;
}

export function seedMatch(overrides) {
  const match = buildMatch(overrides);
  return seedDocument(`matches/${match.id}`, match);
}

export function seedUser(overrides) {
  const user = buildUser(overrides);
  return seedDocument(`users/${user.id}`, user);
}

export async function readFields(path) {
  return (await getFirestore().doc(path).get()).data();
}

export function deleteDocument(path) {
  return getFirestore().doc(path).delete();
}

export async function listDocumentIds(collectionId) {
  const snapshot = await getFirestore().collection(collectionId).select().get();
  return snapshot.docs.map(({ id }) => id);
}

/** The fields of every document in the project, by path. */
export async function readAllDocuments() {
  const collections = await getFirestore().listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

/** Starts the app's sync. Each seeded tournament collection then replaces the bundled one. */
export function seedFeedStatus(overrides) {
  return seedDocument('feedStatus/current', {
    // A warm function instance caches the tournament until the dataset id changes.
    datasetId: randomUUID(),
    hasRefreshFailed: false,
    updatedAt: Date.now(),
    ...overrides,
  });
}
