import type { EmulatorAddresses } from '@gleisfunk/dev/emulators/config';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from '@gleisfunk/dev/fakes/fakeNetworkMonitor';

import { addCleanup } from './cleanup';
import { startTcpProxy, type ProxyMode, type TcpProxy } from './tcpProxy';

/**
 * The Firestore emulator can lose a listener's update when two commits overlap, or a commit and
 * the start of that listener. The SDK receives the update after it has reconnected.
 */
const FIRESTORE_IDLE_TIMEOUT_SECONDS = 15;

/** The network of one rider: a TCP proxy in front of each emulator, and the device's monitor. */
export interface TestNetwork {
  addresses: EmulatorAddresses;
  monitor: FakeNetworkMonitor;
  /** For faults that the device does not notice, or that affect one service. */
  proxies: Record<keyof EmulatorAddresses, TcpProxy>;
  disconnect(): void;
  connect(): void;
}

export async function createTestNetwork(targets: EmulatorAddresses): Promise<TestNetwork> {
  const monitor = createFakeNetworkMonitor();
  const proxies = {
    auth: await startTcpProxy(targets.auth),
    firestore: await startTcpProxy(targets.firestore, {
      idleTimeoutSeconds: FIRESTORE_IDLE_TIMEOUT_SECONDS,
    }),
    functions: await startTcpProxy(targets.functions),
  };
  addCleanup(() => Object.values(proxies).forEach((proxy) => proxy.close()));

  function setState(mode: ProxyMode): void {
    Object.values(proxies).forEach((proxy) => proxy.setMode(mode));
    monitor.setConnected(mode === 'forward');
  }

  return {
    addresses: {
      auth: proxies.auth.address,
      firestore: proxies.firestore.address,
      functions: proxies.functions.address,
    },
    monitor,
    proxies,
    disconnect: () => setState('refuse'),
    connect: () => setState('forward'),
  };
}
