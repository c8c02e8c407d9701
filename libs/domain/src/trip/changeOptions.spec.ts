import { getRouteAfterChange } from './changeOptions';
import { getLegPlan } from './leg';
import {
  berlin,
  createBerlinTrip,
  createTestTrip,
  getLeg,
  testNetwork,
} from './testing/tripFixtures';

describe('the route after an unplanned change', () => {
  const trip = createTestTrip({}, { lineId: 'L2', direction: 'toS', stationId: 'E' });

  it.each([
    ['a ride in the wrong direction', { lineId: 'L1', direction: 'toG', stationId: 'A' }],
    ['a missed exit', { lineId: 'L1', direction: 'fromG', stationId: 'G' }],
  ])('keeps the exit and the planned change after %s', (_description, plan) => {
    const { leg, nextLeg } = getRouteAfterChange(trip, getLeg(plan), testNetwork);
    expect([getLegPlan(leg).exitStationId, nextLeg]).toEqual(['E', trip.nextLeg]);
  });

  it.each([
    ['does not lead to the exit', { lineId: 'L1', direction: 'toY', stationId: 'C' }],
    ['is the planned one, boarded earlier', { lineId: 'L2', direction: 'toS', stationId: 'P' }],
  ])('has no exit if the new line %s', (_description, plan) => {
    const leg = getLeg(plan);
    expect(getRouteAfterChange(trip, leg, testNetwork)).toEqual({ leg, nextLeg: null });
  });

  it('has no exit if none was chosen', () => {
    const openTrip = createTestTrip({ exitStationId: undefined });
    const leg = getLeg({ lineId: 'L1', direction: 'toG', stationId: 'A' });
    expect(getRouteAfterChange(openTrip, leg, testNetwork).leg.isExitChosen).toBe(false);
  });

  it('has no exit after a change at the exit to a ring, which returns to it', () => {
    const u8Trip = createBerlinTrip('subway:U8', 'Alexanderplatz', 'Hermannstr.');
    const { leg } = createBerlinTrip('suburban:S41', 'Hermannstr.');
    expect(getRouteAfterChange(u8Trip, leg, berlin).leg.isExitChosen).toBe(false);
  });
});

describe('an unplanned change with an exit chosen for the planned line', () => {
  const plannedLine = { lineId: 'L2', direction: 'toS', stationId: 'E', exitStationId: 'R' };
  const trip = createTestTrip({}, plannedLine);

  it('keeps that exit if the new line leads to it', () => {
    const newLeg = getLeg({ lineId: 'L2', direction: 'toS', stationId: 'E' });

    const { leg } = getRouteAfterChange(trip, newLeg, testNetwork);

    expect(getLegPlan(leg).exitStationId).toBe('R');
  });

  it('has no exit if the new line leads elsewhere', () => {
    const newLeg = getLeg({ lineId: 'L2', direction: 'toP', stationId: 'E' });

    expect(getRouteAfterChange(trip, newLeg, testNetwork).leg.isExitChosen).toBe(false);
  });
});
