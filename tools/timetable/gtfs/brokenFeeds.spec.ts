import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { BASE_FEED, writeFeedDirectory, writeFeedZip } from '../testing/testFeed';
import { importGtfs } from './importGtfs';
import { IMPORT_LIMITS } from './limits';

const importFeed = async (overrides, options = {}) =>
  importGtfs(await writeFeedDirectory(overrides), options);

it.each([
  ['stops.txt', '50.01', '"50,01"', 'line 3, column stop_lat: expected degrees'],
  ['stops.txt', '50.01', '91', 'line 3, column stop_lat'],
  [
    'stops.txt',
    'B,Börse',
    'A,Börse',
    'line 3, column stop_id: expected an id that no earlier row has',
  ],
  ['stops.txt', 'Börse', 'Börse, Nord', 'line 3, column 5: expected 4 values, found 5'],
  ['stops.txt', 'Börse,50.01,10', 'Börse', 'line 3, column stop_lat'],
  ['stops.txt', 'Börse', '"Börse', 'line 3, column 2: Quoted field unterminated'],
  ['stops.txt', 'Börse', '"Alte "Börse""', 'line 3, column 2'],
  [
    'stops.txt',
    'Altona,50.00,10\nB,Börse,50.01',
    '"Alt\nona",50,10\n\nB,Börse,x',
    'line 5, column stop_lat',
  ],
  ['stops.txt', 'stop_lon', 'STOP_LON', 'line 1, column stop_lon: missing in the header'],
  [
    'stops.txt',
    'stop_lon',
    'stop_lat',
    'line 1, column stop_lat: the header has this column twice',
  ],
  ['stops.txt', 'Börse', ' "Börse"', 'line 3, column stop_name: GTFS allows no space before'],
  ['stops.txt', 'stop_name', ' "stop_name"', 'line 1, column 2: GTFS allows no space before'],
  ['stops.txt', ',', ';', 'line 1, column 1: found ";"'],
  ['agency.txt', 'Europe/Lisbon', 'Lisbon', 'line 2, column agency_timezone'],
  ['routes.txt', 'U1,1', 'U1,metro', 'line 2, column route_type'],
  ['calendar.txt', '20260405', '20260230', 'line 2, column end_date: expected a date'],
  ['calendar.txt', '20260405', '20250405', 'line 2, column end_date'],
  [
    'trips.txt',
    'r,daily',
    'x,daily',
    'line 2, column route_id: expected an id from routes.txt, found "x"',
  ],
  ['trips.txt', 'daily', 'never', 'line 2, column service_id'],
  [
    'stop_times.txt',
    ',B,',
    ',X,',
    'line 3, column stop_id: expected an id from stops.txt, found "X"',
  ],
  ['stop_times.txt', '08:02:00', '8:02 AM', 'line 3, column arrival_time: expected a time'],
  ['stop_times.txt', 'C,3', 'C,1', 'line 4, column stop_sequence'],
])('locates the fault in %s if %j becomes %j', async (fileName, text, replacement, message) => {
  const content = BASE_FEED[fileName].replaceAll(text, replacement);

  await expect(importFeed({ [fileName]: content })).rejects.toThrow(`${fileName}, ${message}`);
});

it('names a missing file', async () => {
  await expect(importFeed({ 'trips.txt': null })).rejects.toThrow(
    'lacks required GTFS files: trips.txt',
  );
});

it('names an empty file', async () => {
  await expect(importFeed({ 'stops.txt': '' })).rejects.toThrow('stops.txt has no rows');
});

it('rejects text that is not UTF-8', async () => {
  const content = Buffer.from(BASE_FEED['stops.txt'], 'latin1');

  await expect(importFeed({ 'stops.txt': content })).rejects.toThrow(
    /^stops.txt, line 3, character 4: the text is not UTF-8/,
  );
});

it('rejects a file that is not a zip', async () => {
  await expect(importGtfs(join(await writeFeedDirectory(), 'stops.txt'))).rejects.toThrow(
    'as a zip or directory',
  );
});

it('rejects a zip whose content does not match its checksum', async () => {
  const path = await writeFeedZip('');
  const zip = await readFile(path);
  // In the central directory, the CRC-32 of an entry is 30 bytes before its name.
  zip[zip.lastIndexOf('stops.txt') - 30] ^= 1;
  await writeFile(path, zip);

  await expect(importGtfs(path)).rejects.toThrow('stops.txt fails its CRC-32 check');
});

it('rejects a zip with two feeds', async () => {
  await expect(importGtfs(await writeFeedZip('old/', 'new/'))).rejects.toThrow(
    'several feeds: old, new',
  );
});

it('stops buffering an endless row', async () => {
  const content = `${BASE_FEED['stops.txt']}E,"${'x'.repeat(3_000_000)}`;

  await expect(importFeed({ 'stops.txt': content })).rejects.toThrow(
    'line 6, column 1: the row exceeds',
  );
});

it('refuses a feed past the size limit before reading it', async () => {
  const onProgress = jest.fn();
  const limits = { ...IMPORT_LIMITS, maxUnpackedBytes: 100 };

  await expect(importGtfs(await writeFeedZip(''), { limits, onProgress })).rejects.toThrow(
    'limit of 100',
  );
  expect(onProgress).not.toHaveBeenCalled();
});

it('refuses a file past the row limit', async () => {
  const limits = { ...IMPORT_LIMITS, maxStopTimeRowCount: 2 };

  await expect(importFeed({}, { limits })).rejects.toThrow(
    'stop_times.txt exceeds the limit of 2 rows',
  );
});
