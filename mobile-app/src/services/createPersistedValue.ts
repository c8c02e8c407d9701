import { getOrCreateValue } from '@gleisfunk/timetable';
import * as z from 'zod/mini';

import type { KeyValueStorage } from '../ports';
import { logError, runInBackground } from './logError';

const KEY_PREFIX = 'gleisfunk.';

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

/** The keys whose value may be intact but could not be read, and must not be overwritten. */
const unreadKeysByStorage = new WeakMap<KeyValueStorage, Set<string>>();

interface PersistedValueFormat<T> {
  key: string;
  version: number;
  schema: z.ZodMiniType<T>;
  /** For every earlier version, a function that converts its data to the current version. */
  migrations?: Record<number, (data: unknown) => T>;
}

export interface PersistedValue<T> {
  /** Resolves to `null` if the value is absent, corrupt or unread. */
  load(): Promise<T | null>;
  /** Rejects if the stored value is unread: `load` met a storage failure or an unknown version. */
  save(value: T): Promise<void>;
  /** For values whose loss the rider need not be told about: a failure is only logged. */
  saveInBackground(value: T): void;
  remove(): Promise<void>;
}

function getUnreadKeys(storage: KeyValueStorage): Set<string> {
  return getOrCreateValue(unreadKeysByStorage, storage, () => new Set<string>());
}

function removeValue(storage: KeyValueStorage, storageKey: string): Promise<void> {
  getUnreadKeys(storage).delete(storageKey);
  return storage.removeItem(storageKey);
}

/** Erases the values that `save` refuses to overwrite. */
export async function removeUnreadValues(storage: KeyValueStorage): Promise<void> {
  await Promise.all([...getUnreadKeys(storage)].map((key) => removeValue(storage, key)));
}

/** Stores a value as JSON in the envelope `{ version, data }`. */
export function createPersistedValue<T>(
  storage: KeyValueStorage,
  { key, version, schema, migrations = {} }: PersistedValueFormat<T>,
): PersistedValue<T> {
  const storageKey = KEY_PREFIX + key;
  const unreadKeys = getUnreadKeys(storage);

  async function readValue(): Promise<T | null> {
    unreadKeys.delete(storageKey);
    const json = await storage.getItem(storageKey).catch((error: unknown) => {
      unreadKeys.add(storageKey);
      throw error;
    });
    if (json === null) {
      return null;
    }
    const envelope = envelopeSchema.parse(JSON.parse(json));
    if (envelope.version === version) {
      return schema.parse(envelope.data);
    }
    const migrate = migrations[envelope.version];
    if (migrate === undefined) {
      unreadKeys.add(storageKey);
      throw new RangeError(`version ${envelope.version} has no migration to version ${version}`);
    }
    return migrate(envelope.data);
  }

  function save(data: T): Promise<void> {
    if (unreadKeys.has(storageKey)) {
      return Promise.reject(new Error(`storage key ${storageKey} holds an unread value`));
    }
    return storage.setItem(storageKey, JSON.stringify({ version, data }));
  }

  return {
    load: () =>
      readValue().catch((error: unknown) => {
        logError(`Loading storage key ${storageKey}`, error);
        return null;
      }),
    save,
    saveInBackground: (data) => runInBackground(`Saving storage key ${storageKey}`, save(data)),
    remove: () => removeValue(storage, storageKey),
  };
}
