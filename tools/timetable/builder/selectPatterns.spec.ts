import { buildTestTimetable, getPaths } from '../testing/buildTestTimetable';

const selectPaths = (patterns, network = {}) =>
  getPaths(buildTestTimetable([{ patterns }], network));

/** Adds a bus that serves `busPath`, so that its stations do not depend on the line under test. */
function selectPathsBesideBus(patterns, busPath, network = {}) {
  const routes = [{ patterns }, { mode: 'bus', patterns: { [busPath]: 1 } }];
  return getPaths(buildTestTimetable(routes, network)).filter((path) => path !== busPath);
}

it('keeps both directions', () => {
  expect(selectPaths({ 'A B C': 50, 'C B A': 50 })).toEqual(['A B C', 'C B A']);
});

it('prefers the full length to a more frequent short working', () => {
  expect(selectPaths({ 'B C D': 70, 'A B C D E': 30 })).toEqual(['A B C D E']);
});

it('keeps a branch', () => {
  expect(selectPaths({ 'A B C D': 60, 'A B C E': 40 })).toEqual(['A B C D', 'A B C E']);
});

it('drops a depot run past the terminus', () => {
  expect(selectPaths({ 'A B C': 95, 'A B C Depot': 5 })).toEqual(['A B C']);
});

it('drops a rare diversion', () => {
  expect(selectPaths({ 'A B C D': 95, 'A B X Y D': 5 })).toEqual(['A B C D']);
});

it('drops a weak branch that is longer than the line itself', () => {
  expect(selectPathsBesideBus({ 'A B C D': 85, 'A B V W X Y Z': 15 }, 'V W X Y Z')).toEqual([
    'A B C D',
  ]);
});

it('keeps a weak branch that is the only service of a station', () => {
  expect(selectPaths({ 'A B C D': 90, 'A B C E': 10 })).toEqual(['A B C D', 'A B C E']);
});

it('restores a stop that the only full-length pattern skips', () => {
  expect(selectPaths({ 'A B D E F': 60, 'B C D': 40 })).toEqual(['A B C D E F']);
});

it('joins overlapping sections that no trip serves together', () => {
  expect(selectPaths({ 'A B C D': 50, 'C D E F': 50 })).toEqual(['A B C D E F']);
});

it('treats another stop next to the terminus as the same direction', () => {
  const stops = { D: { lat: 55 }, E: { lat: 55.001 } };

  expect(selectPathsBesideBus({ 'A B C D': 60, 'A B C E': 40 }, 'E F', { stops })).toEqual([
    'A B C D',
  ]);
});

it('keeps both visits of a station', () => {
  expect(selectPaths({ 'A B C D A E': 60, 'B C D A': 40 })).toEqual(['A B C D A E']);
});

it('makes one loop of laps that start at different stations', () => {
  const { stopSequences } = buildTestTimetable([
    { patterns: { 'A B C D A': 60, 'C D A B C': 40 } },
  ]);

  expect(stopSequences).toMatchObject([{ stationIds: ['A', 'B', 'C', 'D'], isLoop: true }]);
});

it('keeps both rotations of a loop', () => {
  expect(selectPaths({ 'A B C D E A': 50, 'A E D C B A': 50 })).toEqual(['A B C D E', 'A E D C B']);
});

it('does not treat a trip out and back as a loop', () => {
  const { stopSequences } = buildTestTimetable([{ patterns: { 'A B C D C B A': 10 } }]);

  expect(stopSequences).toMatchObject([{ isLoop: false }]);
});
