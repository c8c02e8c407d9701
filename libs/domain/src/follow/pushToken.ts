import * as z from 'zod/mini';

import { escapeDocumentId } from '../backend/documentId';

/** The document `profiles/{uid}/pushTokens/{getPushTokenId(token)}`, without `schemaVersion`. */
export const pushTokenSchema = z.object({ userId: z.string(), token: z.string() });

export function getPushTokenId(token: string): string {
  return escapeDocumentId(token);
}
