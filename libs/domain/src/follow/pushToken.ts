import * as z from 'zod/mini';

export const MAX_PUSH_TOKEN_LENGTH = 1000;

/** The document `pushTokens/{uid}`, without `schemaVersion`. It has one token per device. */
export const pushTokensSchema = z.object({ tokens: z.array(z.string()) });
