import { RIDER_EMOJIS } from '@gleisfunk/domain';
import { getElement } from '@gleisfunk/timetable';
import { setModeratorRole } from '@gleisfunk/tools/moderator/setModeratorRole';
import type { Firestore } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import type { AdminClients } from '../emulators/admin';
import { createRandomReport } from '../simulation/createRandomReport';
import { seedBadgeProgress, seedFollows, seedProfile, seedWeeklyScore } from './accounts';
import { STATIONS, U8_SOUTHBOUND } from './berlin';
import { seedInspectionStats } from './inspectionStats';
import { seedEventNotice } from './notices';
import { seedReports, type ReportSeed } from './reports';
import { TEST_LOGINS } from './testLogins';
import { seedUsageTotals } from './usageTotals';

type SeedClients = Pick<AdminClients, 'auth' | 'firestore'>;

const RANDOM_REPORT_COUNT = 14;
const OTHER_WEEKLY_SCORES = [14, 11, 9, 7, 5, 4, 3, 2, 1];

const FIXED_REPORTS: ReportSeed[] = [
  {
    type: 'disruption',
    stationId: STATIONS.alexanderplatz,
    lineId: 'subway:U5',
    ageMinutes: 4,
    confirmCount: 6,
    comment: 'Signal fault, trains turn back here.',
  },
  {
    type: 'inspection',
    stationId: STATIONS.alexanderplatz,
    lineId: 'suburban:S7',
    ageMinutes: 7,
    confirmCount: 2,
    authorEmoji: '🐙',
  },
  {
    type: 'crowding',
    stationId: STATIONS.kottbusserTor,
    ...U8_SOUTHBOUND,
    ageMinutes: 3,
    confirmCount: 1,
    authorEmoji: '🌵',
  },
  { type: 'crowding', pointLat: 52.516, pointLon: 13.354, ageMinutes: 2, authorEmoji: '🦆' },
];

const FLAGGED_REPORTS: ReportSeed[] = [
  {
    type: 'disruption',
    stationId: STATIONS.hermannplatz,
    ageMinutes: 6,
    comment: 'Cheap phones at example.com!!!',
    flagCount: 5,
    state: 'hidden',
    reviewStatus: 'pending',
  },
  {
    type: 'delay',
    stationId: STATIONS.stadtmitte,
    ageMinutes: 3,
    delayMin: 180,
    flagCount: 2,
    denyCount: 1,
    reviewStatus: 'pending',
  },
];

async function seedTestRider({ auth, firestore }: SeedClients): Promise<void> {
  const { uid } = await auth.createUser(TEST_LOGINS.rider);
  await seedProfile(firestore, uid, { emoji: '🦉', weeklyOptIn: true });
  await seedBadgeProgress(firestore, uid, 31);
  await seedWeeklyScore(firestore, uid, 8);
  await seedFollows(firestore, uid, [
    { targetType: 'line', targetId: U8_SOUTHBOUND.lineId },
    { targetType: 'line', targetId: 'tram:M10' },
    { targetType: 'station', targetId: STATIONS.alexanderplatz },
    { targetType: 'station', targetId: STATIONS.warschauerStrasse },
  ]);
}

async function seedTestModerator(clients: SeedClients): Promise<void> {
  await clients.auth.createUser(TEST_LOGINS.moderator);
  await setModeratorRole(clients, TEST_LOGINS.moderator.email, true);
}

async function seedOtherRiders(firestore: Firestore): Promise<void> {
  for (const [index, score] of OTHER_WEEKLY_SCORES.entries()) {
    const userId = `seed-rider-${index}`;
    const emoji = getElement(RIDER_EMOJIS, RIDER_EMOJIS.length - 1 - 3 * index);
    await seedProfile(firestore, userId, { emoji, weeklyOptIn: true });
    await seedWeeklyScore(firestore, userId, score);
  }
}

/** Fills empty emulators so that every screen has something to show. */
export async function seedDevelopmentData(clients: SeedClients): Promise<void> {
  const { firestore } = clients;
  const randomReports = Array.from({ length: RANDOM_REPORT_COUNT }, () => ({
    ...createRandomReport(),
    ageMinutes: randomInt(1, 18),
    confirmCount: randomInt(4),
  }));
  await Promise.all([
    seedTestRider(clients),
    seedTestModerator(clients),
    seedOtherRiders(firestore),
    seedReports(firestore, [...FIXED_REPORTS, ...FLAGGED_REPORTS, ...randomReports]),
    seedEventNotice(firestore),
    seedInspectionStats(firestore, STATIONS.alexanderplatz, 47),
    seedInspectionStats(firestore, STATIONS.kottbusserTor, 23),
    seedInspectionStats(firestore, STATIONS.stadtmitte, 3),
    seedUsageTotals(firestore),
  ]);
}
