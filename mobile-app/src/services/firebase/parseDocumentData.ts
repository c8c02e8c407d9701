import type { QueryDocumentSnapshot } from 'firebase/firestore';
import type * as z from 'zod/mini';

import { logError } from '../logError';

/**
 * Parses `data` with the id of `snapshot` added. Logs a document that does not match `schema` and
 * returns `null` for it, so that it does not hide the rest of its list.
 */
export function parseDocumentData<Value>(
  schema: z.ZodMiniType<Value>,
  snapshot: QueryDocumentSnapshot,
  data: object,
): Value | null {
  const result = schema.safeParse({ ...data, id: snapshot.id });
  if (!result.success) {
    logError(`Parsing document ${snapshot.id}`, result.error);
  }
  return result.data ?? null;
}
