import {
  COLLECTIONS,
  DOCUMENT_SCHEMA_VERSION,
  followSchema,
  getFollowId,
  type Follow,
  type FollowTarget,
} from '@gleisfunk/domain';
import {
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore';

import type { Unsubscribe } from '../../ports';
import type { ServerListener } from './serverListener';
import { subscribeToQuery } from './subscribeToQuery';

export function subscribeToFollows(
  firestore: Firestore,
  uid: string,
  listener: ServerListener<Follow[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(collection(firestore, COLLECTIONS.follows), where('userId', '==', uid)),
    (follow) => followSchema.parse(follow.data({ serverTimestamps: 'estimate' })),
    listener,
  );
}

/** Offline, the promise stays pending until the SDK has delivered the write. */
export function writeFollow(
  firestore: Firestore,
  uid: string,
  { targetType, targetId }: FollowTarget,
  isFollowed: boolean,
): Promise<void> {
  const reference = doc(firestore, COLLECTIONS.follows, getFollowId(uid, { targetType, targetId }));
  if (!isFollowed) {
    return deleteDoc(reference);
  }
  return setDoc(reference, {
    userId: uid,
    targetType,
    targetId,
    createdAt: serverTimestamp(),
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
  });
}
