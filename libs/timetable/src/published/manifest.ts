import * as z from 'zod/mini';

import { SNAPSHOT_FORMAT_VERSION } from '../snapshot';

export const MANIFEST_PATH = 'timetables/manifest';

/** Bounds a download. With the chunk length, it allows a snapshot of 20 million characters. */
export const MAX_CHUNK_COUNT = 100;

export const timetableManifestSchema = z.object({
  schemaVersion: z.literal(1),
  /** Of the snapshot in the chunks. */
  formatVersion: z.int(),
  /** Follows from the content, so the chunks of a version never change. */
  version: z.string().check(z.regex(/^[\w-]+$/)),
  dataDate: z.iso.date(),
  chunkCount: z.int().check(z.gte(1), z.lte(MAX_CHUNK_COUNT)),
  /** SHA-256 of the concatenated chunks in UTF-8, in hexadecimal. */
  checksum: z.string(),
});
export type TimetableManifest = z.infer<typeof timetableManifestSchema>;

export const timetableChunkSchema = z.object({ schemaVersion: z.literal(1), content: z.string() });
export type TimetableChunk = z.infer<typeof timetableChunkSchema>;

export function getChunkPaths({ version, chunkCount }: TimetableManifest): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `timetables/${version}/chunks/${index}`);
}

/** Tests whether this build can decode the version and its bundled snapshot is not more recent. */
export function supersedesBundled(manifest: TimetableManifest, bundledDataDate: string): boolean {
  return manifest.formatVersion === SNAPSHOT_FORMAT_VERSION && manifest.dataDate >= bundledDataDate;
}
