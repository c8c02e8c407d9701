import { LOOPBACK_HOST, type Address } from '@gleisfunk/dev/emulators/config';
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Starts `server` on a free port. */
export async function listenOnLoopback(server: Server): Promise<Address> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port };
}
