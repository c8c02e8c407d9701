import {
  applyModerationAction,
  type CallableRequest,
  type CallableResponse,
} from '@gleisfunk/domain';

import { readRequestedReport, writeReportRecord } from '../reports/reportRecord';
import type { CallerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { loadTimetableIndex } from '../shared/timetable';
import { assertAccountExists } from '../shared/tombstone';
import { logModerationAction } from './moderationLog';

/**
 * `hide` is final and overrides `keep`, so concurrent decisions give the same result in either
 * order. A repeated decision succeeds and is not logged again.
 */
export async function moderateReport(
  context: CallerContext,
  { reportId, action }: CallableRequest<'moderateReport'>,
): Promise<CallableResponse<'moderateReport'>> {
  const { firestore, now, userId } = context;
  const timetableIndex = await loadTimetableIndex(context);
  return firestore.runTransaction(async (transaction) => {
    await assertAccountExists(firestore, transaction, userId);
    const storedReport = await readRequestedReport(firestore, transaction, reportId);
    if (action === 'keep' && storedReport.reviewStatus === 'removed') {
      throw createRefusal('alreadyReviewed', `reportId ${reportId} has reviewStatus removed`);
    }
    const report = applyModerationAction(storedReport, action, now);
    if (report.reviewStatus !== storedReport.reviewStatus) {
      writeReportRecord(firestore, transaction, report, timetableIndex);
      logModerationAction(context, transaction, action, reportId);
    }
    return { state: report.state };
  });
}
