import { COLLECTIONS, type FollowTarget } from '@gleisfunk/domain';
import { Filter, type Firestore } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

/** Also bounds the concurrent sends, and the followers that a retry can notify twice. */
export const FOLLOWER_PAGE_SIZE = 1000;

/** Holds the uids from `start` to `end`. `end` is exclusive, and `null` on the last page. */
export interface FollowerPage {
  userIds: string[];
  start: string;
  end: string | null;
}

/**
 * Reads the followers of all `targets` in uid order. A rider who follows several of them is in
 * exactly one page, because pages are ranges of uids.
 */
export async function readFollowerPage(
  firestore: Firestore,
  targets: readonly FollowTarget[],
  start: string,
): Promise<FollowerPage> {
  const follows = await firestore
    .collection(COLLECTIONS.follows)
    .where(
      Filter.or(
        ...targets.map(({ targetType, targetId }) =>
          Filter.and(
            Filter.where('targetType', '==', targetType),
            Filter.where('targetId', '==', targetId),
          ),
        ),
      ),
    )
    .orderBy('userId')
    .startAt(start)
    .limit(FOLLOWER_PAGE_SIZE)
    .get();
  const userIds = [
    ...new Set(follows.docs.map((follow) => z.string().parse(follow.get('userId')))),
  ];
  if (follows.size < FOLLOWER_PAGE_SIZE) {
    return { userIds, start, end: null };
  }
  // The limit can have cut off follows of the last uid, so that uid opens the next page.
  const [lastUserId = '', nextUserId = ''] = userIds.slice(-2);
  return { userIds: userIds.slice(0, -1), start, end: getSeparator(lastUserId, nextUserId) };
}

/**
 * Returns the shortest prefix of `nextUserId` that sorts after `lastUserId`: a few characters for
 * random uids. The stored cursor thus holds no uid that account deletion would have to remove.
 */
function getSeparator(lastUserId: string, nextUserId: string): string {
  const differenceIndex = [...nextUserId].findIndex(
    (character, index) => character !== lastUserId[index],
  );
  return nextUserId.slice(0, differenceIndex + 1);
}
