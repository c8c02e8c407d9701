import {
  getDocFromServer,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { isPermissionDenied } from './errors';

/** Resolves to `null` if the document is missing or the rules deny reading it. */
export async function fetchReadableDocument(
  reference: DocumentReference,
): Promise<QueryDocumentSnapshot | null> {
  try {
    const snapshot = await getDocFromServer(reference);
    return snapshot.exists() ? snapshot : null;
  } catch (error) {
    if (isPermissionDenied(error)) {
      return null;
    }
    throw error;
  }
}
