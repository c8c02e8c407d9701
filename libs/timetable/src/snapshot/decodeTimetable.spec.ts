import { createTestTimetable } from '../testing/createTestTimetable';
import { decodeTimetable, InvalidSnapshotError } from './decodeTimetable';
import { encodeTimetable } from './encodeTimetable';

const timetable = createTestTimetable({
  lines: [
    { id: 'U1', directions: { east: ['A', 'B', 'C', 'D'] } },
    { id: 'S1', mode: 'suburban', directions: { ring: ['B', 'E', 'F', 'B'] } },
  ],
  walkingTransfers: [['D', 'F']],
});

const createSnapshot = () => JSON.parse(JSON.stringify(encodeTimetable(timetable)));

it('restores an encoded timetable', () => {
  expect(decodeTimetable(createSnapshot())).toEqual(timetable);
});

it('derives the stations with another line or a walking transfer', () => {
  expect(decodeTimetable(createSnapshot()).stopSequences[0].transferStationIds).toEqual(['B', 'D']);
});

it.each([null, 'text', [], {}])('rejects %j', (value) => {
  expect(() => decodeTimetable(value)).toThrow(InvalidSnapshotError);
});

it.each([
  [
    'another format version',
    (value) => (value.formatVersion = 2),
    'formatVersion is 2, expected 1',
  ],
  ['a column of the wrong type', (value) => (value.stations.lats[0] = '50'), 'stations.lats'],
  ['a short platform column', (value) => value.platforms.lats.pop(), 'must have 6 rows'],
  ['a short column', (value) => value.stations.names.pop(), 'index 5 is outside'],
  [
    'a reference past a table',
    (value) => (value.stopSequences.platformIndexes[0][0] = 99),
    'index 99',
  ],
  [
    'a missing run time',
    (value) => value.stopSequences.runTimesSeconds[0].pop(),
    '4 stops and 2 run times',
  ],
])('names the cause for %s', (_description, corrupt, message) => {
  const snapshot = createSnapshot();
  corrupt(snapshot);

  expect(() => decodeTimetable(snapshot)).toThrow(message);
});

it('lists the walking transfers of a station nearest first', () => {
  const { stations } = createTestTimetable({
    lines: [{ id: 'U1', directions: { east: ['A', 'B', 'C', 'D'] } }],
    walkingTransfers: [
      ['D', 'B'],
      ['B', 'C'],
    ],
  });

  expect(stations[1].walkingTransfers).toEqual([
    { stationId: 'C', distanceMeters: 1112 },
    { stationId: 'D', distanceMeters: 2224 },
  ]);
});
