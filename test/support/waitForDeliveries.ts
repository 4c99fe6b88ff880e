import { waitFor } from '@testing-library/react-native';
import { getFirestore } from 'firebase-admin/firestore';

/** A notification job can outlast its test, and fails when the next test clears its record. */
export function waitForDeliveries(expectedCount) {
  const query = getFirestore().collection('notificationDeliveries').where('isComplete', '==', true);
  return waitFor(async () => expect((await query.get()).size).toBe(expectedCount));
}
