import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Timetable } from '../model';
import { decodeTimetable, encodeTimetable, InvalidSnapshotError } from '../snapshot';
import { getChunkPaths, timetableChunkSchema, type TimetableManifest } from './manifest';

/**
 * Matches whole code points of at most 4 bytes each, so a chunk is valid UTF-8 and fits both a
 * Firestore document and a value in Android's AsyncStorage.
 */
const CHUNK_PATTERN = /[^]{1,200000}/gu;

const VERSION_HASH_LENGTH = 12;

export interface ChunkedTimetable {
  manifest: TimetableManifest;
  chunks: string[];
}

function computeChecksum(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

export function splitTimetable(timetable: Timetable): ChunkedTimetable {
  const snapshot = encodeTimetable(timetable);
  const text = JSON.stringify(snapshot);
  const chunks = text.match(CHUNK_PATTERN) ?? [];
  const checksum = computeChecksum(text);
  const { dataDate } = timetable.metadata;
  return {
    chunks,
    manifest: {
      schemaVersion: 1,
      formatVersion: snapshot.formatVersion,
      version: `${dataDate}-${checksum.slice(0, VERSION_HASH_LENGTH)}`,
      dataDate,
      chunkCount: chunks.length,
      checksum,
    },
  };
}

/** `readDocument` resolves to the data of the Firestore document at `path`. */
export function downloadChunks(
  manifest: TimetableManifest,
  readDocument: (path: string) => Promise<unknown>,
): Promise<string[]> {
  return Promise.all(
    getChunkPaths(manifest).map(async (path) => {
      const result = timetableChunkSchema.safeParse(await readDocument(path));
      if (!result.success) {
        throw new InvalidSnapshotError(`chunk ${path} is missing or malformed`);
      }
      return result.data.content;
    }),
  );
}

/** Throws an `InvalidSnapshotError` unless `chunks` match the checksum and hold a valid snapshot. */
export function assembleTimetable(manifest: TimetableManifest, chunks: string[]): Timetable {
  const text = chunks.join('');
  const checksum = computeChecksum(text);
  if (checksum !== manifest.checksum) {
    throw new InvalidSnapshotError(
      `checksum of version ${manifest.version} is ${checksum}, expected ${manifest.checksum}`,
    );
  }
  return decodeTimetable(JSON.parse(text));
}
