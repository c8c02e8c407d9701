import { createMemoryStorage } from '@gleisfunk/dev/fakes/memoryStorage';
import * as z from 'zod/mini';

import { createPersistedValue } from './createPersistedValue';

function createCounter(storedJson?) {
  const storage = createMemoryStorage();
  if (storedJson !== undefined) {
    storage.values.set('gleisfunk.counter', storedJson);
  }
  const counter = createPersistedValue(storage, { key: 'counter', version: 1, schema: z.number() });
  return { storage, counter };
}

afterEach(() => jest.restoreAllMocks());

it('writes the value in a versioned envelope', async () => {
  const { storage, counter } = createCounter();

  await counter.save(3);

  expect(storage.values.get('gleisfunk.counter')).toBe('{"version":1,"data":3}');
});

it('reads a stored envelope', async () => {
  expect(await createCounter('{"version":1,"data":3}').counter.load()).toBe(3);
});

it('returns null for an absent value', async () => {
  expect(await createCounter().counter.load()).toBeNull();
});

it.each([
  ['truncated JSON', '{"version":1,"da'],
  ['data that fails the schema', '{"version":1,"data":"three"}'],
  ['an unknown version', '{"version":2,"data":3}'],
])('returns null for %s', async (_description, storedJson) => {
  jest.spyOn(console, 'warn').mockImplementation();

  expect(await createCounter(storedJson).counter.load()).toBeNull();
});
