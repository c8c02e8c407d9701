import { findEqualReport } from './findEqualReport';

const report = {
  type: 'delay',
  stationId: 'A',
  resolvedStationId: 'A',
  pointLat: null,
  pointLon: null,
  lineId: 'U8',
  direction: 'south',
};
const remotePoint = { stationId: null, resolvedStationId: null, pointLat: 52.5, pointLon: 13.4 };

it.each([
  ['the same fields', {}],
  ['no direction', { direction: null }],
  ['a map point at the same station', { stationId: null, pointLat: 52.5, pointLon: 13.4 }],
])('finds the report for a draft with %s', (_description, changes) => {
  expect(findEqualReport({ ...report, ...changes }, [report])).toBe(report);
});

it.each([
  ['another type', { type: 'crowding' }],
  ['another station', { stationId: 'B', resolvedStationId: 'B' }],
  ['another line', { lineId: 'U2' }],
  ['the opposite direction', { direction: 'north' }],
])('finds nothing for a draft with %s', (_description, changes) => {
  expect(findEqualReport({ ...report, ...changes }, [report])).toBeUndefined();
});

it('tells two map points without a station apart', () => {
  const draft = { ...report, ...remotePoint, pointLat: 52.6 };

  expect(findEqualReport(draft, [{ ...report, ...remotePoint }])).toBeUndefined();
});
