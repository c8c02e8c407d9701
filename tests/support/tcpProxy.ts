import { LOOPBACK_HOST, type Address } from '@gleisfunk/dev/emulators/config';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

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

export async function startTcpProxy(target: Address): Promise<TcpProxy> {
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
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    address: { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port },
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
