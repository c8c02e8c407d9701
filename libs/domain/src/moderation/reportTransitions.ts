import { RELIABLE_CONFIRM_COUNT } from '../badge';
import {
  getExpiresAt,
  HIDING_FLAG_COUNT,
  isResolvedByVotes,
  type Report,
  type VoteKind,
} from '../report';
import type { ModerationAction, ReviewStatus } from './review';

export interface ReviewedReport extends Report {
  reviewStatus: ReviewStatus;
}

export interface VoteResult<T> {
  report: T;
  isPointEarned: boolean;
}

/**
 * Applies `kinds` one by one, so the result does not depend on how votes are batched. A vote
 * that is counted after the report has ended changes its counter but not its state.
 */
export function applyVotes<T extends ReviewedReport>(
  initialReport: T,
  kinds: readonly VoteKind[],
): VoteResult<T> {
  let report = initialReport;
  let isPointEarned = false;
  for (const kind of kinds) {
    report = endReportByVotes(countVote(report, kind));
    isPointEarned ||=
      kind === 'confirm' &&
      report.confirmCount === RELIABLE_CONFIRM_COUNT &&
      report.state === 'active';
  }
  return { report, isPointEarned };
}

export function expireReportIfDue<T extends Report>(report: T, now: number): T {
  return report.state === 'active' && now >= report.expiresAt
    ? { ...report, state: 'expired' }
    : report;
}

/** `keep` gives a hidden report the state that it would have without its flags. */
export function applyModerationAction<T extends ReviewedReport>(
  report: T,
  action: ModerationAction,
  now: number,
): T {
  if (action === 'hide') {
    return { ...report, state: 'hidden', reviewStatus: 'removed' };
  }
  const state = report.state === 'hidden' ? 'active' : report.state;
  return expireReportIfDue(endReportByVotes({ ...report, state, reviewStatus: 'kept' }), now);
}

function countVote<T extends ReviewedReport>(report: T, kind: VoteKind): T {
  switch (kind) {
    case 'confirm': {
      const confirmCount = report.confirmCount + 1;
      return { ...report, confirmCount, expiresAt: getExpiresAt({ ...report, confirmCount }) };
    }
    case 'deny':
      return { ...report, denyCount: report.denyCount + 1 };
    case 'flag': {
      const reviewStatus = report.reviewStatus === 'unflagged' ? 'pending' : report.reviewStatus;
      return { ...report, flagCount: report.flagCount + 1, reviewStatus };
    }
  }
}

function endReportByVotes<T extends ReviewedReport>(report: T): T {
  if (report.state !== 'active') {
    return report;
  }
  if (report.flagCount >= HIDING_FLAG_COUNT && report.reviewStatus !== 'kept') {
    return { ...report, state: 'hidden' };
  }
  return isResolvedByVotes(report) ? { ...report, state: 'resolved' } : report;
}
