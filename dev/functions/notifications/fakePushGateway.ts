import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import type { PushGateway } from '../../../functions/src/notifications/PushGateway';
import { getRecordedPushesPath } from '../../recordedPushes';

/** Records each send in the emulator, where the app's fake gateway reads it. */
export const fakePushGateway: PushGateway = {
  async send(token, payload) {
    await getFirestore()
      .collection(getRecordedPushesPath(token.value))
      .add({ ...payload, sentAt: FieldValue.serverTimestamp() });
    return 'sent';
  },
};
