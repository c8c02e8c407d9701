import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { getMinutesToStop, getReminderTime, getTripProgress } from './progress';
import { summarizeTrip } from './summary';
import { START_TIME, createTestTrip, getLeg } from './testing/tripFixtures';
import {
  boardVehicle,
  changeExit,
  changeRoute,
  confirmStop,
  switchToReplacementBus,
} from './transitions';
import { canUseReplacementBus, hasArrived, hasTimedOut } from './trip';

const NEXT_PLAN = { lineId: 'L2', direction: 'toS', stationId: 'E' };

const waitingTrip = createTestTrip();
const ridingTrip = boardVehicle(waitingTrip, START_TIME);

function getMinutesToExit(trip, now) {
  return getMinutesToStop(trip, getTripProgress(trip, now), trip.leg.exitIndex);
}

describe('the estimate', () => {
  it('leaves a rider who waits on the first platform for 10 minutes in place', () => {
    expect(getTripProgress(waitingTrip, START_TIME + 10 * MINUTE_MS)).toMatchObject({
      stopIndex: 1,
      isEstimated: false,
    });
  });

  it('advances by the run times after boarding, and is labelled', () => {
    expect(getTripProgress(ridingTrip, START_TIME + 250 * SECOND_MS)).toMatchObject({
      stopIndex: 3,
      isEstimated: true,
    });
  });

  it('stops at the exit', () => {
    expect(getTripProgress(ridingTrip, START_TIME + HOUR_MS).stopIndex).toBe(4);
  });

  it('restarts from a tapped stop', () => {
    const now = START_TIME + 5 * MINUTE_MS;
    expect(getTripProgress(confirmStop(ridingTrip, 2, now), now)).toMatchObject({
      stopIndex: 2,
      isEstimated: false,
    });
  });

  it('stops after a tap on the boarding stop', () => {
    const trip = confirmStop(ridingTrip, 1, START_TIME);
    expect(getTripProgress(trip, START_TIME + 10 * MINUTE_MS).stopIndex).toBe(1);
  });

  it('stays at the confirmed stop when the clock is set back', () => {
    expect(getTripProgress(ridingTrip, START_TIME - HOUR_MS).stopIndex).toBe(1);
  });

  it('counts the minutes down between stops', () => {
    expect(getMinutesToExit(ridingTrip, START_TIME + MINUTE_MS)).toBe(5);
  });
});

describe('the reminder', () => {
  it('is due when the estimate reaches the stop before the exit', () => {
    expect(getReminderTime(ridingTrip)).toBe(START_TIME + 4 * MINUTE_MS);
  });

  it('is due at once when that stop is confirmed', () => {
    expect(getReminderTime(confirmStop(ridingTrip, 3, START_TIME + 1))).toBe(START_TIME + 1);
  });

  it('does not apply while the rider waits', () => {
    expect(getReminderTime(waitingTrip)).toBeNull();
  });

  it('does not apply without a chosen exit', () => {
    expect(getReminderTime(changeExit(ridingTrip, null))).toBeNull();
  });
});

describe('a replacement bus', () => {
  const trip = switchToReplacementBus(ridingTrip, 2, START_TIME);

  it('keeps the stops', () => {
    expect(trip.leg.stops.map(({ name }) => name).join('')).toBe('ABCDEFG');
  });

  it('takes twice the run time', () => {
    expect(getMinutesToExit(trip, START_TIME)).toBe(8);
  });

  it('keeps its timing after a double tap', () => {
    expect(switchToReplacementBus(trip, 2, START_TIME)).toEqual(trip);
  });

  it('is not offered a second time', () => {
    expect(canUseReplacementBus(trip.leg)).toBe(false);
  });
});

describe('the end of a trip', () => {
  it('is the confirmed exit', () => {
    expect(hasArrived(confirmStop(ridingTrip, 4, START_TIME))).toBe(true);
  });

  it('is not the exit at which a change is planned', () => {
    expect(hasArrived(confirmStop(createTestTrip({}, NEXT_PLAN), 4, START_TIME))).toBe(false);
  });

  it.each([
    [3 * HOUR_MS - 1, false],
    [3 * HOUR_MS, true],
  ])('after %d ms is a timeout: %s', (durationMs, expected) => {
    expect(hasTimedOut(ridingTrip, START_TIME + durationMs)).toBe(expected);
  });

  it('is summarized over all legs', () => {
    const atChange = confirmStop(ridingTrip, 4, START_TIME);
    const route = { leg: getLeg(NEXT_PLAN), nextLeg: null };
    const atExit = confirmStop(changeRoute(atChange, route, START_TIME), 3, START_TIME);
    expect(summarizeTrip(atExit, 'arrived', START_TIME + 12 * MINUTE_MS)).toMatchObject({
      originName: 'B',
      destinationName: 'S',
      lines: [{ id: 'L1' }, { id: 'L2' }],
      stopCount: 5,
      durationMinutes: 12,
    });
  });
});

it('drops a planned change when the exit moves', () => {
  expect(changeExit(createTestTrip({}, NEXT_PLAN), 5).nextLeg).toBeNull();
});

it('refuses to confirm a stop beyond the exit', () => {
  expect(() => confirmStop(ridingTrip, 5, START_TIME)).toThrow('stopIndex 5 is outside 1..4');
});
