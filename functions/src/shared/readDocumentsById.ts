import type { CollectionReference } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';

/** Returns the documents that exist, by id. Sends one request for all `ids`. */
export async function readDocumentsById<Value>(
  collection: CollectionReference,
  ids: readonly string[],
  schema: z.ZodMiniType<Value>,
): Promise<Map<string, Value>> {
  if (ids.length === 0) {
    return new Map();
  }
  const snapshots = await collection.firestore.getAll(...ids.map((id) => collection.doc(id)));
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, schema.parse(snapshot.data())]),
  );
}
