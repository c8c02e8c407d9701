import bundledTimetableSnapshot from '@gleisfunk/timetable/data/berlin.json';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from './App';
import { createExpoLocalNotifier } from './services/device/createExpoLocalNotifier';
import { createExpoLocationProvider } from './services/device/createExpoLocationProvider';
import {
  appLifecycle,
  createNetworkMonitor,
  getDeviceInfo,
  systemClock,
} from './services/device/deviceAdapters';
import { NativeMapSurface } from './services/device/NativeMapSurface';
import { unconfiguredPushGateway } from './services/device/unconfiguredPushGateway';
import { createFirebaseClients } from './services/firebase/createFirebaseClients';
import { readFirebaseOptions } from './services/firebase/readFirebaseOptions';
import { runInBackground } from './services/logError';
import { createUsageAnalytics } from './services/usage/createUsageAnalytics';
import { createStores } from './store/createStores';

runInBackground('Keeping the splash screen', preventAutoHideAsync());

const firebase = createFirebaseClients(
  readFirebaseOptions(),
  getReactNativePersistence(AsyncStorage),
);

const stores = createStores({
  firebase,
  analytics: createUsageAnalytics({ firebase, storage: AsyncStorage, appLifecycle }),
  appLifecycle,
  deviceClock: systemClock,
  deviceInfo: getDeviceInfo(),
  localNotifier: createExpoLocalNotifier(),
  locationProvider: createExpoLocationProvider(),
  networkMonitor: createNetworkMonitor(),
  pushGateway: unconfiguredPushGateway,
  storage: AsyncStorage,
  bundledTimetableSnapshot,
});

registerRootComponent(() => <App stores={stores} MapSurface={NativeMapSurface} />);
