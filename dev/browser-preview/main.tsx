import '@expo/metro-runtime';

import { App } from '@gleisfunk/mobile-app/src/App';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { getDeviceInfo } from '@gleisfunk/mobile-app/src/services/device/deviceAdapters';
import { createStores, type Stores } from '@gleisfunk/mobile-app/src/store/createStores';
import bundledTimetableSnapshot from '@gleisfunk/timetable/data/berlin.json';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Appearance } from 'react-native';

import { PROJECT_ID } from '../emulators/config';
import { createPreviewDevice } from './createPreviewDevice';
import { SvgMapSurface } from './map/SvgMapSurface';
import { NotificationBar } from './NotificationBar';

// react-native-web lacks this method, and a browser has no native views that it would restyle.
Appearance.setColorScheme = () => undefined;

const query = new URLSearchParams(window.location.search);
const riderName = query.get('rider') ?? 'first';
const areControlsVisible = query.get('hideControls') !== 'true';
const device = createPreviewDevice(query.get('project') ?? PROJECT_ID, riderName);

async function createPreviewStores(): Promise<Stores> {
  const stores = await createStores({
    firebase: device.firebase,
    analytics: device.analytics,
    appLifecycle: device.lifecycle,
    deviceClock: device.clock,
    deviceInfo: getDeviceInfo(),
    localNotifier: device.notifier,
    locationProvider: device.location,
    networkMonitor: device.network,
    pushGateway: device.push,
    storage: device.storage,
    bundledTimetableSnapshot,
  });
  if (query.get('skipOnboarding') === 'true') {
    stores.settings.getState().completeOnboarding();
  }
  window.preview = { ...device, navigationRef, stores };
  return stores;
}

const pendingStores = createPreviewStores();

function Preview(): ReactElement {
  return (
    <>
      {areControlsVisible && <NotificationBar notifier={device.notifier} />}
      <App stores={pendingStores} MapSurface={SvgMapSurface} />
    </>
  );
}

registerRootComponent(Preview);
