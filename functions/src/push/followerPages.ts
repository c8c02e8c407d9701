import { COLLECTIONS, type FollowTarget } from '@gleisfunk/domain';
import { Filter, type Firestore } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

/** Also bounds the concurrent token queries, and the followers that a crash can skip. */
const FOLLOWER_PAGE_SIZE = 100;

/** Both ends of a page are uids. `start` is exclusive; `end` is `null` on the last page. */
export interface FollowerPage {
  userIds: string[];
  start: string;
  end: string | null;
}

/**
 * Reads the followers of all `targets` in uid order. A rider who follows several of them is in
 * exactly one page, because the next page starts after that uid.
 */
export async function readFollowerPage(
  firestore: Firestore,
  targets: readonly FollowTarget[],
  start: string,
): Promise<FollowerPage> {
  const targetFilters = targets.map(({ targetType, targetId }) =>
    Filter.and(
      Filter.where('targetType', '==', targetType),
      Filter.where('targetId', '==', targetId),
    ),
  );
  const follows = await firestore
    .collection(COLLECTIONS.follows)
    .where(Filter.or(...targetFilters))
    .orderBy('userId')
    .startAfter(start)
    .limit(FOLLOWER_PAGE_SIZE)
    .get();
  const userIds = follows.docs.map((follow) => z.string().parse(follow.get('userId')));
  return { userIds: [...new Set(userIds)], start, end: userIds[FOLLOWER_PAGE_SIZE - 1] ?? null };
}
