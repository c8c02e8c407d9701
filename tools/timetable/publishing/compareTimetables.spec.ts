import {
  createTestTimetable,
  TEST_METADATA,
} from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { compareTimetables } from './compareTimetables';

const createStopIds = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);

function createTimetable({ subway = 4, tram = 6, bus = 90, ...metadata } = {}) {
  return createTestTimetable({
    metadata,
    lines: [
      { id: 'U1', directions: { east: createStopIds('U', subway) } },
      { id: 'M1', mode: 'tram', directions: { east: createStopIds('M', tram) } },
      { id: '100', mode: 'bus', directions: { east: createStopIds('B', bus) } },
    ],
  });
}

const compareWith = (changes) => compareTimetables(createTimetable(), createTimetable(changes));

it('lists added and removed stations', () => {
  expect(compareWith({ subway: 5, bus: 89 }).differences).toEqual(
    expect.arrayContaining([
      'added stations: 1 (U4)',
      'removed stations: 1 (B89)',
      'rail lines with other stops: 1 (U1 +1 -0)',
    ]),
  );
});

it('lists renamed stations', () => {
  const next = createTimetable();
  next.stations[0].name = 'Zoo';

  expect(compareTimetables(createTimetable(), next).differences).toContain(
    'renamed stations: 1 (U0 to Zoo)',
  );
});

it('objects if a rail line loses most of its stops to another line', () => {
  const createNetwork = (stationIds) =>
    createTestTimetable({
      lines: [
        { id: 'U1', directions: { east: stationIds } },
        { id: 'U3', directions: { east: createStopIds('U', 6) } },
      ],
    });

  const { violations } = compareTimetables(
    createNetwork(createStopIds('U', 6)),
    createNetwork(createStopIds('U', 2)),
  );

  expect(violations).toEqual(['rail lines that lose most of their stops: 1 (U1 loses 4 of 6)']);
});

it('objects if the license vanishes', () => {
  const attribution = { ...TEST_METADATA.attribution, license: 'CC BY 4.0' };

  const { violations } = compareTimetables(createTimetable({ attribution }), createTimetable());

  expect(violations).toEqual(['the attribution loses its license']);
});

it('accepts the loss of 5% of the stations', () => {
  expect(compareWith({ bus: 85 }).violations).toEqual([]);
});

it.each([
  [{ bus: 84 }, '6 of 100 stations vanish'],
  [{ subway: 3 }, 'subway stops vanish: 1 (U3)'],
  [{ tram: 5 }, 'tram stops vanish: 1 (M5)'],
  [{ cityName: 'VBB' }, 'cityName changes from "Testville" to "VBB"'],
  [{ timeZone: 'UTC' }, 'timeZone changes from "Europe/Berlin" to "UTC"'],
  [{ dataDate: '2025-12-31' }, 'the data date 2025-12-31 is before 2026-01-01'],
])('reports a violation for %j', (changes, violation) => {
  expect(compareWith(changes).violations).toEqual([violation]);
});
