import { createMemoryStorage } from '@gleisfunk/dev/fakes/memoryStorage';
import { DAY_MS } from '@gleisfunk/domain';
import { getChunkPaths, MANIFEST_PATH } from '@gleisfunk/timetable';
import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { createPrivateProject } from '../support/projects';
import { createRider } from '../support/rider';
import { bundleTimetable, forcePublish } from '../support/timetableData';
import { waitUntil } from '../support/waitUntil';

const JANUARY = '2026-01-01';
const FEBRUARY = '2026-02-01';
const MARCH = '2026-03-01';

let project;
let storage;
let warn;

/** `cityName` pads the snapshot to `byteCount`. */
function createTimetable(dataDate, byteCount = 0) {
  const metadata = { dataDate, cityName: 'x'.repeat(byteCount) };
  return createTestTimetable({ lines: [{ id: 'U1', directions: { east: ['A', 'B'] } }], metadata });
}

const publishVersion = (dataDate, byteCount?) =>
  forcePublish(project, createTimetable(dataDate, byteCount));
const getDataDate = (rider) => rider.stores.timetable.getState().index.timetable.metadata.dataDate;
const waitForRefresh = (rider) => rider.stores.timetable.getState().refreshIfDue();
const getChunkKeys = () =>
  [...storage.values.keys()].filter((key) => key.includes('timetableChunk'));

/** Starts the app on `storage` and waits until its refresh has ended. */
async function startApp({ bundledDate = JANUARY, isOffline = false } = {}) {
  const rider = await createRider(project, {
    dependencies: { ...bundleTimetable(createTimetable(bundledDate)).dependencies, storage },
    beforeStart: ({ network }) => isOffline && network.disconnect(),
  });
  await waitForRefresh(rider);
  return rider;
}

/** Moves the last check into the past, since the server corrects a changed device clock. */
function backdateCache(dayCount) {
  const envelope = JSON.parse(storage.values.get('gleisfunk.timetable'));
  envelope.data.checkedAt -= dayCount * DAY_MS;
  storage.values.set('gleisfunk.timetable', JSON.stringify(envelope));
}

async function createExpiredFebruaryCache(byteCount?) {
  const manifest = await publishVersion(FEBRUARY, byteCount);
  await startApp();
  backdateCache(8);
  return manifest;
}

function rejectWrites(shouldReject) {
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    shouldReject(key, value) ? Promise.reject(new Error('Storage is full')) : setItem(key, value);
}

beforeEach(async () => {
  project = await createPrivateProject();
  storage = createMemoryStorage();
  warn = jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => warn.mockRestore());

describe('choice of the version', () => {
  it('uses the bundled snapshot while nothing is published', async () => {
    expect(getDataDate(await startApp())).toBe(JANUARY);
  });

  it('downloads a published version and keeps it for a start offline', async () => {
    await publishVersion(FEBRUARY);

    expect(getDataDate(await startApp())).toBe(FEBRUARY);
    expect(getDataDate(await startApp({ isOffline: true }))).toBe(FEBRUARY);
  });

  it('prefers a newer bundled snapshot to the cached and published one', async () => {
    await publishVersion(FEBRUARY);
    await startApp();

    expect(getDataDate(await startApp({ bundledDate: MARCH }))).toBe(MARCH);
    expect(getChunkKeys()).toEqual([]);
  });

  it('returns to the bundled snapshot after a rollback to an older version', async () => {
    await createExpiredFebruaryCache();
    await publishVersion('2025-12-01');

    expect(getDataDate(await startApp())).toBe(JANUARY);
    expect(getChunkKeys()).toEqual([]);
  });

  it('ignores a version in a format that this build cannot decode', async () => {
    await publishVersion(FEBRUARY);
    await project.firestore.doc(MANIFEST_PATH).update({ formatVersion: 2 });

    expect(getDataDate(await startApp())).toBe(JANUARY);
  });
});

describe('schedule', () => {
  it.each([
    [6.9, FEBRUARY],
    [7.1, MARCH],
  ])('has, with a cache of %d days, the data of %s', async (dayCount, expectedDate) => {
    await publishVersion(FEBRUARY);
    await startApp();
    await publishVersion(MARCH);
    backdateCache(dayCount);

    expect(getDataDate(await startApp())).toBe(expectedDate);
  });

  it('does not download the cached version again', async () => {
    await createExpiredFebruaryCache();
    const setItem = jest.spyOn(storage, 'setItem');

    await startApp();

    const keys = setItem.mock.calls.map(([key]) => key);
    expect(keys.filter((key) => key.includes('timetable'))).toEqual(['gleisfunk.timetable']);
  });

  it('refreshes on reconnect after a start offline', async () => {
    await publishVersion(FEBRUARY);
    const rider = await startApp({ isOffline: true });

    rider.network.connect();

    await waitUntil(() => getDataDate(rider) === FEBRUARY);
    expect(getChunkKeys()).toHaveLength(1);
  });
});

describe('failures', () => {
  it.each([
    ['altered', (chunk) => chunk.update({ content: '{}' })],
    ['missing', (chunk) => chunk.delete()],
  ])('keeps the cached version if a published chunk is %s', async (_description, corruptChunk) => {
    await createExpiredFebruaryCache();
    await corruptChunk(project.firestore.doc(getChunkPaths(await publishVersion(MARCH))[0]));

    expect(getDataDate(await startApp())).toBe(FEBRUARY);
    expect(warn).toHaveBeenCalledWith('Refreshing the timetable failed:', expect.any(Error));
  });

  it('replaces a corrupt cache at once', async () => {
    await publishVersion(FEBRUARY);
    await startApp();
    storage.values.set(getChunkKeys()[0], '{"formatVer');

    expect(getDataDate(await startApp())).toBe(FEBRUARY);
    expect(getDataDate(await startApp({ isOffline: true }))).toBe(FEBRUARY);
  });
});

describe('a 3 MB snapshot on storage that rejects values over 1 MB', () => {
  const BYTE_COUNT = 3_000_000;

  beforeEach(() => rejectWrites((_key, value) => Buffer.byteLength(value) > 1_000_000));

  it('is stored in chunks, in place of the previous version', async () => {
    await createExpiredFebruaryCache();
    const { chunkCount } = await publishVersion(MARCH, BYTE_COUNT);
    await startApp();

    expect(getDataDate(await startApp({ isOffline: true }))).toBe(MARCH);
    expect(getChunkKeys()).toHaveLength(chunkCount);
  });

  it.each([
    ['a chunk', /chunks\/5$/],
    ['the switch', /^gleisfunk.timetable$/],
  ])(
    'leaves the old version if the write of %s is interrupted',
    async (_description, keyPattern) => {
      const { chunkCount } = await createExpiredFebruaryCache(BYTE_COUNT);
      await publishVersion(MARCH, BYTE_COUNT);
      rejectWrites((key) => keyPattern.test(key));

      expect(getDataDate(await startApp())).toBe(FEBRUARY);
      expect(getDataDate(await startApp({ isOffline: true }))).toBe(FEBRUARY);
      expect(getChunkKeys()).toHaveLength(chunkCount);
    },
  );
});
