import { createFakeAnalytics } from '@gleisfunk/dev/fakeAnalytics';
import { createFakeAppLifecycle } from '@gleisfunk/dev/fakes/fakeAppLifecycle';
import { createFakeNetworkMonitor } from '@gleisfunk/dev/fakes/fakeNetworkMonitor';
import { createMemoryStorage } from '@gleisfunk/dev/fakes/memoryStorage';
import type { UsageEvent } from '@gleisfunk/domain';
import { createStore } from 'zustand/vanilla';

import type { SessionUser } from '../src/services/firebase/session';
import { createBatchingAnalytics } from '../src/services/usage/createBatchingAnalytics';
import { createFakeUsageServer } from '../src/services/usage/testing/fakeUsageServer';
import { createConnectivityStore } from '../src/store/core/createConnectivityStore';
import { createToastStore } from '../src/store/core/createToastStore';
import type { StoreContext } from '../src/store/StoreContext';
import { createUsageStore } from '../src/store/usage/createUsageStore';

type UsageSources = Parameters<typeof createUsageStore>[1];

/** The parts of the stores that the gate reads, without Firebase. */
function createSourceStubs() {
  const profile = createStore(() => ({
    profile: { analyticsConsent: false },
    updatePreferences(changes: { analyticsConsent: boolean }): void {
      profile.setState({ profile: changes });
    },
  }));
  return {
    clock: createStore(() => ({ now: Date.now(), getNow: () => Date.now() })),
    profile,
    session: createStore<{ user: SessionUser | null }>(() => ({ user: null })),
    settings: createStore(() => ({ locale: 'de' })),
    timetable: createStore(() => ({
      index: { timetable: { metadata: { timeZone: 'Europe/Berlin' } } },
    })),
    toasts: createToastStore(),
  };
}

/** The real consent gate and batching adapter on a fake device, in front of a fake server. */
export async function createUsageDevice(storedValues: Record<string, string> = {}) {
  const lifecycle = createFakeAppLifecycle();
  const server = createFakeUsageServer();
  const stubs = createSourceStubs();
  const storage = createMemoryStorage();
  Object.entries(storedValues).forEach(([key, value]) => storage.values.set(key, value));

  async function startApp() {
    const cleanups: (() => void)[] = [];
    const dataErasers: (() => unknown)[] = [];
    const adapter = createBatchingAnalytics({
      appLifecycle: lifecycle,
      storage,
      sendBatch: server.sendBatch,
    });
    const analytics = createFakeAnalytics(adapter);
    const context = {
      analytics,
      appLifecycle: lifecycle,
      deviceInfo: { platform: 'android', languageCodes: ['de'] },
      networkMonitor: createFakeNetworkMonitor(),
      storage,
      addCleanup: (cleanup: () => void) => cleanups.push(cleanup),
      addDataEraser: (eraseData: () => unknown) => dataErasers.push(eraseData),
    } as unknown as StoreContext;
    const connectivity = createConnectivityStore(context);
    const store = await createUsageStore(context, {
      ...stubs,
      connectivity,
    } as unknown as UsageSources);
    return { analytics, cleanups, dataErasers, store };
  }
  let app = await startApp();

  return {
    ...stubs,
    lifecycle,
    server,
    storage,
    /** Counts the events that have reached the port since the last start. */
    getAnalytics: () => app.analytics,
    getState: () => app.store.getState(),
    setConsent: (isGranted: boolean) => app.store.getState().setConsent(isGranted),
    track: (event: UsageEvent) => app.store.getState().track(event),
    tickClock: () => stubs.clock.setState({ now: Date.now() }),
    eraseLocalData: () => Promise.all(app.dataErasers.map(async (eraseData) => eraseData())),
    /** Switches to a user whose profile holds `analyticsConsent`. */
    signIn(
      uid: string,
      { isRegistered, analyticsConsent }: Record<'isRegistered' | 'analyticsConsent', boolean>,
    ) {
      stubs.profile.setState({ profile: { analyticsConsent } });
      stubs.session.setState({ user: { uid, email: null, isRegistered } });
    },
    async restart() {
      app.cleanups.forEach((cleanup) => cleanup());
      app = await startApp();
    },
  };
}
