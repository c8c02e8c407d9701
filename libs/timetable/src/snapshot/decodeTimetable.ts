import * as z from 'zod/mini';

import { getElement } from '../collections';
import type { Timetable } from '../model';
import { decodeTables } from './decodeTables';
import { SNAPSHOT_FORMAT_VERSION, snapshotSchema, type TimetableSnapshot } from './snapshotSchema';

export class InvalidSnapshotError extends Error {
  override name = 'InvalidSnapshotError';

  constructor(reason: string, options?: ErrorOptions) {
    super(`Invalid timetable snapshot: ${reason}`, options);
  }
}

function parseSnapshot(snapshot: unknown): TimetableSnapshot {
  const result = snapshotSchema.safeParse(snapshot, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const { path, message, input } = getElement(result.error.issues, 0);
  throw new InvalidSnapshotError(
    path[0] === 'formatVersion'
      ? `formatVersion is ${String(input)}, expected ${SNAPSHOT_FORMAT_VERSION}`
      : `${path.join('.') || 'root'}: ${message}`,
  );
}

/** Returns the data date without the cost of decoding `snapshot`. */
export function getSnapshotDataDate(snapshot: unknown): string {
  return z.pick(snapshotSchema, { metadata: true }).parse(snapshot).metadata.dataDate;
}

/** Throws an `InvalidSnapshotError` if `snapshot` is malformed or has another format version. */
export function decodeTimetable(snapshot: unknown): Timetable {
  const parsedSnapshot = parseSnapshot(snapshot);
  try {
    return decodeTables(parsedSnapshot);
  } catch (error) {
    if (error instanceof RangeError) {
      throw new InvalidSnapshotError(error.message, { cause: error });
    }
    throw error;
  }
}
