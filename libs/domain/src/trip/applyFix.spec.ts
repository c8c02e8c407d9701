import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { MINUTE_MS } from '../time';
import { applyFix } from './applyFix';
import { getReminderTime, getTripProgress } from './progress';
import {
  START_TIME,
  berlin,
  createBerlinTrip,
  createTestTrip,
  getRoutePoint,
  movePoint,
  testNetwork,
} from './testing/tripFixtures';
import { boardVehicle, confirmStop, switchToReplacementBus } from './transitions';
import { hasArrived } from './trip';

const waitingTrip = createTestTrip({ stationId: 'A', exitStationId: 'F' });
const ridingTrip = boardVehicle(waitingTrip, START_TIME);

function applyFixAt(trip, position, options = {}) {
  const { eastMeters = 0, now = START_TIME, timetable = testNetwork, ...fields } = options;
  const point = movePoint(getRoutePoint(trip.leg, position, timetable), 0, eastMeters);
  return applyFix(trip, { ...point, accuracyMeters: 20, ageMs: 0, ...fields }, timetable, now);
}

describe('an ignored fix', () => {
  it('has 800 m accuracy, four stops ahead', () => {
    expect(applyFixAt(ridingTrip, 4, { accuracyMeters: 800 })).toBe(ridingTrip);
  });

  it('is two minutes old', () => {
    expect(applyFixAt(ridingTrip, 4, { ageMs: 2 * MINUTE_MS })).toBe(ridingTrip);
  });

  it('lies 1 km beside a stop', () => {
    expect(applyFixAt(ridingTrip, 4, { eastMeters: 1000 })).toBe(ridingTrip);
  });

  it('lies at the exit of a trip that has only just been planned', () => {
    expect(applyFixAt(waitingTrip, 5)).toBe(waitingTrip);
  });

  it('lies one stop behind on a ring, which is also almost one lap ahead', () => {
    const trip = boardVehicle(createBerlinTrip('suburban:S41', 'Westend'), START_TIME);
    expect(applyFixAt(trip, 26, { timetable: berlin })).toBe(trip);
  });

  it('belongs to stops that a timetable refresh has removed', () => {
    const fix = { ...getRoutePoint(ridingTrip.leg, 2, testNetwork), accuracyMeters: 20, ageMs: 0 };
    const emptyTimetable = createTimetableIndex(createTestTimetable({ lines: [] }));
    expect(applyFix(ridingTrip, fix, emptyTimetable, START_TIME)).toBe(ridingTrip);
  });
});

describe('a good fix', () => {
  it('moves the rider four stops ahead', () => {
    expect(applyFixAt(ridingTrip, 4).position.stopIndex).toBe(4);
  });

  it('keeps the last stop until the next one is reached', () => {
    expect(applyFixAt(ridingTrip, 2.8).position.stopIndex).toBe(2);
  });

  it('is accepted on a curve 300 m beside the middle of a segment', () => {
    expect(applyFixAt(ridingTrip, 2.5, { eastMeters: 300 }).position.stopIndex).toBe(2);
  });

  it('corrects an estimate that ran ahead', () => {
    const now = START_TIME + 9 * MINUTE_MS;
    expect(getTripProgress(applyFixAt(ridingTrip, 1, { now }), now).stopIndex).toBe(1);
  });

  it('corrects a wrong tap', () => {
    expect(applyFixAt(confirmStop(ridingTrip, 4, START_TIME), 2).position.stopIndex).toBe(2);
  });

  it('does not move the rider back from 140 m before the current stop', () => {
    expect(applyFixAt(confirmStop(ridingTrip, 4, START_TIME), 3.87).position.stopIndex).toBe(4);
  });

  it('marks the rider as under way after leaving the platform', () => {
    expect(applyFixAt(waitingTrip, 0.4).position.ride.boardedBy).toBe('location');
  });

  it('keeps the rider waiting at the far end of the platform', () => {
    expect(applyFixAt(waitingTrip, 0.12).position.ride).toBeNull();
  });

  it('returns a rider who walked along the line to the station to waiting', () => {
    expect(applyFixAt(applyFixAt(waitingTrip, 0.4), 0).position.ride).toBeNull();
  });

  it('keeps a rider on board who said so at the boarding stop', () => {
    expect(applyFixAt(ridingTrip, 0).position.ride.boardedBy).toBe('tap');
  });

  it.each([
    ['at', 5],
    ['a short walk beyond', 5.3],
  ])('confirms the arrival %s the exit', (_relation, position) => {
    expect(hasArrived(applyFixAt(ridingTrip, position))).toBe(true);
  });

  it('confirms the arrival of a rider who had no fix since the platform', () => {
    expect(hasArrived(applyFixAt(waitingTrip, 5, { now: START_TIME + 12 * MINUTE_MS }))).toBe(true);
  });

  it('follows a route that visits a station twice through both visits', () => {
    let trip = createTestTrip({
      lineId: 'L4',
      direction: 'toN',
      stationId: 'K',
      exitStationId: 'N',
    });
    const stopIndexes = [0.5, 1, 1.5, 2, 2.5, 3].map((position) => {
      trip = applyFixAt(trip, position);
      return trip.position.stopIndex;
    });
    expect(stopIndexes).toEqual([0, 1, 1, 2, 2, 3]);
  });
});

