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
import { callFunction } from './callFunction';
import { parseDocumentData } from './parseDocumentData';
import type { ServerListener } from './serverListener';
import { subscribeToQuery } from './subscribeToQuery';

function parseNoticeDocument(snapshot: QueryDocumentSnapshot): EventNotice | null {
  return parseDocumentData(eventNoticeSchema, snapshot, snapshot.data());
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
