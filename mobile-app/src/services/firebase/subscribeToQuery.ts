import {
  onSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { Unsubscribe } from '../../ports';
import { createServerObserver, type ServerListener } from './serverListener';

/** Delivers the server's results, without the documents for which `parseDocument` returns `null`. */
export function subscribeToQuery<Item>(
  query: Query,
  parseDocument: (snapshot: QueryDocumentSnapshot) => Item | null,
  listener: ServerListener<Item[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    createServerObserver(listener, (snapshot: QuerySnapshot) =>
      snapshot.docs.map(parseDocument).filter((item) => item !== null),
    ),
  );
}
