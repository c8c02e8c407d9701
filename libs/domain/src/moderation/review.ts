import type { Report, ReportState } from '../report';

export const MODERATION_ACTIONS = ['hide', 'keep'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** The server's field `reviewStatus` on a report: `pending` from the first flag to a decision. */
export const REVIEW_STATUSES = ['unflagged', 'pending', 'kept', 'removed'] as const;
export type ReviewStatus = (typeof REVIEW_STATUSES)[number];

/** The queue lists reports with the `reviewStatus` `pending` in one of these states. */
export const REVIEW_QUEUE_STATES: readonly ReportState[] = ['hidden', 'active'];
export const MAX_REVIEW_QUEUE_SIZE = 100;

/** Hidden reports come first, then those with more flags, then newer ones. */
export function sortReviewQueue<T extends Report>(reports: readonly T[]): T[] {
  return [...reports].sort(
    (a, b) =>
      Number(b.state === 'hidden') - Number(a.state === 'hidden') ||
      b.flagCount - a.flagCount ||
      b.createdAt - a.createdAt,
  );
}
