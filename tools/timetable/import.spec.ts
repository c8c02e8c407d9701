import { spawnSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { decodeTimetable } from '@gleisfunk/timetable';

import { BASE_FEED, createTemporaryDirectory, writeFeedDirectory } from './testing/testFeed';

function runImport(...args) {
  const script = join(__dirname, 'import.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', script, ...args], { encoding: 'utf8' });
}

let directory;
let output;

beforeEach(async () => {
  directory = await createTemporaryDirectory();
  output = join(directory, 'snapshot.json');
});

it('writes a snapshot and prints a summary', async () => {
  const { status, stdout } = runImport('--gtfs', await writeFeedDirectory(), '--output', output);

  expect(status).toBe(0);
  expect(stdout).toContain('stations: 3');
  expect(decodeTimetable(JSON.parse(await readFile(output, 'utf8'))).lines).toHaveLength(1);
});

it('fails on a broken feed and leaves the previous output', async () => {
  const feed = await writeFeedDirectory({
    'stops.txt': BASE_FEED['stops.txt'].replace('50.01', ''),
  });
  await writeFile(output, 'previous');

  const { status, stderr } = runImport('--gtfs', feed, '--output', output);

  expect(status).toBe(1);
  expect(stderr).toContain('error: stops.txt, line 3, column stop_lat');
  expect(await readdir(directory)).toEqual(['snapshot.json']);
  expect(await readFile(output, 'utf8')).toBe('previous');
});

it('names the invalid field of a city config', async () => {
  const config = join(directory, 'city.json');
  await writeFile(config, JSON.stringify({ cityName: 'Hamburg', timeZone: 'Hamburg' }));

  const { status, stderr } = runImport(
    '--gtfs',
    await writeFeedDirectory(),
    '--output',
    output,
    '--city-config',
    config,
  );

  expect(status).toBe(1);
  expect(stderr).toMatch(/IANA time zone\s+→ at timeZone/);
});
