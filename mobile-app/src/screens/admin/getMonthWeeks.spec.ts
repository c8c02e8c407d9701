import { getMonthStart, getMonthWeeks } from './getMonthWeeks';

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2026-12-15', 1, '2027-01-01'],
  ['2027-01-01', -1, '2026-12-01'],
])('moves from %s by %i months to %s', (date, monthCount, expectedDate) => {
  expect(getMonthStart(date, monthCount)).toBe(expectedDate);
});

it('fills the first and last week from the adjacent months', () => {
  const dates = getMonthWeeks('2026-10-01').flat();

  expect([dates.at(0), dates.at(-1)]).toEqual(['2026-09-28', '2026-11-01']);
});

it('has four weeks for a February that starts on a Monday', () => {
  expect(getMonthWeeks('2027-02-01')).toHaveLength(4);
});
