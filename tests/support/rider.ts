import { getEmulatorAddresses, type EmulatorAddresses } from '@gleisfunk/dev/emulators/config';
import { createEmulatorClients } from '@gleisfunk/dev/emulators/createEmulatorClients';
import type { Analytics, DeviceInfo, FirebaseClients } from '@gleisfunk/mobile-app/src/ports';
import { createStores, type Stores } from '@gleisfunk/mobile-app/src/store/createStores';
import type { AppDependencies } from '@gleisfunk/mobile-app/src/store/StoreContext';
import bundledTimetableSnapshot from '@gleisfunk/timetable/data/berlin.json';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, updateCurrentUser } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { addCleanup } from './cleanup';
import { ignoreShutdownWarnings } from './ignoreShutdownWarnings';
import type { TestProject } from './projects';
import { createTestDevice, type TestDevice } from './testDevice';
import { createTestNetwork, type TestNetwork } from './testNetwork';
import { waitUntil } from './waitUntil';

// The SDK logs every failed connection, which the offline tests cause on purpose.
setLogLevel('silent');
ignoreShutdownWarnings();

export interface RiderOptions extends Partial<DeviceInfo> {
  /** Default: true. */
  isOnboarded?: boolean;
  /** Replaces the device's fakes, on every start. */
  dependencies?: Partial<AppDependencies>;
  /** Replaces the fake with an adapter that needs the clients of the current start. */
  createAnalytics?(dependencies: Omit<AppDependencies, 'analytics'>): Analytics;
  addresses?: Partial<EmulatorAddresses>;
  /** Prepares the device before the first start, for example its clock or network. */
  beforeStart?(device: TestDevice & { network: TestNetwork }): void;
}

/** One installation of the app. `stores` and `firebase` are replaced on every start. */
export interface Rider extends TestDevice, RunningApp {
  network: TestNetwork;
  /** Waits for the sign-in. */
  getUserId(): Promise<string>;
  /** Ends the app, runs `whileStopped`, and starts the app on the same device. */
  restart(whileStopped?: () => unknown): Promise<void>;
}

interface RunningApp {
  stores: Stores;
  firebase: FirebaseClients;
}

/** Starts the app's stores with the real Firebase SDK on the emulators. Renders nothing. */
export async function createRider(
  project: TestProject,
  options: RiderOptions = {},
): Promise<Rider> {
  const { isOnboarded = true, platform = 'ios', languageCodes = ['en'] } = options;
  const network = await createTestNetwork({ ...getEmulatorAddresses(), ...options.addresses });
  const device = createTestDevice();

  async function startApp(previous?: FirebaseClients): Promise<RunningApp> {
    const firebase = createEmulatorClients({
      appName: randomUUID(),
      projectId: project.projectId,
      addresses: network.addresses,
      persistence: inMemoryPersistence,
    });
    // The SDK's Node build has no persistent storage, so the session is handed over instead.
    for (const name of ['auth', 'replacedUserAuth'] as const) {
      await updateCurrentUser(firebase[name], previous?.[name].currentUser ?? null);
    }
    const dependencies: AppDependencies = {
      firebase,
      analytics: device.analytics,
      appLifecycle: device.lifecycle,
      deviceClock: device.clock,
      deviceInfo: { platform, languageCodes },
      localNotifier: device.notifier,
      locationProvider: device.location,
      networkMonitor: network.monitor,
      pushGateway: device.push,
      storage: device.storage,
      bundledTimetableSnapshot,
      ...options.dependencies,
    };
    const analytics = options.createAnalytics?.(dependencies) ?? dependencies.analytics;
    const stores = await createStores({ ...dependencies, analytics });
    // A later response would cancel out a test's `clock.advance`.
    await stores.clock.getState().waitForSynchronization();
    return { stores, firebase };
  }

  options.beforeStart?.({ ...device, network });
  const rider: Rider = {
    ...device,
    ...(await startApp()),
    network,
    getUserId: () => waitUntil(() => rider.firebase.auth.currentUser?.uid),
    async restart(whileStopped) {
      await stopApp(rider);
      await whileStopped?.();
      Object.assign(rider, await startApp(rider.firebase));
    },
  };
  addCleanup(() => stopApp(rider));

  if (isOnboarded) {
    rider.stores.settings.getState().completeOnboarding();
  }
  return rider;
}

async function stopApp({ stores, firebase }: RunningApp): Promise<void> {
  stores.dispose();
  await Promise.all([deleteApp(firebase.auth.app), deleteApp(firebase.replacedUserAuth.app)]);
}
