import { App } from '@gleisfunk/mobile-app/src/App';
import { createExpoLocalNotifier } from '@gleisfunk/mobile-app/src/services/device/createExpoLocalNotifier';
import {
  createExpoLocationProvider,
  createForegroundLocationProvider,
} from '@gleisfunk/mobile-app/src/services/device/createExpoLocationProvider';
import {
  appLifecycle,
  createNetworkMonitor,
  getDeviceInfo,
  systemClock,
} from '@gleisfunk/mobile-app/src/services/device/deviceAdapters';
import { NativeMapSurface } from '@gleisfunk/mobile-app/src/services/device/NativeMapSurface';
import { runInBackground } from '@gleisfunk/mobile-app/src/services/logError';
import { createUsageAnalytics } from '@gleisfunk/mobile-app/src/services/usage/createUsageAnalytics';
import { createStores } from '@gleisfunk/mobile-app/src/store/createStores';
import bundledTimetableSnapshot from '@gleisfunk/timetable/data/berlin.json';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';

import { getEmulatorAddresses, PROJECT_ID, USAGE_SEND_INTERVAL_MS } from './emulators/config';
import { createEmulatorClients } from './emulators/createEmulatorClients';
import { createFakeAnalytics } from './fakeAnalytics';
import { connectToFakeSender, createFakePushGateway } from './fakePush';
import { postAsOtherRider } from './simulation/postAsOtherRider';
import { TripSimulator } from './tripSimulator/TripSimulator';

runInBackground('Keeping the splash screen', preventAutoHideAsync());

// The emulators run on the computer that serves this bundle.
const [metroHost] = Constants.expoConfig?.hostUri?.split(':') ?? [];
const emulators = { projectId: PROJECT_ID, addresses: getEmulatorAddresses(metroHost) };
const firebase = createEmulatorClients({
  ...emulators,
  appName: 'gleisfunk-dev',
  persistence: getReactNativePersistence(AsyncStorage),
});

const pushGateway = createFakePushGateway();
connectToFakeSender(pushGateway, PROJECT_ID, emulators.addresses.firestore);

// Expo Go has no background location.
const locationProvider = isRunningInExpoGo()
  ? createForegroundLocationProvider()
  : createExpoLocationProvider();

const stores = createStores({
  firebase,
  analytics: createFakeAnalytics(
    createUsageAnalytics({
      firebase,
      storage: AsyncStorage,
      appLifecycle,
      sendIntervalMs: USAGE_SEND_INTERVAL_MS,
    }),
  ),
  appLifecycle,
  deviceClock: systemClock,
  deviceInfo: getDeviceInfo(),
  localNotifier: createExpoLocalNotifier(),
  locationProvider,
  networkMonitor: createNetworkMonitor(),
  pushGateway,
  storage: AsyncStorage,
  bundledTimetableSnapshot,
});

registerRootComponent(() => (
  <>
    <App stores={stores} MapSurface={NativeMapSurface} />
    <TripSimulator
      stores={stores}
      deviceClock={systemClock}
      postReport={(content) => postAsOtherRider(emulators, content)}
    />
  </>
));
