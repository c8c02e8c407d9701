import { createFakeAppLifecycle } from '@gleisfunk/dev/fakes/fakeAppLifecycle';
import { createMemoryStorage } from '@gleisfunk/dev/fakes/memoryStorage';
import { addCalendarDays, MINUTE_MS } from '@gleisfunk/domain';

import { createBatchingAnalytics } from './createBatchingAnalytics';
import { createFakeUsageServer, RESPONSE_DELAY_MS } from './testing/fakeUsageServer';

const TODAY = '2027-01-11';
const EVENT = { name: 'tierReached' } as const;
const INTERVAL_MS = 5 * MINUTE_MS;

async function createTestContext() {
  const appLifecycle = createFakeAppLifecycle();
  const storage = createMemoryStorage();
  const server = createFakeUsageServer();
  const calendar = { today: TODAY };

  async function startAnalytics() {
    const sendBatch = jest.fn(server.sendBatch);
    const analytics = createBatchingAnalytics({ appLifecycle, storage, sendBatch });
    await analytics.restorePendingCounts();
    analytics.start({ consentVersion: 1, getToday: () => calendar.today });
    return { analytics, sendBatch };
  }
  return { appLifecycle, storage, server, calendar, startAnalytics, ...(await startAnalytics()) };
}

function createRefusal(reason: string) {
  return Object.assign(new Error(reason), { details: { reason } });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('sending', () => {
  it('sends the counts of a day with nothing but a batch id and the consent version', async () => {
    const { analytics, server } = await createTestContext();
    analytics.record(EVENT);
    analytics.record(EVENT);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect(server.requests).toEqual([
      { batchId: expect.any(String), consentVersion: 1, days: { [TODAY]: { tierReached: 2 } } },
    ]);
  });

  it('sends at most every five minutes', async () => {
    const { analytics, server } = await createTestContext();
    for (let minute = 0; minute < 30; minute += 1) {
      analytics.record(EVENT);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    }
    expect(server.requests).toHaveLength(6);
  });

  it('sends on entering the background', async () => {
    const { analytics, appLifecycle, server } = await createTestContext();
    analytics.record(EVENT);
    appLifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(server.getTotals()).toEqual({ tierReached: 1 });
  });

  it('sends nothing without counts', async () => {
    const { appLifecycle, server } = await createTestContext();
    appLifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(10 * INTERVAL_MS);
    expect(server.requests).toEqual([]);
  });

  it('keeps an event that occurs during a request for the next batch', async () => {
    const { analytics, server } = await createTestContext();
    server.mode = 'delay';
    analytics.record(EVENT);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    analytics.record(EVENT);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect(server.getTotals()).toEqual({ tierReached: 2 });
  });

  it('starts no second request during one', async () => {
    const { analytics, appLifecycle, server } = await createTestContext();
    server.mode = 'delay';
    analytics.record(EVENT);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    appLifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
    expect(server.requests).toHaveLength(1);
  });
});

describe('failures', () => {
  it('repeats the same batch after a lost response and a restart', async () => {
    const { analytics, server, startAnalytics } = await createTestContext();
    server.mode = 'loseResponse';
    analytics.record(EVENT);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    analytics.record(EVENT);
    analytics.stop();

    await startAnalytics();
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect(server.requests).toEqual([server.requests[0], server.requests[0]]);
  });

  it('sends the counts of offline days under their own day', async () => {
    const { analytics, calendar, server } = await createTestContext();
    server.mode = 'unreachable';
    for (const day of ['2027-01-11', '2027-01-12', '2027-01-13']) {
      calendar.today = day;
      analytics.record(EVENT);
      await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    }
    server.mode = 'accept';
    await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);
    expect(server.requests.slice(-2).map(({ days }) => days)).toEqual([
      { '2027-01-11': { tierReached: 1 } },
      { '2027-01-12': { tierReached: 1 }, '2027-01-13': { tierReached: 1 } },
    ]);
  });

  it('holds no more than seven days during a long time offline', async () => {
    const { analytics, calendar, server, storage } = await createTestContext();
    server.mode = 'unreachable';
    for (let dayIndex = 0; dayIndex < 40; dayIndex += 1) {
      calendar.today = addCalendarDays(TODAY, dayIndex);
      analytics.record(EVENT);
      await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    }
    expect([...storage.values.values()].join().match(/"2027-\d\d-\d\d"/g)).toHaveLength(7);
  });

  it('drops a batch that the server refuses as invalid', async () => {
    const { analytics, sendBatch } = await createTestContext();
    sendBatch.mockRejectedValueOnce(createRefusal('invalidRequest'));
    analytics.record(EVENT);
    await jest.advanceTimersByTimeAsync(10 * INTERVAL_MS);
    expect(sendBatch).toHaveBeenCalledTimes(1);
  });

  it.each(['usageQuotaExceeded', 'signInRequired'])(
    'retries after the refusal %s',
    async (reason) => {
      const { analytics, sendBatch, server } = await createTestContext();
      sendBatch.mockRejectedValueOnce(createRefusal(reason));
      analytics.record(EVENT);
      await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);
      expect(server.getTotals()).toEqual({ tierReached: 1 });
    },
  );

  it('sends no batch whose id it could not store', async () => {
    const { analytics, server, storage } = await createTestContext();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));
    analytics.record(EVENT);
    await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);
    expect(server.requests).toEqual([]);
  });

  it('counts on after a corrupt stored queue', async () => {
    const { server, storage, startAnalytics } = await createTestContext();
    storage.values.set('gleisfunk.usageQueue', '{"version":1,"data":');
    const { analytics } = await startAnalytics();
    analytics.record(EVENT);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);
    expect(server.getTotals()).toEqual({ tierReached: 1 });
  });
});
