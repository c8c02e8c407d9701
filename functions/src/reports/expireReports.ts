import { COLLECTIONS } from '@gleisfunk/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { HandlerContext } from '../shared/context';
import { readPages } from '../shared/paging';
import { countVotes } from './countVotes';

/** Also the number of concurrent commits. */
const PAGE_SIZE = 50;

/** Counts each due report's outstanding votes first, because a confirmation can extend it. */
export async function expireReports(context: HandlerContext): Promise<void> {
  const dueReports = context.firestore
    .collection(COLLECTIONS.reports)
    .where('state', '==', 'active')
    .where('expiresAt', '<=', Timestamp.fromMillis(context.now))
    .orderBy('expiresAt');

  // A failing report must not block the reports behind it in every run.
  const errors: unknown[] = [];
  for await (const reports of readPages(dueReports, PAGE_SIZE)) {
    await Promise.all(
      reports.map(({ id }) => countVotes(context, id).catch((error) => errors.push(error))),
    );
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Expiry failed for ${errors.length} reports`);
  }
}
