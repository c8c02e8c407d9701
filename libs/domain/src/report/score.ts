import type { Report } from './report';

export const RELEVANCE = { trip: 2, followed: 1.5, default: 1 } as const;

/** Returns the remaining fraction of the extended lifetime, from 1 down to 0. */
export function getFreshness(report: Pick<Report, 'createdAt' | 'expiresAt'>, now: number): number {
  const freshness = 1 - (now - report.createdAt) / (report.expiresAt - report.createdAt);
  return Math.min(1, Math.max(0, freshness));
}

export function getReportScore(report: Report, relevance: number, now: number): number {
  const netConfirmCount = Math.max(0, report.confirmCount - report.denyCount);
  return getFreshness(report, now) * (1 + Math.log1p(netConfirmCount)) * relevance;
}

/** Sorts by descending score; ties go to the newer report, then to the lower id. */
export function rankReports<T extends Report>(
  reports: readonly T[],
  getRelevance: (report: T) => number,
  now: number,
): T[] {
  return reports
    .map((report) => ({ report, score: getReportScore(report, getRelevance(report), now) }))
    .sort(
      (a, b) =>
        b.score - a.score ||
        b.report.createdAt - a.report.createdAt ||
        (a.report.id < b.report.id ? -1 : 1),
    )
    .map(({ report }) => report);
}
