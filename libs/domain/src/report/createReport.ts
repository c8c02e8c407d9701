import { getExpiresAt } from './lifetime';
import type { Report, ReportContent } from './report';

/** Returns a report as its author publishes it: active and without votes. */
export function createReport(
  content: ReportContent,
  fields: Pick<Report, 'id' | 'authorEmoji' | 'createdAt'>,
): Report {
  const counts = { confirmCount: 0, denyCount: 0, flagCount: 0 };
  const expiresAt = getExpiresAt({ ...content, ...fields, ...counts });
  return { ...content, ...fields, ...counts, expiresAt, state: 'active' };
}
