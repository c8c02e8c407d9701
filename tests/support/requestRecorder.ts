import {
  LOOPBACK_HOST,
  getEmulatorAddresses,
  type Address,
  type EmulatorAddresses,
} from '@gleisfunk/dev/emulators/config';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

import { addCleanup } from './cleanup';

export interface RequestRecorder {
  /** Pass these to `createRider`. */
  addresses: EmulatorAddresses;
  /** Returns every byte that the rider has sent to any emulator, connection by connection. */
  getSentBytes(): Buffer;
}

export async function startRequestRecorder(): Promise<RequestRecorder> {
  const connections: Buffer[][] = [];

  async function startProxy(target: Address): Promise<Address> {
    const server = createServer({ noDelay: true }, (client) => {
      const chunks: Buffer[] = [];
      connections.push(chunks);
      const upstream = connect({ ...target, noDelay: true });
      client.on('data', (chunk) => chunks.push(chunk));
      client.on('error', () => upstream.destroy());
      upstream.on('error', () => client.destroy());
      client.pipe(upstream).pipe(client);
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    addCleanup(() => server.close());
    return { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port };
  }

  const targets = getEmulatorAddresses();
  return {
    addresses: {
      auth: await startProxy(targets.auth),
      firestore: await startProxy(targets.firestore),
      functions: await startProxy(targets.functions),
    },
    getSentBytes: () => Buffer.concat(connections.flat()),
  };
}
