import { isReportActive, type CallableRequest, type CallableResponse } from '@gleisfunk/domain';

import type { CallerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import {
  getOwnerReference,
  getReportReference,
  parseAuthorId,
  readRequestedReport,
} from './reportRecord';

/** Resolves the caller's own report. A repeated call succeeds. */
export function withdrawReport(
  { firestore, now, userId }: CallerContext,
  { reportId }: CallableRequest<'withdrawReport'>,
): Promise<CallableResponse<'withdrawReport'>> {
  return firestore.runTransaction(async (transaction) => {
    const report = await readRequestedReport(firestore, transaction, reportId);
    const authorId = parseAuthorId(await transaction.get(getOwnerReference(firestore, reportId)));
    if (authorId !== userId) {
      throw createRefusal('notAuthor', `The caller is not the author of reportId ${reportId}`);
    }
    if (isReportActive(report, now)) {
      transaction.update(getReportReference(firestore, reportId), { state: 'resolved' });
    } else if (report.state !== 'resolved') {
      throw createRefusal('reportEnded', `reportId ${reportId} is expired or hidden`);
    }
    return {};
  });
}
