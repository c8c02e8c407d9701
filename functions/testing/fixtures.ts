import { randomUUID } from 'node:crypto';

import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import {
  createProfile,
  getFollowId,
  getVoteId,
  type FollowTarget,
  type Profile,
  type VoteKind,
} from '@gleisfunk/domain';
import { Timestamp, type Firestore, type WriteBatch } from 'firebase-admin/firestore';

export const ALEXANDERPLATZ_ID = STATIONS.alexanderplatz;
export const HERMANNPLATZ_ID = STATIONS.hermannplatz;
export const U8_ID = 'subway:U8';

/** Wednesday, 17:30 in Berlin. */
export const NOW = Date.parse('2026-07-08T15:30:00Z');

export function createProfileData(fields: Partial<Profile> = {}) {
  return {
    schemaVersion: 1,
    ...createProfile({ isAnonymous: false, emoji: '🦊', locale: 'en' }),
    ...fields,
  };
}

export function createVoteData(reportId: string, userId: string, kind: VoteKind, createdAt = NOW) {
  return {
    schemaVersion: 1,
    reportId,
    userId,
    kind,
    createdAt: Timestamp.fromMillis(createdAt),
    isCounted: false,
  };
}

/** Writes one uncounted vote of a new rider for each of `kinds`, in that order. */
export async function seedVotes(firestore: Firestore, reportId: string, kinds: VoteKind[]) {
  const batch = firestore.batch();
  kinds.forEach((kind, index) => {
    const userId = randomUUID();
    const vote = createVoteData(reportId, userId, kind, NOW + index);
    batch.set(firestore.doc(`votes/${getVoteId(reportId, userId)}`), vote);
  });
  await batch.commit();
}

export function repeatVote(kind: VoteKind, count: number): VoteKind[] {
  return Array.from({ length: count }, () => kind);
}

export interface FollowerSeed {
  userId: string;
  /** Default: U8. */
  targets?: FollowTarget[];
  /** Default: one token, equal to the uid. */
  tokens?: string[];
  profile?: Partial<Profile>;
}

function addFollowerWrites(firestore: Firestore, batch: WriteBatch, seed: FollowerSeed) {
  const { userId, targets = [{ targetType: 'line', targetId: U8_ID }], tokens = [userId] } = seed;
  batch.set(firestore.doc(`profiles/${userId}`), createProfileData(seed.profile));
  for (const target of targets) {
    const follow = { schemaVersion: 1, userId, ...target, createdAt: Timestamp.fromMillis(NOW) };
    batch.set(firestore.doc(`follows/${getFollowId(userId, target)}`), follow);
  }
  if (tokens.length > 0) {
    batch.set(firestore.doc(`pushTokens/${userId}`), { schemaVersion: 1, tokens });
  }
}

export async function seedFollowers(firestore: Firestore, seeds: FollowerSeed[]) {
  const batch = firestore.batch();
  seeds.forEach((seed) => addFollowerWrites(firestore, batch, seed));
  await batch.commit();
}

export async function readDocument(firestore: Firestore, path: string) {
  return (await firestore.doc(path).get()).data();
}

export async function readCollection(firestore: Firestore, path: string) {
  return (await firestore.collection(path).get()).docs.map((document) => document.data());
}

/** Matches the error of a refused callable. */
export function createRefusalMatcher(reason: string) {
  return { details: { reason } };
}
