import {
  getMetersPerDegreeLongitude,
  METERS_PER_DEGREE_LATITUDE,
  type Coordinates,
  type TimetableIndex,
} from '@gleisfunk/timetable';

import { createReport, locateReport, type LocatedReport, type ReportContent } from '../../report';
import { createTestContent } from '../../testing/fixtures';
import type { Viewport } from '../viewport';

const PHONE_MAP_SIZE = { width: 390, height: 600 };
let reportCounter = 0;

export function createViewport(
  { lat, lon }: Coordinates,
  metersPerPoint: number,
  { width, height } = PHONE_MAP_SIZE,
): Viewport {
  const latRadius = ((height / 2) * metersPerPoint) / METERS_PER_DEGREE_LATITUDE;
  const lonRadius = ((width / 2) * metersPerPoint) / getMetersPerDegreeLongitude(lat);
  const bounds = {
    south: lat - latRadius,
    west: lon - lonRadius,
    north: lat + latRadius,
    east: lon + lonRadius,
  };
  return { bounds, width, height };
}

/** Each report is newer than the previous one. */
export function createLocatedReport(
  content: Partial<ReportContent>,
  index: TimetableIndex,
): LocatedReport {
  reportCounter += 1;
  const report = createReport(createTestContent({ stationId: null, ...content }), {
    id: `report-${reportCounter}`,
    authorEmoji: '🦊',
    createdAt: reportCounter,
  });
  return locateReport(report, index);
}

/** Returns `reportCount` reports, each at another station, spread evenly over the timetable. */
export function createSpreadReports(reportCount: number, index: TimetableIndex): LocatedReport[] {
  const { stations } = index.timetable;
  const step = Math.floor(stations.length / reportCount);
  return stations
    .filter((_, stationIndex) => stationIndex % step === 0)
    .slice(0, reportCount)
    .map(({ id }) => createLocatedReport({ stationId: id }, index));
}
