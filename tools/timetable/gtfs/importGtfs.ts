import { InputError } from '../../shared/InputError';
import { buildTimetable, type BuildResult } from '../builder/buildTimetable';
import type { SourceNetwork } from '../builder/sourceNetwork';
import type { CityConfig } from '../cityConfig';
import { collectPatterns } from './collectPatterns';
import { createFeedReader, type FeedReader, type ImportProgress } from './feedReader';
import { IMPORT_LIMITS, type ImportLimits } from './limits';
import { openFeed } from './openFeed';
import { readPublisher } from './readPublisher';
import { readRoutes } from './readRoutes';
import { readServices } from './readServices';
import { readStops } from './readStops';
import { readStopTimes } from './readStopTimes';
import { readTransfers } from './readTransfers';
import { readTrips, type Trip } from './readTrips';

export interface ImportOptions {
  /** Default: the whole feed, with its own time zone and attribution. */
  city?: CityConfig;
  /** `YYYY-MM-DD`. Default: `feed_start_date`, or else the first date of a service that has trips. */
  dataDate?: string;
  limits?: ImportLimits;
  onProgress?(progress: ImportProgress): void;
}

/** Ignores unused and empty services, which often have a placeholder date such as 1970. */
function getStartDate(trips: Trip[]): Date {
  const runningTrips = trips.filter(({ service }) => service.dayCount > 0);
  return new Date(
    runningTrips.reduce((time, { service }) => Math.min(time, service.startTime), Infinity),
  );
}

async function readNetwork(reader: FeedReader, feedStartDate: Date | null): Promise<SourceNetwork> {
  const stopsById = await readStops(reader);
  const routesById = await readRoutes(reader);
  const servicesById = await readServices(reader);
  const tripsById = await readTrips(reader, routesById, servicesById);
  const transfers = await readTransfers(reader);
  const stops = [...stopsById.values()];
  const stopTimeTable = await readStopTimes(reader, tripsById, stops);

  const routes = collectPatterns(tripsById.values(), { stopTimeTable, stops, reader });
  if (routes.length === 0) {
    throw new InputError(
      `None of the ${tripsById.size} trips in trips.txt has a supported route_type, a service day and two rows in stop_times.txt`,
    );
  }
  const supportedRouteCount = [...routesById.values()].filter((route) => route !== null).length;
  reader.omissions.set('routes without trips', supportedRouteCount - routes.length);

  const startDate = feedStartDate ?? getStartDate([...tripsById.values()]);
  const dataDate = startDate.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return { stops: stopsById, routes, transfers, dataDate };
}

/** Reads the GTFS zip or directory at `path`. Throws an `InputError` for a broken feed. */
export async function importGtfs(path: string, options: ImportOptions = {}): Promise<BuildResult> {
  const feed = await openFeed(path);
  try {
    const reader = createFeedReader(feed, options.limits ?? IMPORT_LIMITS, options.onProgress);
    const { defaultCity, startDate } = await readPublisher(reader);
    const network = await readNetwork(reader, startDate);
    const { timetable, omissions } = buildTimetable(
      { ...network, dataDate: options.dataDate ?? network.dataDate },
      options.city ?? defaultCity,
    );
    return { timetable, omissions: { ...Object.fromEntries(reader.omissions), ...omissions } };
  } finally {
    feed.close();
  }
}
