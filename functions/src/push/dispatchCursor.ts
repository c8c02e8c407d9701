import { COLLECTIONS, DOCUMENT_SCHEMA_VERSION, RETENTION_DAYS } from '@gleisfunk/domain';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import type { HandlerContext } from '../shared/context';
import { getDeleteAt } from '../shared/timeToLive';
import type { FollowerPage } from './followerPages';

/** Sorts before every uid. */
const INITIAL_CURSOR = '';

/** Returns the start of the next page, or `null` once dispatch is complete. */
export async function readDispatchCursor(
  firestore: Firestore,
  reportId: string,
): Promise<string | null> {
  return parseCursor(await getDispatchReference(firestore, reportId).get());
}

/** Moves the cursor past `page`, unless another delivery of the trigger has moved it already. */
export async function completeFollowerPage(
  { firestore, now }: HandlerContext,
  reportId: string,
  page: FollowerPage,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const dispatch = await transaction.get(getDispatchReference(firestore, reportId));
    if (parseCursor(dispatch) === page.start) {
      transaction.set(dispatch.ref, {
        schemaVersion: DOCUMENT_SCHEMA_VERSION,
        cursor: page.end,
        deleteAt: getDeleteAt(now, RETENTION_DAYS.pushDispatch),
      });
    }
  });
}

function getDispatchReference(firestore: Firestore, reportId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.pushDispatches).doc(reportId);
}

function parseCursor(dispatch: DocumentSnapshot): string | null {
  return dispatch.exists ? z.nullable(z.string()).parse(dispatch.get('cursor')) : INITIAL_CURSOR;
}
