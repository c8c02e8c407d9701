import { createTimetableIndex, METERS_PER_DEGREE_LATITUDE } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { createTestReport } from '../testing/fixtures';
import { resolveStationId, roundPoint, roundReportPoint } from './location';

describe('rounding', () => {
  it.each([
    [52.521512, 52.522],
    [13.411267, 13.411],
    [-70.64869, -70.649],
  ])('turns %d into %d', (value, expected) => {
    expect(roundPoint({ lat: value, lon: value })).toEqual({ lat: expected, lon: expected });
  });

  it("applies to a report's point", () => {
    const report = createTestReport({ stationId: null, pointLat: 52.521512, pointLon: 13.411267 });
    expect(roundReportPoint(report)).toMatchObject({ pointLat: 52.522, pointLon: 13.411 });
  });

  it('adds no point to a station report', () => {
    expect(roundReportPoint(createTestReport())).toMatchObject({ pointLat: null, pointLon: null });
  });
});

describe('resolveStationId', () => {
  const getLatitude = (northMeters: number) => 50 + northMeters / METERS_PER_DEGREE_LATITUDE;
  const createPoint = (northMeters: number) =>
    createTestReport({
      stationId: null,
      pointLat: getLatitude(northMeters),
      pointLon: 10,
      lineId: null,
    });
  const index = createTimetableIndex(
    createTestTimetable({
      lines: [{ id: 'U1', directions: { north: ['A', 'B'] } }],
      positions: { A: { lat: getLatitude(0), lon: 10 }, B: { lat: getLatitude(400), lon: 10 } },
    }),
  );

  it('returns the tagged station', () => {
    expect(resolveStationId(createTestReport({ stationId: 'B' }), index)).toBe('B');
  });

  it.each([
    [150, 'A'],
    [250, 'B'],
    [-295, 'A'],
    [-305, null],
  ])('resolves a point %d m north of A to %s', (northMeters, expected) => {
    expect(resolveStationId(createPoint(northMeters), index)).toBe(expected);
  });

  describe('with a bus stop 120 m north of a rail station', () => {
    const hubIndex = createTimetableIndex(
      createTestTimetable({
        lines: [
          { id: 'U1', mode: 'subway', directions: { north: ['Hub', 'X'] } },
          { id: '100', mode: 'bus', directions: { north: ['Stop', 'Y'] } },
        ],
        positions: {
          Hub: { lat: getLatitude(0), lon: 10 },
          Stop: { lat: getLatitude(120), lon: 10 },
        },
      }),
    );

    it.each([
      ['a point at the end of the rail platform', 75, null, 'Hub'],
      ['a point at the bus stop', 120, null, 'Stop'],
      ['a point at the bus stop with the rail line', 120, 'U1', 'Hub'],
      ['a point at the rail station with the bus line', 0, '100', 'Stop'],
      ['a point with a line that is out of range', 350, 'U1', 'Stop'],
    ])('resolves %s', (_title, northMeters, lineId, expected) => {
      expect(resolveStationId({ ...createPoint(northMeters), lineId }, hubIndex)).toBe(expected);
    });
  });
});
