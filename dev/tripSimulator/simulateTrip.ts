import { findStopCoordinates, getStop, type ReportContent, type Trip } from '@gleisfunk/domain';
import type { Clock } from '@gleisfunk/mobile-app/src/ports';
import type { Stores } from '@gleisfunk/mobile-app/src/store/createStores';

const FIX_ACCURACY_METERS = 15;
const REPORT_STOP_DISTANCE = 2;

/** Boards if necessary, and gives the trip a fix at its next stop. Returns false at the exit. */
export function rideToNextStop(stores: Stores, deviceClock: Clock): boolean {
  const { trip, applyFix, boardVehicle } = stores.trip.getState();
  if (trip === null || trip.position.stopIndex === trip.leg.exitIndex) {
    return false;
  }
  const nextStop = getStop(trip.leg, trip.position.stopIndex + 1);
  const point = findStopCoordinates(nextStop, stores.timetable.getState().index);
  if (point === undefined) {
    return false;
  }
  if (trip.position.ride === null) {
    boardVehicle();
  }
  const { lat, lon } = point;
  applyFix({ lat, lon, accuracyMeters: FIX_ACCURACY_METERS, timestamp: deviceClock.getNow() });
  return true;
}

/** Returns a delay on the trip's line and direction, two stops ahead or at the exit. */
export function createReportAhead({ leg, position }: Trip): ReportContent {
  const stopIndex = Math.min(position.stopIndex + REPORT_STOP_DISTANCE, leg.exitIndex);
  return {
    type: 'delay',
    stationId: getStop(leg, stopIndex).stationId,
    pointLat: null,
    pointLon: null,
    lineId: leg.line.id,
    direction: leg.direction,
    delayMin: 8,
    comment: null,
  };
}
