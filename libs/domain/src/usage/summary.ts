import { addCalendarDays } from '../time';
import { mergeUsageCounts, type DailyUsageCounts, type UsageCounts } from './counts';
import {
  countUsageEvents,
  getUsageBreakdown,
  getUsageRate,
  maskCount,
  type UsageEventFilter,
} from './figures';
import {
  USAGE_PERIODS,
  type UsagePeriod,
  type UsageRate,
  type UsageSeries,
  type UsageSummary,
} from './summarySchema';

const PUBLISHED_REPORTS: UsageEventFilter = { name: 'outboxEntrySent', entry: 'report' };

/** Returns the first day that a summary of any period reads, its comparison included. */
export function getFirstSummarizedDay(today: string): string {
  return addCalendarDays(today, 1 - 2 * Math.max(...USAGE_PERIODS));
}

function getSeries(
  totals: DailyUsageCounts,
  days: readonly string[],
  filter: UsageEventFilter,
): UsageSeries {
  const sumDays = (selectedDays: readonly string[]): number =>
    selectedDays.reduce((sum, day) => sum + countUsageEvents(totals[day] ?? {}, filter), 0);
  const completeDays = days.slice(0, -1);
  const current = maskCount(sumDays(completeDays));
  const previous = maskCount(
    sumDays(completeDays.map((day) => addCalendarDays(day, -days.length))),
  );
  const dailyAverage = maskCount((current ?? 0) / completeDays.length);
  return {
    days: days.map((day) => ({ day, count: maskCount(sumDays([day])) })),
    total: maskCount(sumDays(days)),
    dailyAverage: dailyAverage && Math.round(dailyAverage),
    change: current === null || previous === null ? null : current / previous - 1,
  };
}

function getTripFunnel(counts: UsageCounts): UsageSummary['tripFunnel'] {
  const started: UsageEventFilter = { name: 'tripStarted' };
  return {
    started: getUsageRate(counts, started, started),
    boarded: getUsageRate(counts, { name: 'tripBoarded' }, started),
    arrived: getUsageRate(counts, { name: 'tripEnded', reason: 'arrived' }, started),
  };
}

function getReportFunnel(counts: UsageCounts): UsageSummary['reportFunnel'] {
  const started: UsageEventFilter = { name: 'reportStarted' };
  return {
    started: getUsageRate(counts, started, started),
    submitted: getUsageRate(counts, { name: 'reportSubmitted' }, started),
    published: getUsageRate(counts, PUBLISHED_REPORTS, started),
  };
}

function getAlertOpenRates(counts: UsageCounts): UsageSummary['alertOpenRates'] {
  const getOpenRate = (filter: { source?: 'trip' | 'follow' }): UsageRate =>
    getUsageRate(counts, { name: 'alertOpened', ...filter }, { name: 'alertRaised', ...filter });
  return {
    all: getOpenRate({}),
    trip: getOpenRate({ source: 'trip' }),
    follow: getOpenRate({ source: 'follow' }),
  };
}

function getSuccessRates(counts: UsageCounts): UsageSummary['successRates'] {
  function getGrantRate(permission: 'location' | 'notifications'): UsageRate {
    const answered = { name: 'permissionAnswered', permission } as const;
    return getUsageRate(counts, { ...answered, outcome: 'granted' }, answered);
  }
  const searches = { name: 'searchCompleted' } as const;
  return {
    search: getUsageRate(counts, { ...searches, outcome: 'result' }, searches),
    location: getGrantRate('location'),
    notifications: getGrantRate('notifications'),
  };
}

export function summarizeUsage(
  totals: DailyUsageCounts,
  today: string,
  period: UsagePeriod,
): UsageSummary {
  const firstDay = addCalendarDays(today, 1 - period);
  const days = Array.from({ length: period }, (_, index) => addCalendarDays(firstDay, index));
  const counts = mergeUsageCounts(days.map((day) => totals[day] ?? {}));
  return {
    firstDay,
    lastDay: today,
    hasCounts: Object.keys(counts).length > 0,
    series: {
      activeDevices: getSeries(totals, days, { name: 'deviceActive' }),
      trips: getSeries(totals, days, { name: 'tripStarted' }),
      reports: getSeries(totals, days, PUBLISHED_REPORTS),
    },
    tripFunnel: getTripFunnel(counts),
    reportFunnel: getReportFunnel(counts),
    alertOpenRates: getAlertOpenRates(counts),
    successRates: getSuccessRates(counts),
    breakdowns: {
      tripEndings: getUsageBreakdown(counts, 'tripEnded', 'reason'),
      reportRefusals: getUsageBreakdown(counts, 'reportRefused', 'reason'),
      languages: getUsageBreakdown(counts, 'deviceActive', 'language'),
      platforms: getUsageBreakdown(counts, 'deviceActive', 'platform'),
      screens: getUsageBreakdown(counts, 'screenViewed', 'screen'),
    },
  };
}
