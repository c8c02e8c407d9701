import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { getReportableDirections, getReportableLines } from './reportableLines';

// A is at latitude 50.00, B at 50.01, C at 50.02 and D at 50.03, about 1.1 km apart.
const index = createTimetableIndex(
  createTestTimetable({
    lines: [
      { id: 'U1', directions: { main: ['A', 'B'], branch: ['A', 'C'] } },
      { id: 'U2', directions: { main: ['C', 'D'] } },
    ],
  }),
);

const createPoint = (pointLat: number) => ({ stationId: null, pointLat, pointLon: 10 });

it.each([
  ['a station', { stationId: 'B', pointLat: null, pointLon: null }, ['U1']],
  ['a point at a station', createPoint(50.029), ['U2']],
  ['a point between two stations', createPoint(50.025), ['U1', 'U2']],
  ['a point far from every station', createPoint(51), []],
])('offers the lines of %s', (_name, location, expected) => {
  expect(getReportableLines(location, index).map(({ id }) => id)).toEqual(expected);
});

it('offers a rail line that passes a point at a bus stop between its stations', () => {
  const cityIndex = createTimetableIndex(
    createTestTimetable({
      lines: [
        { id: 'U1', mode: 'subway', directions: { main: ['A', 'B'] } },
        { id: '100', mode: 'bus', directions: { main: ['Stop', 'X'] } },
        { id: '200', mode: 'bus', directions: { main: ['A', 'X'] } },
      ],
      positions: { Stop: { lat: 50.005, lon: 10 } },
    }),
  );

  const lines = getReportableLines(createPoint(50.005), cityIndex);

  expect(lines.map(({ id }) => id)).toEqual(['U1', '100']);
});

it.each([
  ['B', ['main']],
  ['A', ['main', 'branch']],
  [null, ['main', 'branch']],
])('offers at station %s the directions %j', (stationId, expected) => {
  expect(getReportableDirections('U1', stationId, index)).toEqual(expected);
});
