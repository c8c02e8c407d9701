import type { SnapshotMetadata } from 'firebase/firestore';

export interface ServerListener<Value> {
  onValue(value: Value): void;
  onDisconnect(): void;
  /** The subscription has ended. */
  onError(error: Error): void;
}

/**
 * Adapts `listener` to `onSnapshot` with `includeMetadataChanges`. A snapshot from the SDK's cache
 * counts as a disconnect: after an offline start it is empty and must not replace stored data.
 */
export function createServerObserver<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  listener: ServerListener<Value>,
  parseSnapshot: (snapshot: Snapshot) => Value,
): { next(snapshot: Snapshot): void; error(error: Error): void } {
  return {
    next(snapshot) {
      if (snapshot.metadata.fromCache) {
        listener.onDisconnect();
      } else {
        listener.onValue(parseSnapshot(snapshot));
      }
    },
    error: listener.onError,
  };
}
