import { createUsageAnalytics } from '@gleisfunk/mobile-app/src/services/usage/createUsageAnalytics';

import { createPrivateProject } from '../../support/projects';
import { createRider } from '../../support/rider';
import { waitUntil } from '../../support/waitUntil';
// The device storage of a rider on a trip, as a release wrote it. Add samples; never edit one.
import version1 from './version1.json';
// Only the values that have a version 2.
import version2 from './version2.json';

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

function getData(envelopes) {
  return Object.fromEntries(Object.entries(envelopes).map(([key, { data }]) => [key, data]));
}

it('opens every unmigrated value of version 1 with all of its fields', async () => {
  const envelopes = Object.entries(version1).filter(([key]) => !(key in version2));

  expect(await startWithStorage(version1)).toMatchObject(getData(Object.fromEntries(envelopes)));
});

it('migrates the alerts of version 1 with their stored text for every language', async () => {
  const { recentAlerts, recordsByReportId } = version1.alerts.data;
  const [{ title, body, ...fields }] = recentAlerts;
  const text = { title, body };

  expect((await startWithStorage(version1)).alerts).toEqual({
    recentAlerts: [{ ...fields, texts: { de: text, en: text, es: text, tr: text } }],
    recordsByReportId,
  });
});

it('migrates the outbox of version 1 with the time of each entry', async () => {
  const expectedEntries = version1.outbox.data.map(({ deviceCreatedAt, ...fields }) => ({
    ...fields,
    queuedAt: {
      deviceTime: deviceCreatedAt,
      serverTime: deviceCreatedAt + version1.clockOffset.data,
      uptimeMs: expect.any(Number),
    },
  }));

  expect((await startWithStorage(version1)).outbox).toEqual(expectedEntries);
});

it('opens every value of version 2 with all of its fields', async () => {
  expect(await startWithStorage({ ...version1, ...version2 })).toMatchObject(getData(version2));
});

it('has a sample of every value that the app reads', async () => {
  const loadedKeys = Object.keys(await startWithStorage(version1));

  expect(Object.keys(version1)).toEqual(expect.arrayContaining(loadedKeys));
});
