import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { MINUTE_MS } from '../time';
import { getImpairedLineIds, matchReportToTrip } from './matchReportToTrip';
import { createMatchScope } from './matchScope';
import { getTripProgress } from './progress';
import {
  START_TIME,
  berlin,
  createBerlinTrip,
  createTestTrip,
  getLeg,
  testNetwork,
} from './testing/tripFixtures';
import { boardVehicle, changeRoute, confirmStop } from './transitions';

const OWN = { lineId: 'L1', direction: 'toG' };
const OWN_WITHOUT_DIRECTION = { lineId: 'L1', direction: null };
const NO_LINE = { lineId: null, direction: null };
const OPPOSITE = { lineId: 'L1', direction: 'fromG' };
const OTHER_LINE = { lineId: 'L3', direction: null };
const OTHER_TERMINUS = { lineId: 'L1', direction: 'toY' };
const NEXT_LINE = { lineId: 'L2', direction: 'toS' };

function getMatch(trip, resolvedStationId, line, timetable = testNetwork) {
  return matchReportToTrip({ resolvedStationId, ...line }, createMatchScope(trip, timetable));
}

function getReason(...parameters) {
  return getMatch(...parameters)?.reason ?? 'none';
}

describe.each`
  location                   | stationId | own           | noLine         | opposite       | otherLine
  ${'at the current stop'}   | ${'B'}    | ${'platform'} | ${'platform'}  | ${'stopAhead'} | ${'transfer'}
  ${'at a stop ahead'}       | ${'C'}    | ${'line'}     | ${'stopAhead'} | ${'stopAhead'} | ${'transfer'}
  ${'at the exit'}           | ${'E'}    | ${'line'}     | ${'stopAhead'} | ${'stopAhead'} | ${'transfer'}
  ${'at a walking transfer'} | ${'W'}    | ${'line'}     | ${'transfer'}  | ${'none'}      | ${'transfer'}
  ${'behind the rider'}      | ${'A'}    | ${'line'}     | ${'none'}      | ${'none'}      | ${'none'}
  ${'beyond the exit'}       | ${'F'}    | ${'line'}     | ${'none'}      | ${'none'}      | ${'none'}
  ${'at no station'}         | ${null}   | ${'line'}     | ${'none'}      | ${'none'}      | ${'none'}
  ${'on another branch'}     | ${'X'}    | ${'none'}     | ${'none'}      | ${'none'}      | ${'none'}
`('a report $location', ({ stationId, own, noLine, opposite, otherLine }) => {
  it.each([
    ['the own line and direction', own, OWN],
    ['the own line without a direction', own, OWN_WITHOUT_DIRECTION],
    ['no line', noLine, NO_LINE],
    ['the opposite direction', opposite, OPPOSITE],
    ['another line', otherLine, OTHER_LINE],
  ])('for %s has the reason %s', (_description, expectedReason, line) => {
    expect(getReason(createTestTrip(), stationId, line)).toBe(expectedReason);
  });
});

describe('the stop of a match', () => {
  it('is the stop at which the report lies', () => {
    expect(getMatch(createTestTrip(), 'C', OWN).stopIndex).toBe(2);
  });

  it('is the stop from which a walking transfer starts', () => {
    expect(getMatch(createTestTrip(), 'W', NO_LINE).stopIndex).toBe(3);
  });

  it('is null for a report elsewhere on the line', () => {
    expect(getMatch(createTestTrip(), 'G', OWN).stopIndex).toBeNull();
  });
});

describe('a line that forks', () => {
  it('matches a report for the other terminus on the shared section', () => {
    expect(getReason(createTestTrip(), 'C', OTHER_TERMINUS)).toBe('line');
  });

  it('matches a report for the other terminus on the shared section behind the rider', () => {
    expect(getReason(createTestTrip(), 'A', OTHER_TERMINUS)).toBe('line');
  });

  it('does not match a report for the other terminus on its own branch', () => {
    expect(getReason(createTestTrip(), 'X', OTHER_TERMINUS)).toBe('none');
  });

  it('treats the return direction of the other branch as opposite', () => {
    expect(getReason(createTestTrip(), 'C', { lineId: 'L1', direction: 'fromY' })).toBe(
      'stopAhead',
    );
  });
});

