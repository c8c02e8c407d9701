import type { FirebaseClients, KeyValueStorage } from '@gleisfunk/mobile-app/src/ports';
import { createUsageAnalytics } from '@gleisfunk/mobile-app/src/services/usage/createUsageAnalytics';
import { browserLocalPersistence } from 'firebase/auth';

import { PROJECT_ID, USAGE_SEND_INTERVAL_MS, type EmulatorProject } from '../emulators/config';
import { createEmulatorClients } from '../emulators/createEmulatorClients';
import { createFakeAnalytics, type FakeAnalytics } from '../fakeAnalytics';
import { connectToFakeSender, createFakePushGateway, type FakePushGateway } from '../fakePush';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '../fakes/fakeAppLifecycle';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from '../fakes/fakeLocationProvider';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from '../fakes/fakeNetworkMonitor';
import { createBrowserStorage } from './browserStorage';
import { createPageNotifier, type PageNotifier } from './pageNotifier';
import { persistPermission } from './persistPermission';

/** Alexanderplatz, about 100 m from the station. */
const INITIAL_POSITION = { lat: 52.5222, lon: 13.4126 };

export interface PreviewDevice {
  analytics: FakeAnalytics;
  clock: FakeClock;
  firebase: FirebaseClients;
  lifecycle: FakeAppLifecycle;
  location: FakeLocationProvider;
  network: FakeNetworkMonitor;
  notifier: PageNotifier;
  push: FakePushGateway;
  storage: KeyValueStorage;
}

/** Creates the stand-ins for a phone. `riderName` selects the stored sign-in and data. */
export function createPreviewDevice(emulators: EmulatorProject, riderName: string): PreviewDevice {
  const clock = createFakeClock();
  const location = persistPermission(createFakeLocationProvider(clock), `${riderName}.location`);
  location.setPosition(INITIAL_POSITION);

  const network = createFakeNetworkMonitor();
  window.addEventListener('online', () => network.setConnected(true));
  window.addEventListener('offline', () => network.setConnected(false));

  const lifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () => lifecycle.setForeground(!document.hidden));

  const persistence = browserLocalPersistence;
  const firebase = createEmulatorClients({ ...emulators, appName: riderName, persistence });
  const storage = createBrowserStorage(riderName);
  // The counts always go to `PROJECT_ID`, so a page on another project does not send them early.
  const sendIntervalMs = emulators.projectId === PROJECT_ID ? USAGE_SEND_INTERVAL_MS : undefined;
  const analytics = createFakeAnalytics(
    createUsageAnalytics({ firebase, storage, appLifecycle: lifecycle, sendIntervalMs }),
  );
  const push = createFakePushGateway();
  connectToFakeSender(push, emulators.projectId, emulators.addresses.firestore);

  const notifier = persistPermission(createPageNotifier(), `${riderName}.notifications`);
  return { analytics, clock, firebase, lifecycle, location, network, notifier, push, storage };
}
