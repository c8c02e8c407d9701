import {
  COLLECTIONS,
  pushTokensSchema,
  type CallableRequest,
  type CallableResponse,
} from '@gleisfunk/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { HandlerContext } from '../shared/context';
import { readDocumentsById } from '../shared/readDocumentsById';
import { commitUnlessConflict } from '../shared/writes';

export async function hasAnyPushToken(firestore: Firestore): Promise<boolean> {
  return !(await firestore.collection(COLLECTIONS.pushTokens).limit(1).get()).empty;
}

/** Returns the token lists that exist, by uid. */
export function readPushTokens(
  firestore: Firestore,
  userIds: readonly string[],
): Promise<Map<string, { tokens: string[] }>> {
  return readDocumentsById(firestore.collection(COLLECTIONS.pushTokens), userIds, pushTokensSchema);
}

/** Does not recreate the document of a deleted account. */
export async function removeAccountToken(
  firestore: Firestore,
  userId: string,
  token: string,
): Promise<void> {
  const reference = firestore.collection(COLLECTIONS.pushTokens).doc(userId);
  await commitUnlessConflict(
    firestore.batch().update(reference, { tokens: FieldValue.arrayRemove(token) }),
  );
}

/**
 * Removes `token` from every account. Only its device knows a token, so the caller needs no session
 * of that account, which can have ended without a sign-out.
 */
export async function deletePushToken(
  { firestore }: HandlerContext,
  { token }: CallableRequest<'deletePushToken'>,
): Promise<CallableResponse<'deletePushToken'>> {
  const { docs } = await firestore
    .collection(COLLECTIONS.pushTokens)
    .where('tokens', 'array-contains', token)
    .get();
  await Promise.all(docs.map(({ id }) => removeAccountToken(firestore, id, token)));
  return {};
}
