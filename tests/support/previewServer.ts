import { formatOrigin } from '@gleisfunk/dev/emulators/config';
import { ROOT_DIRECTORY, runCommand } from '@gleisfunk/dev/scripts/childProcess';
import express from 'express';
import { createServer } from 'node:http';
import path from 'node:path';

import { listenOnLoopback } from './listenOnLoopback';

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
  const server = createServer(express().use(express.static(path.join(PREVIEW_DIRECTORY, 'dist'))));
  return {
    url: formatOrigin(await listenOnLoopback(server)),
    close: () => server.close().closeAllConnections(),
  };
}
