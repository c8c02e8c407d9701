import { DAY_MS, HOUR_MS, MINUTE_MS, type UsageEvent } from '@gleisfunk/domain';

import { createUsageDevice } from '../../../testing/createUsageDevice';

const NOW = Date.parse('2027-01-11T07:12:00Z');
const EVENT: UsageEvent = { name: 'tierReached' };
const ACTIVE_DAY = { 'deviceActive:de:android': 1 };
const SEND_INTERVAL_MS = 5 * MINUTE_MS;

async function createConsentingDevice() {
  const device = await createUsageDevice();
  device.setConsent(true);
  device.track(EVENT);
  return device;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('before consent', () => {
  it('passes nothing to the port and stores nothing', async () => {
    const device = await createUsageDevice();
    device.track(EVENT);
    device.tickClock();
    expect(device.getAnalytics().events).toEqual([]);
    expect(device.storage.values.size).toBe(0);
  });

  it('counts no earlier event after consent', async () => {
    const device = await createUsageDevice();
    device.track(EVENT);
    device.setConsent(true);
    expect(device.getState().pendingCounts).toEqual(ACTIVE_DAY);
  });

  it('treats a corrupt record as no consent', async () => {
    const device = await createUsageDevice({ 'gleisfunk.usageConsent': 'true' });
    expect(device.getState().consent).toBeNull();
  });
});

describe('with consent', () => {
  it('keeps the time, the text version and the pending counts across a restart', async () => {
    const device = await createConsentingDevice();
    await device.restart();
    expect(device.getState()).toMatchObject({
      consent: { grantedAt: NOW, version: 1 },
      pendingCounts: { ...ACTIVE_DAY, tierReached: 1 },
    });
  });

  it('keeps the time of the first consent when it is granted twice', async () => {
    const device = await createConsentingDevice();
    jest.setSystemTime(NOW + HOUR_MS);
    device.setConsent(true);
    expect(device.getState().consent?.grantedAt).toBe(NOW);
  });

  it('does not throw when the port fails', async () => {
    const device = await createConsentingDevice();
    jest.spyOn(device.getAnalytics(), 'record').mockImplementation(() => {
      throw new Error('The adapter failed');
    });
    expect(() => device.track(EVENT)).not.toThrow();
  });

  it("assigns an event to the city's day", async () => {
    jest.setSystemTime(Date.parse('2027-01-11T23:30:00Z'));
    const device = await createConsentingDevice();
    await jest.advanceTimersByTimeAsync(SEND_INTERVAL_MS);
    expect(Object.keys(device.server.requests[0]?.days ?? {})).toEqual(['2027-01-12']);
  });
});

describe('deviceActive', () => {
  it('is counted once a day, also across a restart', async () => {
    const device = await createConsentingDevice();
    device.tickClock();
    await device.restart();
    expect(device.getState().pendingCounts).toMatchObject(ACTIVE_DAY);
  });

  it.each([
    ['after its batch was sent', SEND_INTERVAL_MS],
    ['before its batch was sent', 0],
  ])('totals 1 when consent is withdrawn and granted again %s', async (_description, delayMs) => {
    const device = await createConsentingDevice();
    await jest.advanceTimersByTimeAsync(delayMs);
    device.setConsent(false);
    device.setConsent(true);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.server.getTotals()).toMatchObject(ACTIVE_DAY);
  });

  it('is counted when consent is granted again on a later day', async () => {
    const device = await createConsentingDevice();
    await jest.advanceTimersByTimeAsync(SEND_INTERVAL_MS);
    device.setConsent(false);
    jest.setSystemTime(NOW + DAY_MS);
    device.setConsent(true);
    expect(device.getState().pendingCounts).toEqual(ACTIVE_DAY);
  });

  it.each([
    ['is counted on the next day in the foreground', true, 2],
    ['is not counted in the background', false, 1],
  ])('%s', async (_description, isForeground, expectedCount) => {
    const device = await createConsentingDevice();
    device.lifecycle.setForeground(isForeground);
    jest.setSystemTime(NOW + DAY_MS);
    device.tickClock();
    expect(device.getAnalytics().getCounts()['deviceActive:de:android']).toBe(expectedCount);
  });
});

