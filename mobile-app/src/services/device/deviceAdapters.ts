import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'expo-localization';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import type { AppLifecycle, Clock, DeviceInfo, NetworkMonitor } from '../../ports';

export const systemClock: Clock = { getNow: () => Date.now() };

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

/** On iOS, `inactive` means that a system dialog or the app switcher covers the visible app. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(isForegroundStatus(status)),
    );
    return () => subscription.remove();
  },
};

export function getDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    languageCodes: getLocales().flatMap((locale) => locale.languageCode ?? []),
  };
}
