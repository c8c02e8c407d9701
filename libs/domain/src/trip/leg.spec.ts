import { getChangeOptions, getUnavailableLines } from './changeOptions';
import { findLeg, getLegPlan, setLegExit, tripLegSchema } from './leg';
import { createBerlinTrip, createTestTrip, getLeg, testNetwork } from './testing/tripFixtures';
import { getStopTransfers } from './transfers';

const SECOND_VISIT = { lineId: 'L4', direction: 'toN', stationId: 'L', nextStationId: 'N' };

function getRemainingNames(leg) {
  return leg.stops.slice(leg.boardingIndex + 1, leg.exitIndex + 1).map(({ name }) => name);
}

describe('a leg', () => {
  it('continues across the end of the ring when boarding S41 at Westend', () => {
    const names = getRemainingNames(createBerlinTrip('suburban:S41', 'Westend').leg);
    expect(names.slice(0, 3)).toEqual(['Jungfernheide', 'Beusselstr.', 'Westhafen']);
  });

  it('runs one lap of the ring', () => {
    const names = getRemainingNames(createBerlinTrip('suburban:S41', 'Westend').leg);
    expect([names.length, new Set(names).size, names.at(-1)]).toEqual([27, 27, 'Westend']);
  });

  it('keeps only the stops after the second visit when boarding there', () => {
    expect(getRemainingNames(getLeg(SECOND_VISIT))).toEqual(['N']);
  });

  it('is found again from its plan, at the same visit', () => {
    const leg = getLeg(SECOND_VISIT);
    expect(findLeg(getLegPlan(leg), testNetwork)).toEqual(leg);
  });

  it.each([
    ['line', { lineId: 'L9' }],
    ['direction', { direction: 'toZ' }],
    ['station', { stationId: 'Z' }],
    ['exit', { exitStationId: 'A' }],
  ])('is not found for an unknown %s', (_field, fields) => {
    const plan = { lineId: 'L1', direction: 'toG', stationId: 'B', ...fields };
    expect(findLeg(plan, testNetwork)).toBeNull();
  });

  it('refuses an exit at the boarding stop', () => {
    expect(() => setLegExit(createTestTrip().leg, 1)).toThrow('exitIndex 1 is outside 2..6');
  });

  it('fails validation with an exit outside its stops', () => {
    expect(tripLegSchema.safeParse({ ...createTestTrip().leg, exitIndex: 7 }).success).toBe(false);
  });
});

describe('getStopTransfers', () => {
  it('lists the other lines of the stop', () => {
    expect(getStopTransfers('E', 'L1', testNetwork).lines).toMatchObject([{ id: 'L2' }]);
  });

  it('lists a walking transfer with its lines and distance', () => {
    const { distanceMeters } = testNetwork.getStation('D').walkingTransfers[0];
    expect(getStopTransfers('D', 'L1', testNetwork).walkingConnections).toMatchObject([
      { station: { id: 'W' }, distanceMeters, lines: [{ id: 'L3' }] },
    ]);
  });

  it('is empty for an unknown station', () => {
    expect(getStopTransfers('Z', 'L1', testNetwork)).toEqual({ lines: [], walkingConnections: [] });
  });
});

describe('change options', () => {
  function getDirections(stationId, excludedLeg) {
    return getChangeOptions(stationId, excludedLeg, testNetwork).map(({ station, options }) => [
      station.id,
      options.map(({ sequence }) => sequence.direction),
    ]);
  }

  it('list the station and then its walking transfers, without the current direction', () => {
    expect(getDirections('D', createTestTrip().leg)).toEqual([
      ['D', ['fromG']],
      ['W', ['toV']],
    ]);
  });

  it('name the lines that do not serve the station or its walking transfers', () => {
    expect(getUnavailableLines(testNetwork.timetable.lines, 'D', testNetwork)).toMatchObject([
      { line: { id: 'L2' }, reason: 'doesNotServe' },
      { line: { id: 'L4' }, reason: 'doesNotServe' },
    ]);
  });

  it('name a line that only ends at the station', () => {
    expect(getUnavailableLines([testNetwork.getLine('L3')], 'V', testNetwork)).toMatchObject([
      { reason: 'endsHere' },
    ]);
  });
});
