import {
  COLLECTIONS,
  MAX_LISTED_NOTICE_COUNT,
  eventNoticeSchema,
  type CallableRequest,
  type EventNotice,
} from '@gleisfunk/domain';
import {
  Timestamp,
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import type { Unsubscribe } from '../../ports';
import { logError } from '../logError';
import { callFunction } from './callFunction';
import type { ServerListener } from './serverListener';
import { subscribeToQuery } from './subscribeToQuery';

function parseNoticeDocument(snapshot: QueryDocumentSnapshot): EventNotice | null {
  const result = eventNoticeSchema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (!result.success) {
    logError(`Parsing event notice ${snapshot.id}`, result.error);
  }
  return result.data ?? null;
}

/** Includes future notices, so that they are cached before their day. Earliest first. */
export function subscribeToEventNotices(
  firestore: Firestore,
  now: number,
  listener: ServerListener<EventNotice[]>,
): Unsubscribe {
  const notices = query(
    collection(firestore, COLLECTIONS.eventNotices),
    where('endsAt', '>', Timestamp.fromMillis(now)),
    orderBy('endsAt'),
    limit(MAX_LISTED_NOTICE_COUNT),
  );
  return subscribeToQuery(notices, parseNoticeDocument, listener);
}

export async function saveEventNotice(
  functions: Functions,
  request: CallableRequest<'saveEventNotice'>,
): Promise<void> {
  await callFunction(functions, 'saveEventNotice', request);
}

export async function deleteEventNotice(functions: Functions, id: string): Promise<void> {
  await callFunction(functions, 'deleteEventNotice', { id });
}
