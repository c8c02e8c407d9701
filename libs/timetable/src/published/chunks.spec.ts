import { createTestTimetable } from '../testing/createTestTimetable';
import { assembleTimetable, splitTimetable } from './chunks';

function createTimetable(cityName) {
  return createTestTimetable({
    lines: [{ id: 'U1', directions: { east: ['A', 'B'] } }],
    metadata: { cityName },
  });
}

const largeTimetable = createTimetable('🚇'.repeat(750_000));

it('splits 3 MB into chunks below 1 MB that survive encoding as UTF-8', () => {
  const { manifest, chunks } = splitTimetable(largeTimetable);
  const buffers = chunks.map((chunk) => Buffer.from(chunk));

  expect(Math.max(...buffers.map(({ length }) => length))).toBeLessThan(1_000_000);
  expect(assembleTimetable(manifest, buffers.map(String))).toEqual(largeTimetable);
});

it('rejects chunks that are a valid snapshot but not the one of the manifest', () => {
  const { manifest } = splitTimetable(createTimetable('Hamburg'));
  const { chunks } = splitTimetable(createTimetable('Bremen'));

  expect(() => assembleTimetable(manifest, chunks)).toThrow('checksum');
});

it('derives the version from the content', () => {
  const getVersion = (cityName) => splitTimetable(createTimetable(cityName)).manifest.version;

  expect(getVersion('Hamburg')).toBe(getVersion('Hamburg'));
  expect(getVersion('Hamburg')).not.toBe(getVersion('Bremen'));
});
