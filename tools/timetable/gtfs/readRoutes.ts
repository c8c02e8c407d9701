import type { Mode } from '@gleisfunk/timetable';

import type { SourceRoute } from '../builder/sourceNetwork';
import type { FeedReader } from './feedReader';
import type { Row } from './Row';

const COLOR_PATTERN = /^[0-9a-f]{6}$/i;

/** Basic and extended route types. The first matching range counts. */
const MODE_RANGES: [firstType: number, lastType: number, mode: Mode][] = [
  [0, 0, 'tram'],
  [1, 1, 'subway'],
  [2, 2, 'regional'],
  [3, 3, 'bus'],
  [4, 4, 'ferry'],
  [5, 5, 'tram'], // Cable tram
  [7, 7, 'tram'], // Funicular
  [11, 11, 'bus'], // Trolleybus
  [12, 12, 'subway'], // Monorail
  [109, 109, 'suburban'],
  [100, 199, 'regional'],
  [200, 299, 'bus'], // Coach
  [300, 399, 'suburban'],
  [400, 699, 'subway'],
  [700, 899, 'bus'],
  [900, 999, 'tram'],
  [1000, 1099, 'ferry'],
  [1200, 1299, 'ferry'],
  [1400, 1499, 'tram'], // Funicular
  [1501, 1501, 'bus'], // Shared taxi on a fixed route
];

function getColor(row: Row): string | null {
  const color = row.getOptionalText('route_color');
  if (color === '') {
    return null;
  }
  if (!COLOR_PATTERN.test(color)) {
    throw row.createError('route_color', 'six hexadecimal digits');
  }
  // White is the GTFS default, which many feeds write out for routes without a color.
  return color.toLowerCase() === 'ffffff' ? null : `#${color.toLowerCase()}`;
}

/** Returns the routes by id, without patterns yet, and `null` for a type that has no mode. */
export async function readRoutes(reader: FeedReader): Promise<Map<string, SourceRoute | null>> {
  const routes = new Map<string, SourceRoute | null>();
  await reader.readRows('routes.txt', ['route_id', 'route_type'], (row) => {
    const id = row.getUniqueId('route_id', routes);
    const type = row.getInteger('route_type');
    const mode = MODE_RANGES.find(([first, last]) => type >= first && type <= last)?.[2];
    if (!mode) {
      reader.countOmission(`routes of the unsupported route_type ${type}`);
      routes.set(id, null);
      return;
    }
    routes.set(id, {
      name: row.getOptionalText('route_short_name') || row.getText('route_long_name'),
      mode,
      agencyId: row.getOptionalText('agency_id'),
      color: getColor(row),
      patterns: [],
    });
  });
  return routes;
}
