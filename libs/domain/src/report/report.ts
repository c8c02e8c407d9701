import * as z from 'zod/mini';

/** Ordered by severity: a group of reports takes the color of its first type in this array. */
export const REPORT_TYPES = ['disruption', 'delay', 'crowding', 'inspection'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_STATES = ['active', 'expired', 'resolved', 'hidden'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

/** Upper bound of a query for reports; firestore.rules repeats it. */
export const MAX_LISTED_REPORT_COUNT = 500;

/** The fields that the author chooses. Exactly one of `stationId` and the point is set. */
export const reportContentSchema = z.object({
  type: z.enum(REPORT_TYPES),
  stationId: z.nullable(z.string()),
  pointLat: z.nullable(z.number()),
  pointLon: z.nullable(z.number()),
  lineId: z.nullable(z.string()),
  direction: z.nullable(z.string()),
  delayMin: z.nullable(z.int()),
  comment: z.nullable(z.string()),
});
export type ReportContent = z.infer<typeof reportContentSchema>;

/**
 * Times are epoch milliseconds. The document `reports/{id}` has no `id` field, stores the times
 * as Firestore timestamps and adds `schemaVersion`.
 */
export const reportSchema = z.extend(reportContentSchema, {
  id: z.string(),
  authorEmoji: z.string(),
  createdAt: z.number(),
  expiresAt: z.number(),
  confirmCount: z.int(),
  denyCount: z.int(),
  flagCount: z.int(),
  state: z.enum(REPORT_STATES),
});
export type Report = z.infer<typeof reportSchema>;

export type ReportOrigin = 'station' | 'mapPoint';

export function getReportOrigin(report: Pick<Report, 'stationId'>): ReportOrigin {
  return report.stationId === null ? 'mapPoint' : 'station';
}

export function getMostSevereType(reports: readonly Pick<Report, 'type'>[]): ReportType | null {
  return REPORT_TYPES.find((type) => reports.some((report) => report.type === type)) ?? null;
}
