import {
  BADGE_TIER_POINTS,
  BADGE_TIERS,
  COLLECTIONS,
  createProfile,
  DAY_MS,
  DOCUMENT_SCHEMA_VERSION,
  getBadgeTier,
  getFollowId,
  getWeeklyScoreId,
  getWeekStart,
  RETENTION_DAYS,
  RIDER_EMOJIS,
  type FollowTarget,
  type Profile,
} from '@gleisfunk/domain';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { CITY_TIME_ZONE } from './timetable';

const schemaVersion = DOCUMENT_SCHEMA_VERSION;

/** Writes the profile of a registered rider. */
export async function seedProfile(
  firestore: Firestore,
  userId: string,
  fields: Partial<Profile> = {},
): Promise<void> {
  const profile: Profile = {
    ...createProfile({ isAnonymous: false, emoji: RIDER_EMOJIS[0], locale: 'en' }),
    ...fields,
  };
  await firestore
    .collection(COLLECTIONS.profiles)
    .doc(userId)
    .set({ ...profile, schemaVersion });
}

export async function seedFollows(
  firestore: Firestore,
  userId: string,
  targets: readonly FollowTarget[],
): Promise<void> {
  const batch = firestore.batch();
  for (const target of targets) {
    const reference = firestore.collection(COLLECTIONS.follows).doc(getFollowId(userId, target));
    batch.set(reference, { ...target, userId, createdAt: Timestamp.now(), schemaVersion });
  }
  await batch.commit();
}

/** Dates the earned tiers as if the rider had gained one point a day. */
export async function seedBadgeProgress(
  firestore: Firestore,
  userId: string,
  reliablePoints: number,
): Promise<void> {
  const earnedTiers = BADGE_TIERS.filter((tier) => reliablePoints >= BADGE_TIER_POINTS[tier]);
  const earnedAt = Object.fromEntries(
    earnedTiers.map((tier) => {
      const ageMs = (reliablePoints - BADGE_TIER_POINTS[tier]) * DAY_MS;
      return [tier, Timestamp.fromMillis(Date.now() - ageMs)];
    }),
  );
  await firestore
    .collection(COLLECTIONS.badgeProgress)
    .doc(userId)
    .set({ userId, tier: getBadgeTier(reliablePoints), reliablePoints, earnedAt, schemaVersion });
}

export async function seedWeeklyScore(
  firestore: Firestore,
  userId: string,
  score: number,
): Promise<void> {
  const weekStart = getWeekStart(Date.now(), CITY_TIME_ZONE);
  const deleteAt = Timestamp.fromMillis(Date.now() + RETENTION_DAYS.weeklyScore * DAY_MS);
  await firestore
    .collection(COLLECTIONS.weeklyScores)
    .doc(getWeeklyScoreId(weekStart, userId))
    .set({ userId, weekStart, score, updatedAt: Timestamp.now(), deleteAt, schemaVersion });
}
