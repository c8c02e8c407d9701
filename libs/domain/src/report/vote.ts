import type { Report } from './report';

export const VOTE_KINDS = ['confirm', 'deny', 'flag'] as const;
export type VoteKind = (typeof VOTE_KINDS)[number];

export const RESOLVING_DENY_COUNT = 3;
export const HIDING_FLAG_COUNT = 5;

/** The id of the vote document, which limits a rider to one vote per report. */
export function getVoteId(reportId: string, userId: string): string {
  return `${reportId}_${userId}`;
}

export function isResolvedByVotes(report: Pick<Report, 'confirmCount' | 'denyCount'>): boolean {
  return report.denyCount >= RESOLVING_DENY_COUNT && report.denyCount > report.confirmCount;
}
