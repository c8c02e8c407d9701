import {
  countUsageEvents,
  USAGE_CONSENT_VERSION,
  type UsageCounts,
  type UsageEvent,
} from '@gleisfunk/domain';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPersistedValue } from '../../services/createPersistedValue';
import { logError, runInBackground } from '../../services/logError';
import { runForEachUser } from '../core/createSessionStore';
import type { BaseStores, CoreStores } from '../createCoreStores';
import type { StoreContext } from '../StoreContext';
import { createCityDayReader } from './createCityDayReader';

const consentSchema = z.object({
  /** The version of the text that the rider accepted. */
  version: z.int(),
  grantedAt: z.number(),
  /** The last day on which `deviceActive` was counted. */
  lastActiveDay: z.nullable(z.string()),
});
type Consent = z.infer<typeof consentSchema>;

interface UsageState {
  /** This device's consent to the current text. Nothing is counted while it is `null`. */
  consent: Consent | null;
  /** The rider accepted another version of the text and has not answered the current one. */
  isConsentOutdated: boolean;
  /** The counts on this device that the server has not confirmed. */
  pendingCounts: UsageCounts;
  /** Takes effect before it returns, with or without a connection. */
  setConsent(isGranted: boolean): void;
  /** Counts `event` if the rider has consented, and discards it otherwise. It never throws. */
  track(event: UsageEvent): void;
}

export type UsageStore = StoreApi<UsageState>;

/** The consent gate: the only caller of the `Analytics` port. */
export async function createUsageStore(
  context: StoreContext,
  sources: BaseStores & Pick<CoreStores, 'timetable'>,
): Promise<UsageStore> {
  const { analytics, deviceInfo, storage, addCleanup } = context;
  const { clock, connectivity, profile, session, settings, toasts } = sources;
  const persistedConsent = createPersistedValue(storage, {
    key: 'usageConsent',
    version: 1,
    schema: consentSchema,
  });
  const storedConsent = await persistedConsent.load();
  const isConsentCurrent = storedConsent?.version === USAGE_CONSENT_VERSION;
  const getToday = createCityDayReader(sources);
  // The last day whose `deviceActive` the server had at a withdrawal. It keeps a new consent on that
  // day from counting the device again, and is in memory only: nothing is stored without consent.
  let deliveredActiveDay: string | null = null;

  const store = createStore<UsageState>(() => ({
    consent: null,
    isConsentOutdated: storedConsent !== null && !isConsentCurrent,
    pendingCounts: {},
    setConsent,
    track,
  }));

  function track(event: UsageEvent): void {
    if (store.getState().consent === null) {
      return;
    }
    try {
      analytics.record(event);
    } catch (error) {
      logError('Counting a usage event', error);
    }
  }

  function trackActiveDay(): void {
    const { consent } = store.getState();
    const { isForeground } = connectivity.getState();
    if (consent === null || !isForeground || consent.lastActiveDay === getToday()) {
      return;
    }
    const updatedConsent = { ...consent, lastActiveDay: getToday() };
    store.setState({ consent: updatedConsent });
    persistedConsent.saveInBackground(updatedConsent);
    const language = settings.getState().locale;
    track({ name: 'deviceActive', language, platform: deviceInfo.platform });
  }

  function startCounting(consent: Consent): void {
    analytics.start({ consentVersion: consent.version, getToday });
    store.setState({ consent, isConsentOutdated: false });
    trackActiveDay();
  }

  async function grantConsent(): Promise<void> {
    const grantedAt = clock.getState().getNow();
    const consent = {
      version: USAGE_CONSENT_VERSION,
      grantedAt,
      lastActiveDay: deliveredActiveDay,
    };
    const saveResult = persistedConsent.save(consent);
    startCounting(consent);
    await saveResult;
  }

  async function withdrawConsent(): Promise<void> {
    const { consent, pendingCounts } = store.getState();
    if (consent !== null && countUsageEvents(pendingCounts, { name: 'deviceActive' }) === 0) {
      deliveredActiveDay = consent.lastActiveDay;
    }
    store.setState({ consent: null, isConsentOutdated: false });
    analytics.stop();
    await Promise.all([persistedConsent.remove(), analytics.erasePendingCounts()]);
  }

  function setConsent(isGranted: boolean): void {
    if (isGranted && store.getState().consent !== null) {
      return;
    }
    (isGranted ? grantConsent() : withdrawConsent()).catch((error: unknown) => {
      logError('Saving the usage consent', error);
      toasts.getState().showToast({ messageKey: 'usage.saveFailed', tone: 'error' });
    });
    profile.getState().updatePreferences({ analyticsConsent: isGranted });
  }

  /**
   * An anonymous profile belongs to this device alone, and a sign-out creates a new one. A
   * registered profile is left as it is, since it may hold a later choice from another device.
   */
  function mirrorToAnonymousProfile(): undefined {
    const analyticsConsent = store.getState().consent !== null;
    const isAnonymous = session.getState().user?.isRegistered === false;
    if (isAnonymous && profile.getState().profile.analyticsConsent !== analyticsConsent) {
      profile.getState().updatePreferences({ analyticsConsent });
    }
  }

  addCleanup(analytics.subscribe((pendingCounts) => store.setState({ pendingCounts })));
  addCleanup(() => analytics.stop());
  if (isConsentCurrent) {
    await analytics.restorePendingCounts();
    startCounting(storedConsent);
  } else {
    // Counts can remain from an outdated consent or an interrupted withdrawal.
    runInBackground('Erasing usage counts', analytics.erasePendingCounts());
  }
  // The clock also ticks when the app enters the foreground.
  addCleanup(clock.subscribe(trackActiveDay));
  addCleanup(runForEachUser(session, mirrorToAnonymousProfile));
  context.addDataEraser(async () => {
    await withdrawConsent();
    mirrorToAnonymousProfile();
  });
  return store;
}
