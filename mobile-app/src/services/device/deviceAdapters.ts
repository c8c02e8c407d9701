import NetInfo from '@react-native-community/netinfo';
import { getLocales } from 'expo-localization';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import type { AppLifecycle, Clock, DeviceInfo, NetworkMonitor } from '../../ports';
import { runInBackground } from '../logError';

/** React Native provides this global, counting from the device's boot, but declares no type. */
declare const performance: { now(): number };

export const systemClock: Clock = {
  getNow: () => Date.now(),
  getUptimeMs: () => performance.now(),
};

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check would send requests to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS sends no event for a change that happened while the app was in the background.
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') {
          runInBackground('Refreshing the network state', NetInfo.refresh());
        }
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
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
