import { writeFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import firebaseConfig from '../../firebase.dev.json';
import { ROOT_DIRECTORY } from './childProcess';
import { SetupError } from './runScript';

/** In the root directory, because the Firebase CLI resolves paths from the file's location. */
const LAN_CONFIG_FILE_NAME = 'firebase.lan.json';
const ALL_INTERFACES_HOST = '0.0.0.0';

/** Uses Expo's own override, `REACT_NATIVE_PACKAGER_HOSTNAME`, if that is set. */
export function getLanHost(): string {
  const host =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flatMap((addresses) => addresses ?? [])
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (host === undefined) {
    throw new SetupError('--lan needs a network connection with an IPv4 address.');
  }
  return host;
}

/** Opens the three emulators that the app calls; the hub and the log stay on loopback. */
export function createLanConfig(): typeof firebaseConfig {
  const config = structuredClone(firebaseConfig);
  for (const name of ['auth', 'firestore', 'functions'] as const) {
    config.emulators[name].host = ALL_INTERFACES_HOST;
  }
  return config;
}

/** Returns the file name. The Firebase CLI has no option for an emulator's host. */
export async function writeLanConfig(): Promise<string> {
  const json = JSON.stringify(createLanConfig(), null, 2);
  await writeFile(path.join(ROOT_DIRECTORY, LAN_CONFIG_FILE_NAME), json);
  return LAN_CONFIG_FILE_NAME;
}