describe('a ring', () => {
  const trip = createBerlinTrip('suburban:S41', 'Westend');
  const stationId = trip.leg.stops[3].stationId;

  it('matches a stop beyond the end of the stored sequence', () => {
    expect(getReason(trip, stationId, NO_LINE, berlin)).toBe('stopAhead');
  });

  it('treats the boarding station as the current stop, not as the end of the lap', () => {
    expect(getMatch(trip, trip.leg.stops[0].stationId, NO_LINE, berlin).stopIndex).toBe(0);
  });
});

describe('progress', () => {
  it('drops a report without a line at a stop already passed', () => {
    expect(getReason(confirmStop(createTestTrip(), 3, START_TIME), 'C', NO_LINE)).toBe('none');
  });

  it('keeps a report at a stop that only the estimate has passed', () => {
    const trip = boardVehicle(createTestTrip(), START_TIME);
    expect(getTripProgress(trip, START_TIME + 5 * MINUTE_MS).stopIndex).toBe(3);
    expect(getReason(trip, 'C', NO_LINE)).toBe('stopAhead');
  });

  it('matches a station at its second visit after the first is passed', () => {
    const trip = createTestTrip({
      lineId: 'L4',
      direction: 'toN',
      stationId: 'K',
      exitStationId: 'N',
    });
    expect(getMatch(confirmStop(trip, 2, START_TIME), 'L', NO_LINE).stopIndex).toBe(3);
  });
});

describe('a planned next line', () => {
  const trip = createTestTrip({}, { ...NEXT_LINE, stationId: 'E' });

  it.each([
    ['its line at the change', 'E', NEXT_LINE, 'line'],
    ['its line after the change', 'R', NEXT_LINE, 'line'],
    ['its line before the change, where the vehicle comes from', 'P', NEXT_LINE, 'line'],
    ['no line after the change', 'R', NO_LINE, 'stopAhead'],
    ['no line before the change', 'P', NO_LINE, 'none'],
    [
      'its opposite direction after the change',
      'R',
      { lineId: 'L2', direction: 'toP' },
      'stopAhead',
    ],
    ['another line after the change', 'R', OTHER_LINE, 'transfer'],
  ])('matches a report for %s like the own line', (_description, stationId, line, expected) => {
    expect(getReason(trip, stationId, line)).toBe(expected);
  });

  it('names the next leg in the match', () => {
    expect(getMatch(trip, 'R', NEXT_LINE)).toEqual({
      reason: 'line',
      legName: 'nextLeg',
      stopIndex: 2,
    });
  });
});

it('no longer matches the previous line elsewhere after a change', () => {
  const route = { leg: getLeg({ ...NEXT_LINE, stationId: 'E' }), nextLeg: null };
  const trip = changeRoute(createTestTrip(), route, START_TIME);
  expect(getReason(trip, 'G', OWN)).toBe('none');
});

it('matches by the copied stops after the timetable has lost the line', () => {
  const emptyTimetable = createTimetableIndex(createTestTimetable({ lines: [] }));
  expect(getReason(createTestTrip(), 'C', NO_LINE, emptyTimetable)).toBe('stopAhead');
});

it('marks lines with a disruption or a delay, and no others', () => {
  const reports = [
    { type: 'disruption', lineId: 'L1' },
    { type: 'delay', lineId: 'L2' },
    { type: 'delay', lineId: null },
    { type: 'crowding', lineId: 'L3' },
    { type: 'inspection', lineId: 'L4' },
  ];
  expect([...getImpairedLineIds(reports)]).toEqual(['L1', 'L2']);
});
