import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { getChunkPaths, MANIFEST_PATH } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { createPrivateProject } from '../../../tests/support/projects';
import { BUNDLED_SNAPSHOT_PATH } from '../vbb/buildBerlinTimetable';
import { publishTimetable } from './publishTimetable';

const createTimetable = (stationIds) =>
  createTestTimetable({ lines: [{ id: 'U1', directions: { east: [...stationIds] } }] });

let project;
let log;

beforeEach(async () => {
  project = await createPrivateProject();
  log = jest.fn();
});

const publishStations = (stationIds, force = false) =>
  publishTimetable(project.firestore, createTimetable(stationIds), {
    bundledTimetable: createTimetable('ABC'),
    force,
    log,
  });
const readManifest = async () => (await project.firestore.doc(MANIFEST_PATH).get()).data();

it('switches the manifest and logs the difference from the published version', async () => {
  const first = await publishStations('ABCD');
  const second = await publishStations('ABCDE');

  expect(await readManifest()).toEqual(second);
  expect(log).toHaveBeenCalledWith(
    expect.stringMatching(`${first.version}[^]*added stations: 1 \\(E\\)`),
  );
});

it('refuses a feed in which a subway line loses most of its stops', async () => {
  const published = await publishStations('ABCDEF');

  await expect(publishStations('AB')).rejects.toThrow('U1 loses 4 of 6');
  expect(await readManifest()).toEqual(published);
});

it('publishes such a feed with force', async () => {
  await publishStations('ABCDEF');
  const forcedManifest = await publishStations('AB', true);

  expect(await readManifest()).toEqual(forcedManifest);
});

it('compares the first version with the bundled snapshot', async () => {
  await expect(publishStations('AB')).rejects.toThrow('subway stops vanish: 1 (C)');
  expect(await readManifest()).toBeUndefined();
});

it('replaces a damaged version only with force', async () => {
  const corruptManifest = await publishStations('ABCD');
  await project.firestore.doc(getChunkPaths(corruptManifest)[0]).update({ content: '{}' });

  await expect(publishStations('ABCDE')).rejects.toThrow('cannot be read');
  expect(await publishStations('ABCDE', true)).toEqual(await readManifest());
});

it('names the target project on the command line', async () => {
  const script = join(__dirname, '../publish.ts');
  const args = ['--import', 'tsx', script, BUNDLED_SNAPSHOT_PATH, '--project', project.projectId];

  const { stdout } = spawnSync(process.execPath, args, { encoding: 'utf8', env: process.env });

  expect(stdout).toContain(`Project: ${project.projectId}`);
  expect(await readManifest()).toMatchObject({ dataDate: '2025-10-01' });
});
