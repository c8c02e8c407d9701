import type { PushSender } from '@gleisfunk/functions/src/push/PushSender';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { FAKE_PUSH_COLLECTION } from './fakePushCollection';

/** Records each send in the Firestore emulator, from which dev/fakePush.ts delivers it. */
export const fakePushSender: PushSender = {
  async send(token, payload) {
    await getFirestore()
      .collection(FAKE_PUSH_COLLECTION)
      .add({ token, payload, sentAt: FieldValue.serverTimestamp() });
    return 'sent';
  },
};
