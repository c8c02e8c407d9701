import { REPORT_TYPES } from '@gleisfunk/domain';
import * as z from 'zod/mini';

export const alertSourceSchema = z.enum(['trip', 'follow']);
export type AlertSource = z.infer<typeof alertSourceSchema>;

/** An alert for one report. The texts are translated and never contain the report's comment. */
export const reportAlertSchema = z.object({
  reportId: z.string(),
  reportType: z.enum(REPORT_TYPES),
  title: z.string(),
  body: z.string(),
});
export type ReportAlert = z.infer<typeof reportAlertSchema>;

export const recentAlertSchema = z.extend(reportAlertSchema, {
  source: alertSourceSchema,
  raisedAt: z.number(),
});
export type RecentAlert = z.infer<typeof recentAlertSchema>;
