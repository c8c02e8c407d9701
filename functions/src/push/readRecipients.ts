import { isFollowAlertAllowed, type Locale, type ReportType } from '@gleisfunk/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { readProfiles } from '../shared/profiles';
import { readPushTokens } from './pushTokens';

/** One device of a follower. */
export interface Recipient {
  userId: string;
  token: string;
  locale: Locale;
}

/** Returns the devices of the `userIds` who accept a push of `type` in the city's `hour`. */
export async function readRecipients(
  firestore: Firestore,
  userIds: readonly string[],
  type: ReportType,
  hour: number,
): Promise<Recipient[]> {
  const tokenLists = await readPushTokens(firestore, userIds);
  const profiles = await readProfiles(firestore, [...tokenLists.keys()]);
  return [...tokenLists].flatMap(([userId, { tokens }]) => {
    const profile = profiles.get(userId);
    return profile?.followAlerts.isPushEnabled &&
      isFollowAlertAllowed(profile.followAlerts, type, hour)
      ? [...new Set(tokens)].map((token) => ({ userId, token, locale: profile.locale }))
      : [];
  });
}
