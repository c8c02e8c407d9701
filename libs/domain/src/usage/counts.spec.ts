import { addUsageEvent, dropExpiredUsageDays, mergeUsageCounts } from './counts';

describe('addUsageEvent', () => {
  it('counts each day separately', () => {
    const days = addUsageEvent({ '2027-01-10': { tierReached: 2 } }, '2027-01-11', {
      name: 'tierReached',
    });
    expect(days).toEqual({ '2027-01-10': { tierReached: 2 }, '2027-01-11': { tierReached: 1 } });
  });

  it('stops at 1,000', () => {
    const days = { '2027-01-11': { tierReached: 1000 } };
    expect(addUsageEvent(days, '2027-01-11', { name: 'tierReached' })).toEqual(days);
  });
});

describe('mergeUsageCounts', () => {
  it('sums by key', () => {
    expect(mergeUsageCounts([{ a: 1, b: 2 }, { b: 3 }, {}])).toEqual({ a: 1, b: 5 });
  });
});

describe('dropExpiredUsageDays', () => {
  it.each([
    ['2027-01-04', false],
    ['2027-01-05', true],
    ['2027-01-12', true],
    ['2027-01-13', false],
  ])('on 2027-01-11, keeps %s: %s', (day, isKept) => {
    expect(day in dropExpiredUsageDays({ [day]: { tierReached: 1 } }, '2027-01-11')).toBe(isKept);
  });
});
