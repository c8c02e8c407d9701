import * as z from 'zod/mini';

import { escapeDocumentId } from '../backend/documentId';
import type { Report } from '../report';
import { addCalendarDays, getCityInstant, getCityTime, instantSchema } from '../time';

export const INSPECTION_HISTORY_WEEK_COUNT = 8;
/** With fewer reports in total, the history is not shown. */
export const MIN_INSPECTION_HISTORY_COUNT = 5;

/** A document of `inspectionStats`: the count of one station in one hour of one week. */
export const inspectionStatSchema = z.object({
  stationId: z.string(),
  /** The Monday of the week, as `YYYY-MM-DD`. */
  windowStart: z.string(),
  /** 0 is Monday. */
  weekday: z.int(),
  hour: z.int(),
  count: z.int(),
  /** When the count leaves the rolling window. The TTL policy deletes it some time later. */
  deleteAt: instantSchema,
});
export type InspectionStat = z.infer<typeof inspectionStatSchema>;
export type InspectionBucket = Omit<InspectionStat, 'count'>;

export interface InspectionHistory {
  totalCount: number;
  /** 24 elements. */
  countsByHour: number[];
  /** 7 elements, from Monday. */
  countsByWeekday: number[];
}

export function isCountedInInspectionHistory(
  report: Pick<Report, 'type' | 'state' | 'confirmCount'>,
): boolean {
  return report.type === 'inspection' && report.state === 'expired' && report.confirmCount >= 1;
}

/** Returns the bucket of a report at `stationId` created at `createdAt`. For the server only. */
export function getInspectionBucket(
  stationId: string,
  createdAt: number,
  timeZone: string,
): InspectionBucket {
  const { date, weekday, hour } = getCityTime(createdAt, timeZone);
  const windowEndDate = addCalendarDays(date, INSPECTION_HISTORY_WEEK_COUNT * 7);
  return {
    stationId,
    windowStart: addCalendarDays(date, -weekday),
    weekday,
    hour,
    deleteAt: getCityInstant(windowEndDate, hour, timeZone),
  };
}

export function getInspectionStatId(bucket: InspectionBucket): string {
  const { stationId, windowStart, weekday, hour } = bucket;
  return `${escapeDocumentId(stationId)}_${windowStart}_${weekday}_${hour}`;
}

/** Sums the `stats` of one station over the last 8 weeks. Returns `null` below the minimum. */
export function summarizeInspectionStats(
  stats: readonly InspectionStat[],
  now: number,
): InspectionHistory | null {
  const currentStats = stats.filter((stat) => now < stat.deleteAt);
  const totalCount = sumCounts(currentStats);
  if (totalCount < MIN_INSPECTION_HISTORY_COUNT) {
    return null;
  }
  const sumCountsBy = (field: 'hour' | 'weekday', length: number): number[] =>
    Array.from({ length }, (_, value) =>
      sumCounts(currentStats.filter((stat) => stat[field] === value)),
    );
  return {
    totalCount,
    countsByHour: sumCountsBy('hour', 24),
    countsByWeekday: sumCountsBy('weekday', 7),
  };
}

function sumCounts(stats: readonly InspectionStat[]): number {
  return stats.reduce((sum, stat) => sum + stat.count, 0);
}