describe('withdrawal', () => {
  it('deletes the pending counts and the consent record at once', async () => {
    const device = await createConsentingDevice();
    device.setConsent(false);
    expect(device.getState().pendingCounts).toEqual({});
    expect(device.storage.values.size).toBe(0);
  });

  it('never sends a pending batch', async () => {
    const device = await createConsentingDevice();
    device.setConsent(false);
    device.lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.server.requests).toEqual([]);
  });

  it('stops a batch that is being stored for its request', async () => {
    const device = await createConsentingDevice();
    device.lifecycle.setForeground(false);
    device.setConsent(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.server.requests).toEqual([]);
  });

  it('cancels the retry of a failed batch', async () => {
    const device = await createConsentingDevice();
    device.server.mode = 'unreachable';
    await jest.advanceTimersByTimeAsync(SEND_INTERVAL_MS);
    device.setConsent(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.server.requests).toHaveLength(1);
  });

  it('stores nothing when the response to an earlier request arrives', async () => {
    const device = await createConsentingDevice();
    device.server.mode = 'delay';
    await jest.advanceTimersByTimeAsync(SEND_INTERVAL_MS);
    device.setConsent(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.storage.values.size).toBe(0);
  });

  it('erases at the next start what an interrupted withdrawal left', async () => {
    const device = await createConsentingDevice();
    device.storage.values.delete('gleisfunk.usageConsent');
    await device.restart();
    expect(device.storage.values.size).toBe(0);
  });

  it('stops counting and tells the rider when storage fails', async () => {
    const device = await createConsentingDevice();
    jest.spyOn(device.storage, 'removeItem').mockRejectedValue(new Error('The disk failed'));
    device.setConsent(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.server.requests).toEqual([]);
    expect(device.toasts.getState().toasts).toMatchObject([{ messageKey: 'usage.saveFailed' }]);
  });

  it('is part of deleting the account', async () => {
    const device = await createConsentingDevice();
    await device.eraseLocalData();
    expect(device.getState()).toMatchObject({ consent: null, pendingCounts: {} });
    expect(device.storage.values.size).toBe(0);
  });
});

describe('a consent to another text version', () => {
  async function createOutdatedDevice() {
    const device = await createConsentingDevice();
    const data = { version: 0, grantedAt: NOW, lastActiveDay: null };
    device.storage.values.set('gleisfunk.usageConsent', JSON.stringify({ version: 1, data }));
    await device.restart();
    return device;
  }

  it('counts nothing and sends none of its counts', async () => {
    const device = await createOutdatedDevice();
    device.track(EVENT);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.getAnalytics().events).toEqual([]);
    expect(device.server.requests).toEqual([]);
  });

  it('asks again until the rider answers', async () => {
    const device = await createOutdatedDevice();
    await device.restart();
    expect(device.getState().isConsentOutdated).toBe(true);
  });

  it.each([true, false])('does not ask again after the answer %s', async (isGranted) => {
    const device = await createOutdatedDevice();
    device.setConsent(isGranted);
    await device.restart();
    expect(device.getState().isConsentOutdated).toBe(false);
  });
});

describe('Profile.analyticsConsent', () => {
  it.each([true, false])('mirrors the choice %s', async (isGranted) => {
    const device = await createUsageDevice();
    device.signIn('account', { isRegistered: true, analyticsConsent: !isGranted });
    device.setConsent(isGranted);
    expect(device.profile.getState().profile.analyticsConsent).toBe(isGranted);
  });

  it('never turns a device on', async () => {
    const device = await createUsageDevice();
    device.signIn('account', { isRegistered: true, analyticsConsent: true });
    await device.restart();
    device.track(EVENT);
    expect(device.getAnalytics().events).toEqual([]);
  });

  it("keeps another device's later choice in an account", async () => {
    const device = await createConsentingDevice();
    device.signIn('account', { isRegistered: true, analyticsConsent: false });
    expect(device.profile.getState().profile.analyticsConsent).toBe(false);
  });

  it('is copied to the new anonymous profile after a sign-out', async () => {
    const device = await createConsentingDevice();
    device.signIn('anonymous', { isRegistered: false, analyticsConsent: false });
    expect(device.profile.getState().profile.analyticsConsent).toBe(true);
  });
});
