import { findProgram } from '@gleisfunk/dev/scripts/prerequisites';
import { chromium, type Browser } from 'playwright-core';

export function launchBrowser(): Promise<Browser> {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  return chromium.launch({
    executablePath: findProgram(command, 'Chromium on PATH, or its path in CHROMIUM_PATH'),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      // After a failed request, the Firestore SDK probes a Google host for connectivity.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });
}
