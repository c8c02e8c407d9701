import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedReport, type ReportSeed } from '@gleisfunk/dev/seed/reports';
import { timetableIndex } from '@gleisfunk/dev/seed/timetable';
import { COLLECTIONS, type LegPlan, type Report, type Trip } from '@gleisfunk/domain';
import { getRoutePoint } from '@gleisfunk/domain/src/trip/testing/tripFixtures';
import type { LocalNotification } from '@gleisfunk/mobile-app/src/ports';

import type { TestProject } from './projects';
import type { Rider } from './rider';
import { getLeg, U8_PLAN } from './tripData';
import { waitUntil } from './waitUntil';

/** Two stops after the boarding stop of `U8_PLAN`. */
export const DELAY_AHEAD = {
  ...U8_SOUTHBOUND,
  type: 'delay',
  stationId: STATIONS.heinrichHeineStrasse,
  delayMin: 8,
} as const;

export function getTrip(rider: Rider): Trip {
  const { trip } = rider.stores.trip.getState();
  if (trip === null) {
    throw new Error('Expected an active trip, but stores.trip has trip null');
  }
  return trip;
}

/** Also waits until the permission prompts are answered. */
export async function startTrip(
  rider: Rider,
  plan: LegPlan = U8_PLAN,
  nextPlan?: LegPlan,
): Promise<void> {
  const route = { leg: getLeg(plan), nextLeg: nextPlan ? getLeg(nextPlan) : null };
  rider.stores.trip.getState().startTrip(route, 'station');
  await waitUntil(() => rider.stores.tripDevice.getState().permissions.location !== 'undetermined');
}

/** Delivers a fix `stopCount` stops after the boarding stop; a fraction lies between two stops. */
export function moveRider(rider: Rider, stopCount: number, accuracyMeters?: number): void {
  const { leg } = getTrip(rider);
  const point = getRoutePoint(leg, leg.boardingIndex + stopCount, timetableIndex);
  rider.location.setPosition(point, accuracyMeters);
}

export function advanceTime(rider: Rider, durationMs: number): void {
  rider.clock.advance(durationMs);
  rider.stores.clock.getState().tick();
}

export function waitForReport(rider: Rider, reportId: string, confirmCount = 0): Promise<Report> {
  return waitUntil(() =>
    rider.stores.reports
      .getState()
      .reports.find((report) => report.id === reportId && report.confirmCount >= confirmCount),
  );
}

/** Publishes a report of another rider, and waits until `rider` has received it. */
export async function receiveReport(
  project: TestProject,
  rider: Rider,
  seed: ReportSeed,
): Promise<Report> {
  const { id, confirmCount } = await seedReport(project.firestore, seed);
  return waitForReport(rider, id, confirmCount);
}

/** Writes what the vote-counting function would, and waits until `rider` has received it. */
export async function receiveConfirmations(
  project: TestProject,
  rider: Rider,
  { id, confirmCount }: Pick<Report, 'id' | 'confirmCount'>,
): Promise<void> {
  await project.firestore.collection(COLLECTIONS.reports).doc(id).update({ confirmCount });
  await waitForReport(rider, id, confirmCount);
}

export function getPresented(
  rider: Rider,
  channel: LocalNotification['channel'],
): LocalNotification[] {
  return rider.notifier.presented.filter((notification) => notification.channel === channel);
}
