import type { Address } from '@gleisfunk/dev/emulators/config';
import { connect, createServer, type Socket } from 'node:net';

import { listenOnLoopback } from './listenOnLoopback';

/**
 * `refuse` closes every connection. `stall` keeps connections open and forwards nothing.
 * `dropResponses` forwards only from the client to the target.
 */
export type ProxyMode = 'forward' | 'refuse' | 'stall' | 'dropResponses';

export interface TcpProxy {
  address: Address;
  setMode(mode: ProxyMode): void;
  close(): void;
}

export interface TcpProxyOptions {
  /** In `forward` mode, closes a connection on which the target has sent nothing for this long. */
  idleTimeoutSeconds?: number;
}

/**
 * Calls `onIdle` when `socket` has received no data for `timeoutSeconds`. Counts timer ticks,
 * because `socket.setTimeout` would also count the time in which Babel blocks the event loop.
 */
function watchIdleTime(socket: Socket, timeoutSeconds: number, onIdle: () => void): void {
  let idleSeconds = 0;
  const timer = setInterval(() => {
    idleSeconds += 1;
    if (idleSeconds === timeoutSeconds) {
      onIdle();
    }
  }, 1000);
  socket.on('data', () => (idleSeconds = 0));
  socket.on('close', () => clearInterval(timer));
}

export async function startTcpProxy(
  target: Address,
  { idleTimeoutSeconds }: TcpProxyOptions = {},
): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket, modes: ProxyMode[]): void {
    sockets.add(source);
    source.on('data', (data) => modes.includes(mode) && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  function destroySockets(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'refuse') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect({ ...target, noDelay: true });
    forwardData(client, upstream, ['forward', 'dropResponses']);
    forwardData(upstream, client, ['forward']);
    if (idleTimeoutSeconds !== undefined) {
      watchIdleTime(upstream, idleTimeoutSeconds, () => mode === 'forward' && client.destroy());
    }
  });
  const address = await listenOnLoopback(server);

  return {
    address,
    setMode(nextMode) {
      // A stream that has lost bytes cannot continue.
      if (nextMode === 'refuse' || mode !== 'forward') {
        destroySockets();
      }
      mode = nextMode;
    },
    close() {
      server.close();
      destroySockets();
    },
  };
}
