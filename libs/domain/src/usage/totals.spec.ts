import { getLastExpiredUsageDay, sumUsageShards } from './totals';

describe('sumUsageShards', () => {
  it('sums the shards of each day', () => {
    const totals = sumUsageShards([
      { day: '2027-01-10', counts: { tierReached: 1 } },
      { day: '2027-01-11', counts: { tierReached: 2 } },
      { day: '2027-01-11', counts: { tierReached: 3 } },
    ]);
    expect(totals).toEqual({ '2027-01-10': { tierReached: 1 }, '2027-01-11': { tierReached: 5 } });
  });
});

describe('getLastExpiredUsageDay', () => {
  it.each([
    ['2027-01-11', '2025-12-11'],
    ['2027-03-31', '2026-02-28'],
  ])('on %s is %s', (today, expected) => {
    expect(getLastExpiredUsageDay(today)).toBe(expected);
  });
});
