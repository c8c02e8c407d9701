import {
  COLLECTIONS,
  MAX_REVIEW_QUEUE_SIZE,
  REVIEW_QUEUE_STATES,
  type CallableRequest,
  type Report,
  type ReportState,
} from '@gleisfunk/domain';
import { collection, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { Unsubscribe } from '../../ports';
import { callFunction } from './callFunction';
import { parseReportDocument } from './reportFeed';
import type { ServerListener } from './serverListener';
import { subscribeToQuery } from './subscribeToQuery';

export function subscribeToReviewQueue(
  firestore: Firestore,
  listener: ServerListener<Report[]>,
): Unsubscribe {
  const flaggedReports = query(
    collection(firestore, COLLECTIONS.reports),
    where('reviewStatus', '==', 'pending'),
    where('state', 'in', REVIEW_QUEUE_STATES),
    orderBy('flagCount', 'desc'),
    limit(MAX_REVIEW_QUEUE_SIZE),
  );
  return subscribeToQuery(flaggedReports, parseReportDocument, listener);
}

/** Resolves to the report's state after the action. */
export async function moderateReport(
  functions: Functions,
  request: CallableRequest<'moderateReport'>,
): Promise<ReportState> {
  const { state } = await callFunction(functions, 'moderateReport', request);
  return state;
}
