import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { createTestReport } from '../testing/fixtures';
import { findEqualReport } from './findEqualReport';
import type { LocatedReport } from './location';

const directions = { east: ['W', 'A', 'E'], west: ['E', 'A', 'W'], merging: ['N', 'A', 'E'] };
const index = createTimetableIndex(createTestTimetable({ lines: [{ id: 'U1', directions }] }));

function hasEqualReport(draft: Partial<LocatedReport>, active: Partial<LocatedReport> = {}) {
  const report = {
    ...createTestReport({ lineId: 'U1', direction: 'east' }),
    resolvedStationId: 'A',
  };
  return findEqualReport({ ...report, ...draft }, [{ ...report, ...active }], index) !== undefined;
}

const createPoint = (pointLat: number, resolvedStationId: string | null) => ({
  stationId: null,
  pointLat,
  pointLon: 10,
  resolvedStationId,
});

it.each([
  ['another comment and delay', { comment: 'Again', delayMin: 9 }],
  ['no direction', { direction: null }],
  ['a branch that has merged at the station', { direction: 'merging' }],
  ['a map point at the same station', createPoint(50, 'A')],
])('matches a draft with %s', (_name, draft) => {
  expect(hasEqualReport(draft)).toBe(true);
});

it.each([
  ['type', { type: 'crowding' as const }],
  ['line', { lineId: 'U2' }],
  ['direction', { direction: 'west' }],
  ['station', { stationId: 'B', resolvedStationId: 'B' }],
])('does not match a draft with another %s', (_name, draft) => {
  expect(hasEqualReport(draft)).toBe(false);
});

it.each([
  [50, true],
  [50.001, false],
])('compares points at no station by coordinates: %d matches 50 is %s', (pointLat, expected) => {
  expect(hasEqualReport(createPoint(pointLat, null), createPoint(50, null))).toBe(expected);
});
