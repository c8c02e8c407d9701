import { onSnapshot, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';

import type { Unsubscribe } from '../../ports';

export interface QueryObserver<Item> {
  onServerSnapshot(items: Item[]): void;
  onDisconnect(): void;
  /** The listener has ended. */
  onError(error: unknown): void;
}

/**
 * Delivers only results that the server has confirmed, because the SDK answers a query from its
 * empty cache while offline. Omits documents for which `parseDocument` returns `null`.
 */
export function subscribeToQuery<Item>(
  query: Query,
  parseDocument: (snapshot: QueryDocumentSnapshot) => Item | null,
  observer: QueryObserver<Item>,
): Unsubscribe {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect();
      } else {
        observer.onServerSnapshot(snapshot.docs.map(parseDocument).filter((item) => item !== null));
      }
    },
    observer.onError,
  );
}
