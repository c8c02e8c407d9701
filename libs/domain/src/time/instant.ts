import * as z from 'zod/mini';

interface TimestampLike {
  toMillis(): number;
}

function isTimestampLike(value: unknown): value is TimestampLike {
  return typeof (value as Partial<TimestampLike> | null)?.toMillis === 'function';
}

/** Parses a Firestore timestamp or epoch milliseconds (a cached copy) to epoch milliseconds. */
export const instantSchema = z.union([
  z.number(),
  z.pipe(
    z.custom<TimestampLike>(isTimestampLike),
    z.transform((timestamp) => timestamp.toMillis()),
  ),
]);
