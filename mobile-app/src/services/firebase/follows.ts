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
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { Unsubscribe } from '../../ports';
import { createServerObserver, type ServerListener } from './serverListener';

export function subscribeToFollows(
  firestore: Firestore,
  uid: string,
  listener: ServerListener<Follow[]>,
): Unsubscribe {
  return onSnapshot(
    query(collection(firestore, COLLECTIONS.follows), where('userId', '==', uid)),
    { includeMetadataChanges: true },
    createServerObserver(listener, (snapshot: QuerySnapshot) =>
      snapshot.docs.map((follow) =>
        followSchema.parse(follow.data({ serverTimestamps: 'estimate' })),
      ),
    ),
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
