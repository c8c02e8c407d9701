import { createTestTimetable } from '@gleisfunk/timetable/src/testing/createTestTimetable';

import { compareTimetables } from './compareTimetables';

const createStopIds = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);

function createTimetable({ subway = 4, tram = 6, bus = 90, dataDate = '2026-01-01' } = {}) {
  return createTestTimetable({
    metadata: { dataDate },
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

it('accepts the loss of 5% of the stations', () => {
  expect(compareWith({ tram: 3, bus: 88 }).objections).toEqual([]);
});

it.each([
  [{ bus: 84 }, '6 of 100 stations vanish'],
  [{ subway: 3 }, 'subway stops vanish: 1 (U3)'],
  [{ tram: 2 }, 'M1 loses 4 of 6 stops'],
  [{ dataDate: '2025-12-31' }, 'the data date 2025-12-31 is before 2026-01-01'],
])('objects to %j', (changes, objection) => {
  expect(compareWith(changes).objections).toEqual([objection]);
});
