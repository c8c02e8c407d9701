import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** What a handler depends on. A test passes its own project and time. */
export interface HandlerContext {
  firestore: Firestore;
  /** The start of the invocation, in epoch milliseconds. */
  now: number;
}

export interface CallerContext extends HandlerContext {
  userId: string;
}

export function createHandlerContext(): HandlerContext {
  return { firestore: getFirestore(), now: Date.now() };
}
