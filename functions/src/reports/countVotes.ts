import { applyVotes, COLLECTIONS, expireReportIfDue, VOTE_KINDS } from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { awardReliablePoint } from '../badges/awardReliablePoint';
import type { HandlerContext } from '../shared/context';
import { loadTimetableIndex } from '../shared/timetable';
import { getReportReference, parseReportRecord, writeReportRecord } from './reportRecord';

const VOTE_BATCH_SIZE = 400;

const voteKindSchema = z.enum(VOTE_KINDS);

/**
 * Applies all uncounted votes of a report, then expires it if it is due. Idempotent. Counting in
 * batches keeps a burst of votes from queueing one transaction each on the report.
 */
export async function countVotes(context: HandlerContext, reportId: string): Promise<void> {
  const timetableIndex = await loadTimetableIndex(context);
  let hasMoreVotes = true;
  while (hasMoreVotes) {
    hasMoreVotes = await context.firestore.runTransaction((transaction) =>
      countVoteBatch(context, transaction, reportId, timetableIndex),
    );
  }
}

/** Returns whether uncounted votes can remain. */
async function countVoteBatch(
  context: HandlerContext,
  transaction: Transaction,
  reportId: string,
  timetableIndex: TimetableIndex,
): Promise<boolean> {
  const { firestore, now } = context;
  const storedReport = parseReportRecord(
    await transaction.get(getReportReference(firestore, reportId)),
  );
  if (storedReport === null) {
    return false;
  }
  const votes = await transaction.get(
    firestore
      .collection(COLLECTIONS.votes)
      .where('reportId', '==', reportId)
      .where('isCounted', '==', false)
      .orderBy('createdAt')
      .limit(VOTE_BATCH_SIZE),
  );
  const kinds = votes.docs.map((vote) => voteKindSchema.parse(vote.get('kind')));
  const { report: votedReport, isPointEarned } = applyVotes(storedReport, kinds);
  const hasMoreVotes = votes.size === VOTE_BATCH_SIZE;
  const report = hasMoreVotes ? votedReport : expireReportIfDue(votedReport, now);

  if (isPointEarned) {
    const { timeZone } = timetableIndex.timetable.metadata;
    await awardReliablePoint(context, transaction, reportId, timeZone);
  }
  if (report !== storedReport) {
    writeReportRecord(firestore, transaction, report, timetableIndex);
  }
  votes.forEach((vote) => transaction.update(vote.ref, { isCounted: true }));
  return hasMoreVotes;
}
