import '@expo/metro-runtime';

import { App } from '@gleisfunk/mobile-app/src/App';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { getDeviceInfo } from '@gleisfunk/mobile-app/src/services/device/deviceAdapters';
import { createStores, type Stores } from '@gleisfunk/mobile-app/src/store/createStores';
import bundledTimetableSnapshot from '@gleisfunk/timetable/data/berlin.json';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { getEmulatorAddresses, PROJECT_ID } from '../emulators/config';
import { postAsOtherRider } from '../simulation/postAsOtherRider';
import { TripSimulator } from '../tripSimulator/TripSimulator';
import { createPreviewDevice } from './createPreviewDevice';
import { installFontScale } from './installFontScale';
import { installMissingApis } from './installMissingApis';
import { SvgMapSurface } from './map/SvgMapSurface';
import { NotificationBar } from './NotificationBar';

installMissingApis();
const setFontScale = installFontScale();

const query = new URLSearchParams(window.location.search);
const riderName = query.get('rider') ?? 'first';
const areControlsVisible = query.get('hideControls') !== 'true';
const emulators = {
  projectId: query.get('project') ?? PROJECT_ID,
  addresses: getEmulatorAddresses(window.location.hostname),
};
const device = createPreviewDevice(emulators, riderName);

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
  window.preview = { ...device, navigationRef, stores, setFontScale };
  return stores;
}

const pendingStores = createPreviewStores();

function Preview(): ReactElement {
  return (
    <>
      {areControlsVisible && <NotificationBar notifier={device.notifier} />}
      <App stores={pendingStores} MapSurface={SvgMapSurface} />
      {areControlsVisible && (
        <TripSimulator
          stores={pendingStores}
          deviceClock={device.clock}
          postReport={(content) => postAsOtherRider(emulators, content)}
        />
      )}
    </>
  );
}

registerRootComponent(Preview);
