import { randomUUID } from 'node:crypto';

import {
  BASE_LIFETIME_MINUTES,
  DEFAULT_FOLLOW_ALERT_PREFERENCES,
  getFollowId,
  getVoteId,
  MINUTE_MS,
  type FollowTarget,
  type ReportType,
} from '@gleisfunk/domain';
import { doc, serverTimestamp, setDoc, writeBatch, type Firestore } from 'firebase/firestore';

export const STATION_ID = 'de:11000:900100003';

export function createProfileData(fields: object = {}) {
  return {
    schemaVersion: 1,
    isAnonymous: true,
    emoji: '🦊',
    weeklyOptIn: false,
    analyticsConsent: false,
    isModerator: false,
    locale: 'en',
    followAlerts: DEFAULT_FOLLOW_ALERT_PREFERENCES,
    ...fields,
  };
}

interface ReportFields extends Record<string, unknown> {
  type?: ReportType;
  createdAt?: Date;
}

export function createReportData(fields: ReportFields = {}) {
  const { type = 'delay', createdAt = new Date() } = fields;
  const lifetimeMinutes = BASE_LIFETIME_MINUTES[type] ?? 30;
  return {
    schemaVersion: 1,
    type,
    stationId: STATION_ID,
    pointLat: null,
    pointLon: null,
    lineId: null,
    direction: null,
    delayMin: null,
    comment: null,
    authorEmoji: '🦊',
    createdAt,
    expiresAt: new Date(createdAt.getTime() + lifetimeMinutes * MINUTE_MS),
    confirmCount: 0,
    denyCount: 0,
    flagCount: 0,
    state: 'active',
    ...fields,
  };
}

interface ReportCommit {
  reportId?: string;
  slot?: string;
  report?: object;
  /** `null` leaves the document out of the commit. */
  owner?: object | null;
  quota?: object | null;
}

/** Returns the uncommitted batch that the app writes for a report, with optional deviations. */
export function createReportBatch(
  firestore: Firestore,
  userId: string,
  commit: ReportCommit = {},
  batch = writeBatch(firestore),
) {
  const { reportId = randomUUID(), slot = 'slot0', report = createReportData() } = commit;
  batch.set(doc(firestore, 'reports', reportId), report);
  if (commit.owner !== null) {
    const owner = { schemaVersion: 1, authorId: userId, ...commit.owner };
    batch.set(doc(firestore, 'reportOwners', reportId), owner);
  }
  if (commit.quota !== null) {
    const quota = { schemaVersion: 1, [slot]: serverTimestamp(), lastReportId: reportId };
    batch.set(
      doc(firestore, 'reportQuotas', userId),
      { ...quota, ...commit.quota },
      { merge: true },
    );
  }
  return batch;
}

export function writeVote(firestore: Firestore, userId: string, reportId: string, fields = {}) {
  return setDoc(doc(firestore, 'votes', getVoteId(reportId, userId)), {
    schemaVersion: 1,
    reportId,
    userId,
    kind: 'confirm',
    createdAt: serverTimestamp(),
    isCounted: false,
    ...fields,
  });
}

export function writeFollow(
  firestore: Firestore,
  userId: string,
  target: FollowTarget,
  fields = {},
) {
  return setDoc(doc(firestore, 'follows', getFollowId(userId, target)), {
    schemaVersion: 1,
    userId,
    ...target,
    createdAt: serverTimestamp(),
    ...fields,
  });
}
