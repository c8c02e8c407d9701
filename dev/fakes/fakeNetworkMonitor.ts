import type { NetworkMonitor } from '@gleisfunk/mobile-app/src/ports';

import { createEmitter } from './createEmitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
  /** Changes only what the monitor reports; open connections stay open. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
  };
}
