import { DAY_MS } from '@gleisfunk/domain';
import * as z from 'zod/mini';

import {
  alertSourceSchema,
  alertTextSchema,
  createAlertTexts,
  recentAlertSchema,
  type ReportAlert,
} from './alert';

const RETENTION_MS = DAY_MS;
const MAX_RECENT_ALERT_COUNT = 50;

const alertRecordSchema = z.object({ source: alertSourceSchema, raisedAt: z.number() });
type AlertRecord = z.infer<typeof alertRecordSchema>;

export const alertHistorySchema = z.object({
  /** Newest first, one per report, for a day. */
  recentAlerts: z.array(recentAlertSchema),
  /** The once-per-report record. Clearing `recentAlerts` keeps it. */
  recordsByReportId: z.record(z.string(), alertRecordSchema),
});
export type AlertHistory = z.infer<typeof alertHistorySchema>;

const version1Schema = z.extend(alertHistorySchema, {
  recentAlerts: z.array(
    z.extend(z.omit(recentAlertSchema, { texts: true }), alertTextSchema.shape),
  ),
});

/** Version 1 stored an alert's text in one language, which thus stands in for all. */
export function migrateHistoryFromVersion1(data: unknown): AlertHistory {
  const { recentAlerts, recordsByReportId } = version1Schema.parse(data);
  return {
    recentAlerts: recentAlerts.map(({ title, body, ...alert }) => ({
      ...alert,
      texts: createAlertTexts(() => ({ title, body })),
    })),
    recordsByReportId,
  };
}

export const EMPTY_HISTORY: AlertHistory = { recentAlerts: [], recordsByReportId: {} };

export function addAlerts(
  history: AlertHistory,
  alerts: readonly ReportAlert[],
  record: AlertRecord,
): AlertHistory {
  const records = Object.fromEntries(alerts.map(({ reportId }) => [reportId, record]));
  const recentAlerts = [
    ...alerts.map((alert) => ({ ...alert, ...record })),
    ...history.recentAlerts.filter(({ reportId }) => !(reportId in records)),
  ];
  return {
    recentAlerts: recentAlerts.slice(0, MAX_RECENT_ALERT_COUNT),
    recordsByReportId: { ...history.recordsByReportId, ...records },
  };
}

export function filterHistory(
  history: AlertHistory,
  isRetained: (record: AlertRecord) => boolean,
): AlertHistory {
  const records = Object.entries(history.recordsByReportId);
  return {
    recentAlerts: history.recentAlerts.filter(isRetained),
    recordsByReportId: Object.fromEntries(records.filter(([, record]) => isRetained(record))),
  };
}

export function removeOldEntries(history: AlertHistory, now: number): AlertHistory {
  return filterHistory(history, ({ raisedAt }) => now - raisedAt < RETENTION_MS);
}