describe('a one-stop trip of 133 m', () => {
  const trip = createBerlinTrip('bus:X76', 'Nahariyastr.', 'Skarbinastr.');
  const options = { timetable: berlin, now: START_TIME + 2 * MINUTE_MS };
  const { boardingIndex, exitIndex } = trip.leg;

  it('ends with a fix at the exit', () => {
    expect(hasArrived(applyFixAt(trip, exitIndex, options))).toBe(true);
  });

  it('keeps the rider waiting after a fix two thirds of the way', () => {
    expect(applyFixAt(trip, boardingIndex + 2 / 3, options).position.ride).toBeNull();
  });

  it('keeps the rider waiting after a fix at the exit with 60 m accuracy', () => {
    const movedTrip = applyFixAt(trip, exitIndex, { ...options, accuracyMeters: 60 });
    expect(movedTrip.position.ride).toBeNull();
  });

  it('does not end by a single outlier between fixes at the boarding stop', () => {
    const waitingAtStop = applyFixAt(trip, boardingIndex, options);
    const now = options.now + 5000;
    expect(hasArrived(applyFixAt(waitingAtStop, exitIndex, { ...options, now }))).toBe(false);
  });
});

describe('a fix off the route', () => {
  const now = START_TIME + 2 * MINUTE_MS;
  const offRoute = { eastMeters: 1000, now };

  it('marks a diversion and keeps the position', () => {
    expect(applyFixAt(ridingTrip, 2, offRoute).position).toEqual({
      ...ridingTrip.position,
      deviation: 'offRoute',
    });
  });

  it('marks a ride in the wrong direction', () => {
    const trip = boardVehicle(createTestTrip({ stationId: 'C' }), START_TIME);
    expect(applyFixAt(trip, 1, { now }).position.deviation).toBe('offRoute');
  });

  it('marks a ride in the wrong direction on a ring', () => {
    const trip = boardVehicle(createBerlinTrip('suburban:S41', 'Westend'), START_TIME);
    expect(applyFixAt(trip, 26, { now, timetable: berlin }).position.deviation).toBe('offRoute');
  });

  it('does not mark a rider on the way to the station', () => {
    expect(applyFixAt(waitingTrip, 2, offRoute)).toBe(waitingTrip);
  });

  it('does not mark a replacement bus', () => {
    const trip = boardVehicle(switchToReplacementBus(ridingTrip, 1, START_TIME), START_TIME);
    expect(applyFixAt(trip, 2, offRoute)).toBe(trip);
  });

  it('is superseded by a fix on the route', () => {
    const trip = applyFixAt(applyFixAt(ridingTrip, 2, offRoute), 2, { now });
    expect(trip.position.deviation).toBeUndefined();
  });
});

describe('a fix one stop beyond the exit', () => {
  const trip = applyFixAt(ridingTrip, 6);

  it('marks the exit as passed instead of confirming an arrival', () => {
    expect([trip.position.deviation, hasArrived(trip)]).toEqual(['pastExit', false]);
  });

  it('cancels the reminder', () => {
    expect(getReminderTime(trip)).toBeNull();
  });

  it('is superseded by a fix at the exit', () => {
    expect(hasArrived(applyFixAt(trip, 5))).toBe(true);
  });

  it('reaches a planned change, whose line can share the tracks', () => {
    const plannedTrip = createTestTrip({}, { lineId: 'L2', direction: 'toS', stationId: 'E' });
    const { position } = applyFixAt(boardVehicle(plannedTrip, START_TIME), 5);
    expect([position.stopIndex, position.deviation]).toEqual([4, undefined]);
  });
});
