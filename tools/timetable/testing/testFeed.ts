import { createWriteStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import { addCleanup } from '../../../tests/support/cleanup';

/** Content by file name. `null` omits the file. */
export type FeedFiles = Record<string, string | Buffer | null>;

export function joinRows(...rows: string[]): string {
  return `${rows.join('\n')}\n`;
}

export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

/** One subway trip from A over B to C. Each stop is 1.1 km north of the previous one. */
export const BASE_FEED = {
  'agency.txt': joinRows(
    'agency_name,agency_url,agency_timezone',
    'Harbor Transit,https://transit.example,Europe/Lisbon',
  ),
  'stops.txt': joinRows(
    'stop_id,stop_name,stop_lat,stop_lon',
    'A,Altona,50.00,10',
    'B,Börse,50.01,10',
    'C,Campus,50.02,10',
    'D,Dock,50.03,10',
  ),
  'routes.txt': joinRows('route_id,route_short_name,route_type', 'r,U1,1'),
  'calendar.txt': joinRows(CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20260105,20260405'),
  'trips.txt': joinRows('route_id,service_id,trip_id', 'r,daily,t'),
  'stop_times.txt': joinRows(
    STOP_TIMES_HEADER,
    't,08:00:00,08:00:00,A,1',
    't,08:02:00,08:02:00,B,2',
    't,08:05:00,08:05:00,C,3',
  ),
};

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'gleisfunk-'));
  addCleanup(() => rm(directory, { recursive: true }));
  return directory;
}

function listFiles(overrides: FeedFiles): [string, Buffer][] {
  return Object.entries<FeedFiles[string]>({ ...BASE_FEED, ...overrides }).flatMap(
    ([name, content]) => (content === null ? [] : [[name, Buffer.from(content)]]),
  );
}

/** Writes `BASE_FEED` with `overrides` and returns the path of the directory. */
export async function writeFeedDirectory(overrides: FeedFiles = {}): Promise<string> {
  const directory = await createTemporaryDirectory();
  await Promise.all(
    listFiles(overrides).map(([name, content]) => writeFile(join(directory, name), content)),
  );
  return directory;
}

/** Writes a copy of `BASE_FEED` under each of `prefixes` and returns the path of the zip. */
export async function writeFeedZip(...prefixes: string[]): Promise<string> {
  const path = join(await createTemporaryDirectory(), 'feed.zip');
  const zip = new ZipFile();
  for (const prefix of prefixes) {
    listFiles({}).forEach(([name, content]) => zip.addBuffer(content, prefix + name));
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(path));
  return path;
}
