import {
  COLLECTIONS,
  isFollowAlertAllowed,
  pushTokenSchema,
  type Locale,
  type ReportType,
} from '@gleisfunk/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getProfileReference, readProfiles } from '../shared/profiles';

/** One device of a follower. */
export interface Recipient {
  token: string;
  tokenReference: DocumentReference;
  locale: Locale;
}

export async function hasAnyPushToken(firestore: Firestore): Promise<boolean> {
  return !(await firestore.collectionGroup(COLLECTIONS.pushTokens).limit(1).get()).empty;
}

/** Returns the devices of the `userIds` who accept a push of `type` in the city's `hour`. */
export async function readRecipients(
  firestore: Firestore,
  userIds: readonly string[],
  type: ReportType,
  hour: number,
): Promise<Recipient[]> {
  const profiles = [...(await readProfiles(firestore, userIds))].filter(
    ([, { followAlerts }]) =>
      followAlerts.isPushEnabled && isFollowAlertAllowed(followAlerts, type, hour),
  );
  const recipients = await Promise.all(
    profiles.map(async ([userId, { locale }]) => {
      const tokens = await getProfileReference(firestore, userId)
        .collection(COLLECTIONS.pushTokens)
        .get();
      return tokens.docs.map((document) => ({
        token: pushTokenSchema.parse(document.data()).token,
        tokenReference: document.ref,
        locale,
      }));
    }),
  );
  return recipients.flat();
}
