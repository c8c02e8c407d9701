import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST, type Address } from '@gleisfunk/dev/emulators/config';

import { addCleanup } from '../../support/cleanup';

/** Answers as Firebase Auth does when anonymous sign-in is disabled. */
export async function startRefusingAuthServer(onRequest?: () => void): Promise<Address> {
  const server = createServer((_request, response) => {
    onRequest?.();
    response.writeHead(400, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify({ error: { code: 400, message: 'ADMIN_ONLY_OPERATION' } }));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  addCleanup(() => server.close());
  return { host: LOOPBACK_HOST, port: (server.address() as AddressInfo).port };
}
