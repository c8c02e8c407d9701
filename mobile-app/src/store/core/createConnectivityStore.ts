import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../ports';
import type { StoreContext } from '../StoreContext';

interface ConnectivityState {
  /** The operating system's view. In a tunnel it can be `true` while no request succeeds. */
  isConnected: boolean;
  isForeground: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(context: StoreContext): ConnectivityStore {
  const { appLifecycle, networkMonitor, addCleanup } = context;
  const store = createStore<ConnectivityState>(() => ({
    isConnected: true,
    isForeground: appLifecycle.isForeground(),
  }));
  addCleanup(networkMonitor.subscribe((isConnected) => store.setState({ isConnected })));
  addCleanup(appLifecycle.subscribe((isForeground) => store.setState({ isForeground })));
  return store;
}

/** Calls `listener` when a failed request is worth repeating: on reconnect and on foreground. */
export function subscribeToResume(store: ConnectivityStore, listener: () => void): Unsubscribe {
  return store.subscribe((state, previous) => {
    const hasEnteredForeground = state.isForeground && !previous.isForeground;
    if (state.isConnected && (!previous.isConnected || hasEnteredForeground)) {
      listener();
    }
  });
}
