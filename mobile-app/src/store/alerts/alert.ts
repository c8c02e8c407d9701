import { LOCALES, REPORT_TYPES } from '@gleisfunk/domain';
import * as z from 'zod/mini';

import { getTranslator, type Translate } from '../../i18n/translator';

export const alertSourceSchema = z.enum(['trip', 'follow']);
export type AlertSource = z.infer<typeof alertSourceSchema>;

export const alertTextSchema = z.object({ title: z.string(), body: z.string() });
type AlertText = z.infer<typeof alertTextSchema>;

/**
 * An alert for one report. It holds its text in every language, because it outlives the report and
 * the trip that the text is composed from. No text contains the report's comment.
 */
export const reportAlertSchema = z.object({
  reportId: z.string(),
  reportType: z.enum(REPORT_TYPES),
  texts: z.record(z.enum(LOCALES), alertTextSchema),
});
export type ReportAlert = z.infer<typeof reportAlertSchema>;

export const recentAlertSchema = z.extend(reportAlertSchema, {
  source: alertSourceSchema,
  raisedAt: z.number(),
});
export type RecentAlert = z.infer<typeof recentAlertSchema>;

export function createAlertTexts(composeText: (t: Translate) => AlertText): ReportAlert['texts'] {
  return {
    de: composeText(getTranslator('de')),
    en: composeText(getTranslator('en')),
    es: composeText(getTranslator('es')),
    tr: composeText(getTranslator('tr')),
  };
}
