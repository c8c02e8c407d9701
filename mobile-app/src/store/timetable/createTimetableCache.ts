import {
  decodeTimetable,
  getChunkPaths,
  getElement,
  supersedesBundled,
  timetableManifestSchema,
  type ChunkedTimetable,
  type Timetable,
  type TimetableManifest,
} from '@gleisfunk/timetable';
import * as z from 'zod/mini';

import type { KeyValueStorage } from '../../ports';
import { createPersistedValue } from '../../services/createPersistedValue';
import { logError } from '../../services/logError';

const CHUNK_KEY_PREFIX = 'gleisfunk.timetableChunk.';

const cacheRecordSchema = z.object({
  /** `null` while the app uses its bundled snapshot. */
  manifest: z.nullable(timetableManifestSchema),
  /** When the published manifest was last read. */
  checkedAt: z.number(),
});
export type CacheRecord = z.infer<typeof cacheRecordSchema>;

interface CacheContent {
  record: CacheRecord;
  /** `null` if `record.manifest` is. */
  timetable: Timetable | null;
}

interface TimetableCache {
  /** Resolves to `null` if the cache is empty, corrupt or older than the bundled snapshot. */
  load(bundledDataDate: string): Promise<CacheContent | null>;
  /** Writes under keys of the version's own. It takes effect only with `commit`. */
  writeChunks(chunkedTimetable: ChunkedTimetable): Promise<void>;
  /** Switches versions with a single write. */
  commit(record: CacheRecord): Promise<void>;
  /** Removes the chunks of all versions but that of `manifest`. */
  removeOtherChunks(manifest: TimetableManifest | null): Promise<void>;
}

function getChunkKeys(manifest: TimetableManifest): string[] {
  return getChunkPaths(manifest).map((path) => CHUNK_KEY_PREFIX + path);
}

export function createTimetableCache(storage: KeyValueStorage): TimetableCache {
  const persistedRecord = createPersistedValue(storage, {
    key: 'timetable',
    version: 1,
    schema: cacheRecordSchema,
  });

  /** Skips the checksum, which the download verified and which would delay every app start. */
  async function readTimetable(manifest: TimetableManifest): Promise<Timetable> {
    const chunks = await Promise.all(getChunkKeys(manifest).map((key) => storage.getItem(key)));
    if (chunks.includes(null)) {
      throw new Error(`chunk ${chunks.indexOf(null)} of version ${manifest.version} is missing`);
    }
    return decodeTimetable(JSON.parse(chunks.join('')));
  }

  return {
    async load(bundledDataDate) {
      const record = await persistedRecord.load();
      if (!record?.manifest) {
        return record && { record, timetable: null };
      }
      if (!supersedesBundled(record.manifest, bundledDataDate)) {
        return null;
      }
      try {
        return { record, timetable: await readTimetable(record.manifest) };
      } catch (error) {
        logError('Loading the cached timetable', error);
        return null;
      }
    },
    async writeChunks({ manifest, chunks }) {
      for (const [index, key] of getChunkKeys(manifest).entries()) {
        await storage.setItem(key, getElement(chunks, index));
      }
    },
    commit: persistedRecord.save,
    async removeOtherChunks(manifest) {
      const keptKeys = manifest ? getChunkKeys(manifest) : [];
      const keys = await storage.getAllKeys();
      const otherKeys = keys.filter(
        (key) => key.startsWith(CHUNK_KEY_PREFIX) && !keptKeys.includes(key),
      );
      await Promise.all(otherKeys.map((key) => storage.removeItem(key)));
    },
  };
}
