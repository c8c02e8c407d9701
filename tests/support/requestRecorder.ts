import {
  getEmulatorAddresses,
  type Address,
  type EmulatorAddresses,
} from '@gleisfunk/dev/emulators/config';
import { connect, createServer } from 'node:net';

import { addCleanup } from './cleanup';
import { listenOnLoopback } from './listenOnLoopback';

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
    const address = await listenOnLoopback(server);
    addCleanup(() => server.close());
    return address;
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
