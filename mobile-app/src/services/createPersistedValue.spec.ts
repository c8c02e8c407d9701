import { createMemoryStorage } from '@gleisfunk/dev/fakes/memoryStorage';
import * as z from 'zod/mini';

import { createPersistedValue, removeUnreadValues } from './createPersistedValue';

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
])('returns null for %s', async (_description, storedJson) => {
  jest.spyOn(console, 'warn').mockImplementation();

  expect(await createCounter(storedJson).counter.load()).toBeNull();
});

it('migrates a value of an earlier version', async () => {
  const { storage } = createCounter('{"version":1,"data":3}');
  const counter = createPersistedValue(storage, {
    key: 'counter',
    version: 2,
    schema: z.object({ count: z.number() }),
    migrations: { 1: (data) => ({ count: data }) },
  });

  expect(await counter.load()).toEqual({ count: 3 });
});

describe('an unread value', () => {
  const NEWER_JSON = '{"version":2,"data":{"count":3}}';

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('is not overwritten if its version is unknown', async () => {
    const { storage, counter } = createCounter(NEWER_JSON);

    expect(await counter.load()).toBeNull();

    await expect(counter.save(1)).rejects.toThrow('gleisfunk.counter');
    expect(storage.values.get('gleisfunk.counter')).toBe(NEWER_JSON);
  });

  it('is not overwritten if the storage failed to read it', async () => {
    const { storage, counter } = createCounter('{"version":1,"data":3}');
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));

    expect(await counter.load()).toBeNull();

    await expect(counter.save(1)).rejects.toThrow('gleisfunk.counter');
    expect(await counter.load()).toBe(3);
  });

  it('is erased by removeUnreadValues, which allows saving again', async () => {
    const { storage, counter } = createCounter(NEWER_JSON);
    await counter.load();

    await removeUnreadValues(storage);

    expect(storage.values.size).toBe(0);
    await expect(counter.save(1)).resolves.toBeUndefined();
  });
});

it('overwrites a corrupt value', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { counter } = createCounter('{"version":1,"da');
  await counter.load();

  await counter.save(1);

  expect(await counter.load()).toBe(1);
});
