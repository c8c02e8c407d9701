import { createUsageAnalytics } from '@gleisfunk/mobile-app/src/services/usage/createUsageAnalytics';

import { createPrivateProject } from '../../support/projects';
import { createRider } from '../../support/rider';
import { waitUntil } from '../../support/waitUntil';
// The device storage of a rider on a trip, as a release wrote it. Add samples; never edit one.
import version1 from './version1.json';

const mockLoadedValues = new Map();

jest.mock('@gleisfunk/mobile-app/src/services/createPersistedValue', () => {
  const actual = jest.requireActual('@gleisfunk/mobile-app/src/services/createPersistedValue');
  return {
    createPersistedValue(storage, format) {
      const persistedValue = actual.createPersistedValue(storage, format);
      async function load() {
        mockLoadedValues.set(format.key, await persistedValue.load());
        return mockLoadedValues.get(format.key);
      }
      return { ...persistedValue, load };
    },
  };
});

/** Returns the value that the app has read for each storage key. */
async function startWithStorage(envelopes) {
  mockLoadedValues.clear();
  await createRider(await createPrivateProject(), {
    createAnalytics: createUsageAnalytics,
    beforeStart({ clock, network, storage }) {
      network.disconnect();
      clock.advance(envelopes.reportFeed.data.lastUpdatedAt - Date.now());
      for (const [key, envelope] of Object.entries(envelopes)) {
        storage.values.set(`gleisfunk.${key}`, JSON.stringify(envelope));
      }
    },
  });
  await waitUntil(() => mockLoadedValues.has('usageQueue'));
  return Object.fromEntries(mockLoadedValues);
}

it('opens every value of version 1 with all of its fields', async () => {
  const storedValues = Object.entries(version1).map(([key, { data }]) => [key, data]);

  expect(await startWithStorage(version1)).toMatchObject(Object.fromEntries(storedValues));
});

it('has a sample of every value that the app reads', async () => {
  const loadedKeys = Object.keys(await startWithStorage(version1));

  expect(Object.keys(version1)).toEqual(expect.arrayContaining(loadedKeys));
});
