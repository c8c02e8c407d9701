import type { Unsubscribe } from './Unsubscribe';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
