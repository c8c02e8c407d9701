import { createServer } from 'node:http';

import type { Address } from '@gleisfunk/dev/emulators/config';

import { addCleanup } from '../../support/cleanup';
import { listenOnLoopback } from '../../support/listenOnLoopback';

/** Answers as Firebase Auth does when anonymous sign-in is disabled. */
export async function startRefusingAuthServer(onRequest?: () => void): Promise<Address> {
  const server = createServer((_request, response) => {
    onRequest?.();
    response.writeHead(400, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify({ error: { code: 400, message: 'ADMIN_ONLY_OPERATION' } }));
  });
  const address = await listenOnLoopback(server);
  addCleanup(() => server.close());
  return address;
}
