import type { SourceRoute } from '../builder/sourceNetwork';
import type { FeedReader } from './feedReader';
import type { Service } from './readServices';
import { NO_ROW } from './StopTimeTable';

export interface Trip {
  /** `null` if the route's type is unsupported. */
  route: SourceRoute | null;
  service: Service;
  /** Departures a day according to `frequencies.txt`, or 0 if the trip is not listed there. */
  frequencyDepartureCount: number;
  /** The head of the trip's list in the `StopTimeTable`. */
  lastRowIndex: number;
}

/** Ignores `direction_id`, which is often blank: directions follow from the stop order. */
export async function readTrips(
  reader: FeedReader,
  routesById: Map<string, SourceRoute | null>,
  servicesById: Map<string, Service>,
): Promise<Map<string, Trip>> {
  const trips = new Map<string, Trip>();
  await reader.readRows('trips.txt', ['trip_id', 'route_id', 'service_id'], (row) => {
    const service = row.getReference(
      'service_id',
      servicesById,
      'calendar.txt or calendar_dates.txt',
    );
    trips.set(row.getUniqueId('trip_id', trips), {
      route: row.getReference('route_id', routesById, 'routes.txt'),
      service,
      frequencyDepartureCount: 0,
      lastRowIndex: NO_ROW,
    });
  });

  const frequencyColumns = ['trip_id', 'start_time', 'end_time', 'headway_secs'];
  await reader.readRows('frequencies.txt', frequencyColumns, (row) => {
    const trip = row.getReference('trip_id', trips, 'trips.txt');
    const periodSeconds = row.getTime('end_time') - row.getTime('start_time');
    if (periodSeconds < 0) {
      throw row.createError('end_time', 'a time that is not before start_time');
    }
    trip.frequencyDepartureCount += Math.ceil(periodSeconds / row.getInteger('headway_secs', 1));
  });
  return trips;
}
