import { COLLECTIONS, DOCUMENT_SCHEMA_VERSION, RETENTION_DAYS } from '@gleisfunk/domain';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import type { HandlerContext } from '../shared/context';
import { getDeleteAt } from '../shared/timeToLive';
import type { FollowerPage } from './followerPages';

/** Sorts before every uid. */
const INITIAL_CURSOR = '';

/** Returns the uid after which dispatch continues, or `null` once it is complete. */
export async function readDispatchCursor(
  firestore: Firestore,
  reportId: string,
): Promise<string | null> {
  return parseCursor(await getDispatchReference(firestore, reportId).get());
}

/** Moves the cursor past `page`. Returns `false` if another delivery of the trigger did so first. */
export function claimFollowerPage(
  { firestore, now }: HandlerContext,
  reportId: string,
  page: FollowerPage,
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const dispatch = await transaction.get(getDispatchReference(firestore, reportId));
    if (parseCursor(dispatch) !== page.start) {
      return false;
    }
    transaction.set(dispatch.ref, createDispatchDocument(page.end, now));
    return true;
  });
}

/** Marks the dispatch complete, which also clears the uid that an interrupted run left in it. */
export async function cancelDispatch(
  { firestore, now }: HandlerContext,
  reportId: string,
): Promise<void> {
  await getDispatchReference(firestore, reportId).set(createDispatchDocument(null, now));
}

function createDispatchDocument(cursor: string | null, now: number): DocumentData {
  return {
    schemaVersion: DOCUMENT_SCHEMA_VERSION,
    cursor,
    deleteAt: getDeleteAt(now, RETENTION_DAYS.pushDispatch),
  };
}

function getDispatchReference(firestore: Firestore, reportId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.pushDispatches).doc(reportId);
}

function parseCursor(dispatch: DocumentSnapshot): string | null {
  return dispatch.exists ? z.nullable(z.string()).parse(dispatch.get('cursor')) : INITIAL_CURSOR;
}
