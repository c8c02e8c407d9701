import { createTimetableIndex } from './createTimetableIndex';
import { createTestTimetable } from './testing/createTestTimetable';

function createIndex(directions, options = {}) {
  return createTimetableIndex(
    createTestTimetable({ lines: [{ id: 'U1', directions }], ...options }),
  );
}

const getBoardingIndexes = (index, stationId) =>
  index.getBoardingOptions(stationId).map(({ stopIndex }) => stopIndex);

describe('getBoardingOptions', () => {
  it('offers no boarding at the terminus', () => {
    expect(createIndex({ east: ['A', 'B'] }).getBoardingOptions('B')).toEqual([]);
  });

  it('offers boarding at the last stop of a loop', () => {
    expect(getBoardingIndexes(createIndex({ ring: ['A', 'B', 'C', 'A'] }), 'C')).toEqual([2]);
  });

  it('offers both visits of a station', () => {
    expect(getBoardingIndexes(createIndex({ east: ['A', 'B', 'C', 'A', 'D'] }), 'A')).toEqual([
      0, 3,
    ]);
  });
});

describe('getDirectionLabel', () => {
  it('names the terminus', () => {
    const label = createIndex({ east: ['A', 'B', 'C'] }).getDirectionLabel('U1', 'east');

    expect(label).toEqual({ kind: 'terminus', terminusName: 'C', viaName: null });
  });

  it('adds a station of its own where two directions share a terminus', () => {
    const index = createIndex({ north: ['A', 'N', 'C'], south: ['A', 'S', 'C'] });

    expect(index.getDirectionLabel('U1', 'north')).toMatchObject({ viaName: 'N' });
    expect(index.getDirectionLabel('U1', 'south')).toMatchObject({ viaName: 'S' });
  });

  it('adds the origin, not a via station, where two branches merge', () => {
    const index = createIndex({ north: ['N1', 'N2', 'B', 'C'], south: ['S1', 'B', 'C'] });

    expect(index.getDirectionLabel('U1', 'north')).toMatchObject({
      viaName: null,
      originName: 'N1',
    });
    expect(index.getDirectionLabel('U1', 'south')).toMatchObject({
      viaName: null,
      originName: 'S1',
    });
  });

  it.each([
    [['North', 'East', 'West', 'North'], 'clockwise'],
    [['North', 'West', 'East', 'North'], 'counterclockwise'],
  ])('names the loop %j %s', (ring, rotation) => {
    const positions = {
      North: { lat: 51, lon: 10 },
      East: { lat: 50, lon: 11 },
      West: { lat: 50, lon: 9 },
    };

    expect(createIndex({ ring }, { positions }).getDirectionLabel('U1', 'ring')).toEqual({
      kind: 'loop',
      rotation,
    });
  });
});

describe('spatial lookups', () => {
  const index = createIndex({ north: ['A', 'B', 'C'] });

  it('finds the stations within a distance, nearest first', () => {
    const nearby = index.findNearbyStations({ lat: 50.009, lon: 10 }, 1100);

    expect(nearby.map(({ station }) => station.id)).toEqual(['B', 'A']);
  });
});

it('answers every lookup of an unknown id without an error', () => {
  const index = createIndex({ east: ['A', 'B'] });

  expect([index.getStation('X'), index.getPlatform('X'), index.getLine('X')]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(index.getDirectionLabel('U1', 'X')).toBeUndefined();
  expect([
    index.getStationLines('X'),
    index.getStopSequences('X'),
    index.getBoardingOptions('X'),
  ]).toEqual([[], [], []]);
});
