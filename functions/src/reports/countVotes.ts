import { applyVotes, COLLECTIONS, expireReportIfDue, VOTE_KINDS } from '@gleisfunk/domain';
import type { TimetableIndex } from '@gleisfunk/timetable';
import * as z from 'zod/mini';

import { awardReliablePoint } from '../badges/awardReliablePoint';
import type { HandlerContext } from '../shared/context';
import { loadTimetableIndex } from '../shared/timetable';
import { commitUnlessConflict } from '../shared/writes';
import { getReportReference, parseReportRecord, writeReportRecord } from './reportRecord';

const VOTE_BATCH_SIZE = 400;
const MAX_ATTEMPT_COUNT = 100;

const voteKindSchema = z.enum(VOTE_KINDS);

/**
 * Applies all uncounted votes of a report, then expires it if it is due. Idempotent.
 *
 * The commit has preconditions instead of a transaction's locks. In a burst of votes, concurrent
 * transactions on one report deadlock and block the voters' own writes, whereas of concurrent
 * conditional commits one always succeeds and counts the votes of the others.
 */
export async function countVotes(context: HandlerContext, reportId: string): Promise<void> {
  const timetableIndex = await loadTimetableIndex(context);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    if (await countVoteBatch(context, reportId, timetableIndex)) {
      return;
    }
  }
  throw new Error(`reportId ${reportId} has uncounted votes after ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Returns `false` if votes remain, after a conflict or a full batch. */
async function countVoteBatch(
  context: HandlerContext,
  reportId: string,
  timetableIndex: TimetableIndex,
): Promise<boolean> {
  const { firestore, now } = context;
  // The report is read first, so its precondition also covers the votes.
  const storedReport = parseReportRecord(await getReportReference(firestore, reportId).get());
  if (storedReport === null) {
    return true;
  }
  const votes = await firestore
    .collection(COLLECTIONS.votes)
    .where('reportId', '==', reportId)
    .where('isCounted', '==', false)
    .orderBy('createdAt')
    .limit(VOTE_BATCH_SIZE)
    .get();
  const kinds = votes.docs.map((vote) => voteKindSchema.parse(vote.get('kind')));
  const { report: votedReport, isPointEarned } = applyVotes(storedReport, kinds);
  const isLastBatch = votes.size < VOTE_BATCH_SIZE;
  const report = isLastBatch ? expireReportIfDue(votedReport, now) : votedReport;
  if (report === storedReport) {
    return true;
  }

  const batch = firestore.batch();
  writeReportRecord(firestore, batch, report, timetableIndex);
  votes.forEach((vote) => batch.update(vote.ref, { isCounted: true }));
  if (isPointEarned) {
    await awardReliablePoint(context, batch, reportId, timetableIndex.timetable.metadata.timeZone);
  }
  return (await commitUnlessConflict(batch)) && isLastBatch;
}
