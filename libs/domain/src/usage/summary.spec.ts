import { addCalendarDays } from '../time';
import type { UsageCounts } from './counts';
import { getFirstSummarizedDay, summarizeUsage } from './summary';

const TODAY = '2027-01-11';

function summarizeToday(counts: UsageCounts) {
  return summarizeUsage({ [TODAY]: counts }, TODAY, 7);
}

/** `deviceCounts` ends with today. */
function summarizeDevices(deviceCounts: number[]) {
  const totals = deviceCounts.map((count, index) => [
    addCalendarDays(TODAY, index + 1 - deviceCounts.length),
    { 'deviceActive:de:ios': count },
  ]);
  return summarizeUsage(Object.fromEntries(totals), TODAY, 7).series.activeDevices;
}

describe('summarizeUsage', () => {
  it.each([
    [7, '2027-01-05'],
    [30, '2026-12-13'],
  ] as const)('starts %d days on %s', (period, firstDay) => {
    expect(summarizeUsage({}, TODAY, period)).toMatchObject({ firstDay, lastDay: TODAY });
  });

  it('ignores a day before the period', () => {
    expect(summarizeUsage({ '2027-01-04': { tierReached: 9 } }, TODAY, 7).hasCounts).toBe(false);
  });

  it('masks a day under 5, also a day without counts', () => {
    const counts = summarizeDevices([0, 4, 5]).days.map(({ count }) => count);
    expect(counts).toEqual([null, null, null, null, null, null, 5]);
  });

  it('includes masked days in the total', () => {
    expect(summarizeDevices([4, 4, 4]).total).toBe(12);
  });

  it('averages the complete days', () => {
    expect(summarizeDevices([10, 10, 10, 20, 20, 20, 1]).dailyAverage).toBe(15);
  });

  it('masks an average that would round up to 5', () => {
    expect(summarizeDevices([5, 5, 5, 5, 5, 4, 5]).dailyAverage).toBeNull();
  });

  it('compares the complete days with the same days of the period before', () => {
    const previousWeek = [10, 10, 10, 10, 10, 10, 500];
    expect(summarizeDevices([...previousWeek, 15, 15, 15, 15, 15, 15, 1]).change).toBe(0.5);
  });

  it('has no change without a period before', () => {
    expect(summarizeDevices([15, 15, 15, 15, 15, 15, 1]).change).toBeNull();
  });

  it('relates each trip step to the started trips', () => {
    const { tripFunnel } = summarizeToday({
      'tripStarted:station:open': 30,
      'tripStarted:recent:chosen': 10,
      'tripBoarded:tap': 20,
      'tripEnded:arrived': 10,
      'tripEnded:manual': 25,
    });
    expect(Object.values(tripFunnel).map(({ ratio }) => ratio)).toEqual([1, 0.5, 0.25]);
  });

  it('counts no vote as a published report', () => {
    const { reportFunnel } = summarizeToday({
      'outboxEntrySent:report:immediate': 6,
      'outboxEntrySent:report:delayed': 2,
      'outboxEntrySent:vote:immediate': 50,
    });
    expect(reportFunnel.published.count).toBe(8);
  });

  it('gives the alert open rate for each source and for both', () => {
    const { alertOpenRates } = summarizeToday({
      'alertRaised:trip': 20,
      'alertOpened:trip': 10,
      'alertRaised:follow': 80,
      'alertOpened:follow': 20,
    });
    expect(alertOpenRates).toMatchObject({
      all: { ratio: 0.3 },
      trip: { ratio: 0.5 },
      follow: { ratio: 0.25 },
    });
  });

  it('gives no ratio from which a masked count follows', () => {
    const { alertOpenRates } = summarizeToday({ 'alertRaised:trip': 100, 'alertOpened:trip': 3 });
    expect(alertOpenRates.trip).toEqual({ count: null, total: 100, ratio: null });
  });

  it('caps a ratio at 1', () => {
    const { alertOpenRates } = summarizeToday({ 'alertRaised:trip': 5, 'alertOpened:trip': 6 });
    expect(alertOpenRates.trip.ratio).toBe(1);
  });

  it('splits languages among the unmasked ones, largest first', () => {
    const { breakdowns } = summarizeToday({
      'deviceActive:de:ios': 10,
      'deviceActive:tr:ios': 10,
      'deviceActive:tr:android': 20,
      'deviceActive:es:ios': 4,
    });
    expect(breakdowns.languages.entries).toEqual([
      { value: 'tr', count: 30, share: 0.75 },
      { value: 'de', count: 10, share: 0.25 },
      { value: 'en', count: null, share: null },
      { value: 'es', count: null, share: null },
    ]);
  });
});

describe('getFirstSummarizedDay', () => {
  it('covers two periods of 30 days', () => {
    expect(getFirstSummarizedDay(TODAY)).toBe('2026-11-13');
  });
});
