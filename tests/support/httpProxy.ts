import type { Address } from '@gleisfunk/dev/emulators/config';
import { createServer, request as sendRequest } from 'node:http';

import { addCleanup } from './cleanup';
import { listenOnLoopback } from './listenOnLoopback';

/** Forwards each request to `target` on a new connection. Resolves to the proxy's address. */
export async function startHttpProxy(target: Address): Promise<Address> {
  const server = createServer((request, response) => {
    const { method, headers, url: path } = request;
    const upstream = sendRequest({ ...target, method, headers, path, agent: false });
    upstream.on('response', (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
      upstreamResponse.on('error', () => response.destroy()).pipe(response);
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  });
  const address = await listenOnLoopback(server);
  addCleanup(() => server.close().closeAllConnections());
  return address;
}
