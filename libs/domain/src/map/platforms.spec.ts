import { createTimetableIndex } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import type { ReportContent } from '../report';
import { getBoardingPlatforms, getServedPlatforms, selectPlatformReports } from './platforms';
import { createLocatedReport } from './testing/mapFixtures';

const index = createTimetableIndex(
  createTestTimetable({
    lines: [
      { id: 'U1', directions: { east: ['A', 'B', 'C'], west: ['C', 'B', 'A'] } },
      { id: '100', directions: { out: ['X', 'Y', 'Z', 'Y', 'END'] } },
    ],
  }),
);

function getBoardingDirections(stationId: string) {
  return getBoardingPlatforms(stationId, index).flatMap(({ services }) =>
    services.map(({ direction }) => direction),
  );
}

describe('getBoardingPlatforms', () => {
  it('lists both directions at an intermediate station', () => {
    expect(getBoardingDirections('B')).toEqual(['east', 'west']);
  });

  it('omits the direction that ends at the station', () => {
    expect(getBoardingDirections('C')).toEqual(['west']);
  });

  it('lists each visit of a direction that stops twice, with its next station', () => {
    const services = getBoardingPlatforms('Y', index).flatMap((platform) => platform.services);

    expect(services.map(({ nextStationId }) => nextStationId)).toEqual(['Z', 'END']);
  });

  it('omits a platform at which lines only end', () => {
    expect(getBoardingPlatforms('END', index)).toEqual([]);
  });
});

describe('selectPlatformReports', () => {
  const platforms = getServedPlatforms('B', index).flatMap(({ platform, services }) =>
    services.map((service) => ({ platform, services: [service] })),
  );

  it.each<[string, Partial<ReportContent>, number[]]>([
    ['its direction', { lineId: 'U1', direction: 'west' }, [0, 1]],
    ['both directions if it names none', { lineId: 'U1' }, [1, 1]],
    ['all platforms if it names no line', {}, [1, 1]],
    ['all platforms if its line does not stop there', { lineId: '100' }, [1, 1]],
  ])('counts a report for %s', (_title, content, expectedCounts) => {
    const reports = [createLocatedReport({ stationId: 'B', ...content }, index)];

    const counts = platforms.map(
      (platform) => selectPlatformReports(reports, [platform], platforms).length,
    );

    expect(counts).toEqual(expectedCounts);
  });
});
