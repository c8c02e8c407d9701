import * as z from 'zod/mini';

import type { KeyValueStorage } from '../ports';
import { logError, runInBackground } from './logError';

const KEY_PREFIX = 'gleisfunk.';

interface PersistedValueFormat<T> {
  key: string;
  /** Raising it requires a migration of the values that riders have stored. */
  version: number;
  schema: z.ZodMiniType<T>;
}

export interface PersistedValue<T> {
  /** Resolves to `null` if the value is absent or corrupt. */
  load(): Promise<T | null>;
  save(value: T): Promise<void>;
  /** For values whose loss the rider need not be told about: a failure is only logged. */
  saveInBackground(value: T): void;
  remove(): Promise<void>;
}

/** Stores a value as JSON in the envelope `{ version, data }`. */
export function createPersistedValue<T>(
  storage: KeyValueStorage,
  { key, version, schema }: PersistedValueFormat<T>,
): PersistedValue<T> {
  const storageKey = KEY_PREFIX + key;
  const envelopeSchema = z.object({ version: z.literal(version), data: z.unknown() });

  function save(data: T): Promise<void> {
    return storage.setItem(storageKey, JSON.stringify({ version, data }));
  }

  return {
    async load() {
      try {
        const json = await storage.getItem(storageKey);
        return json === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
      } catch (error) {
        logError(`Loading storage key ${storageKey}`, error);
        return null;
      }
    },
    save,
    saveInBackground: (data) => runInBackground(`Saving storage key ${storageKey}`, save(data)),
    remove: () => storage.removeItem(storageKey),
  };
}
