import { LOOPBACK_HOST } from '@gleisfunk/dev/emulators/config';
import { ROOT_DIRECTORY, runCommand } from '@gleisfunk/dev/scripts/childProcess';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/browser-preview');

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Uses the server at `PREVIEW_URL` if that is set. Otherwise exports the preview and serves it. */
export async function startPreviewServer({ isProduction = false } = {}): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, close: () => undefined };
  }
  // Only a development build logs React's warnings as console errors.
  const modeArgs = isProduction ? [] : ['--dev'];
  await runCommand('npx', ['expo', 'export', '--platform=web', ...modeArgs], PREVIEW_DIRECTORY);
  const server = express()
    .use(express.static(path.join(PREVIEW_DIRECTORY, 'dist')))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
