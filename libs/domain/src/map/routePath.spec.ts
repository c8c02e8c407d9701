import { createTimetableIndex, getDistanceMeters, getElement } from '@gleisfunk/timetable';
import {
  createTestTimetable,
  type TestLine,
} from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { createRoutes } from './routeNetwork';
import { getRoutePath } from './routePath';

const OPTIONS = { laneWidthMeters: 50, followsPlatforms: false };

/** The color of a line is its id up to the first hyphen. */
function createIndex(lines: TestLine[]) {
  const timetable = createTestTimetable({ lines });
  const coloredLines = timetable.lines.map((line) => ({
    ...line,
    color: getElement(line.id.split('-'), 0),
  }));
  return createTimetableIndex({ ...timetable, lines: coloredLines });
}

function getRouteStationIds(lines: TestLine[]) {
  return createRoutes(createIndex(lines), ['subway']).map(({ stationIds }) => stationIds);
}

describe('createRoutes', () => {
  it('draws the two directions of a line once', () => {
    const directions = { north: ['A', 'B', 'C'], south: ['C', 'B', 'A'] };

    expect(getRouteStationIds([{ id: 'red', directions }])).toEqual([['A', 'B', 'C']]);
  });

  it('draws only the branch of a second line with the same color', () => {
    const lines = [
      { id: 'red-1', directions: { north: ['A', 'B', 'C'] } },
      { id: 'red-2', directions: { north: ['A', 'B', 'D'] } },
    ];

    expect(getRouteStationIds(lines)).toEqual([
      ['A', 'B', 'C'],
      ['B', 'D'],
    ]);
  });

  it('closes a loop', () => {
    const directions = { ring: ['A', 'B', 'C', 'A'] };

    expect(getRouteStationIds([{ id: 'red', directions }])).toEqual([['A', 'B', 'C', 'A']]);
  });

  it('omits lines of other modes', () => {
    expect(
      getRouteStationIds([{ id: 'red', mode: 'bus', directions: { north: ['A', 'B'] } }]),
    ).toEqual([]);
  });
});

describe('getRoutePath', () => {
  it.each([false, true])('runs through every stop with followsPlatforms %s', (followsPlatforms) => {
    const index = createIndex([{ id: 'red', directions: { north: ['A', 'B', 'C'] } }]);
    const route = getElement(createRoutes(index, ['subway']), 0);

    const path = getRoutePath(route, index, { ...OPTIONS, followsPlatforms });

    for (const station of index.timetable.stations) {
      expect(Math.min(...path.map((point) => getDistanceMeters(point, station)))).toBeCloseTo(0);
    }
  });

  it('keeps two lines on the same track one lane apart, whichever way they run', () => {
    const index = createIndex([
      { id: 'red', directions: { north: ['A', 'B', 'C'] } },
      { id: 'blue', directions: { south: ['C', 'B', 'A'] } },
    ]);

    const [red = [], blue = []] = createRoutes(index, ['subway']).map((route) =>
      getRoutePath(route, index, OPTIONS),
    );

    const distances = red.map((point, pointIndex) =>
      Math.round(getDistanceMeters(point, getElement(blue, pointIndex))),
    );
    expect(new Set(distances)).toEqual(new Set([50]));
  });
});
