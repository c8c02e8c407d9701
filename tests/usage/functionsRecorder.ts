import { formatOrigin, getEmulatorAddresses, type Address } from '@gleisfunk/dev/emulators/config';
import { createServer, request as sendRequest, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';

import { addCleanup } from '../support/cleanup';
import { listenOnLoopback } from '../support/listenOnLoopback';

interface RecordedRequest {
  functionName: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface FunctionsRecorder {
  address: Address;
  /** While `false`, requests are recorded and answered with status 503. */
  isAvailable: boolean;
  getRequests(functionName: string): RecordedRequest[];
}

/** Starts an HTTP proxy in front of the Functions emulator that records each request. */
export async function startFunctionsRecorder(): Promise<FunctionsRecorder> {
  const requests: RecordedRequest[] = [];
  const server = createServer();
  const address = await listenOnLoopback(server);
  addCleanup(() => server.close().closeAllConnections());
  const recorder: FunctionsRecorder = {
    address,
    isAvailable: true,
    getRequests: (name) => requests.filter(({ functionName }) => functionName === name),
  };

  server.on('request', (request, response) => {
    const { method, headers, url = '' } = request;
    function handleBody(body: string): void {
      requests.push({ functionName: url.slice(url.lastIndexOf('/') + 1), headers, body });
      if (!recorder.isAvailable) {
        response.writeHead(503).end();
        return;
      }
      sendRequest(formatOrigin(getEmulatorAddresses().functions) + url, { method, headers })
        .on('response', (upstream) =>
          upstream.pipe(response.writeHead(upstream.statusCode ?? 502, upstream.headers)),
        )
        .on('error', (error) => response.destroy(error))
        .end(body);
    }
    text(request).then(handleBody, (error: Error) => response.destroy(error));
  });
  return recorder;
}
