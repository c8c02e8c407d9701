import type { SourceStop } from '../builder/sourceNetwork';
import type { FeedReader } from './feedReader';

const STATION_LOCATION_TYPE = 1;
const MAX_LOCATION_TYPE = 4;

/** Returns the stops and stations by id. */
export async function readStops(reader: FeedReader): Promise<Map<string, SourceStop>> {
  const stops = new Map<string, SourceStop>();
  await reader.readRows('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    if (row.getEnumValue('location_type', MAX_LOCATION_TYPE) > STATION_LOCATION_TYPE) {
      reader.countOmission('entrances, path nodes and boarding areas');
      return;
    }
    const id = row.getUniqueId('stop_id', stops);
    stops.set(id, {
      id,
      name: row.getText('stop_name'),
      lat: row.getDegrees('stop_lat', 90),
      lon: row.getDegrees('stop_lon', 180),
      parentId: row.getOptionalText('parent_station') || null,
      platformCode: row.getOptionalText('platform_code'),
    });
  });
  return stops;
}
