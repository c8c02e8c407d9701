import { MINUTE_MS } from '@gleisfunk/domain';
import { program } from 'commander';
import path from 'node:path';

import { createAdminClients, runSchedule } from '../emulators/admin';
import { formatOrigin, LOOPBACK_HOST, PROJECT_ID } from '../emulators/config';
import { seedDevelopmentData } from '../seed/seedDevelopmentData';
import { simulateRiders } from '../simulation/simulateRiders';
import { ROOT_DIRECTORY, startService } from './childProcess';
import { startEmulators } from './emulators';
import { formatInstructions } from './instructions';
import { getLanHost, writeLanConfig } from './lan';
import { assertPortsAreFree } from './prerequisites';
import { repeatTask } from './repeatTask';
import { runScript } from './runScript';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const SIMULATION_INTERVAL_MS = 20_000;

/** The emulators log four lines for each call of a function; only its own output is of interest. */
const FUNCTION_OUTPUT_PATTERN =
  /^(?!.*(Callable request verification passed|drop support for Java))(>|⚠|⬢|Error)/;

/** Offline, Expo skips the config schema download, which it needs only for its launcher's icon. */
const OFFLINE_MANIFEST_WARNING = /Unable to resolve manifest assets.*operation was aborted/;

function startMetro(name: string, directory: string, host: string, args: string[]): Promise<void> {
  return startService({
    name: `Metro (${name})`,
    command: 'expo',
    args: ['start', `--host=${host === LOOPBACK_HOST ? 'localhost' : 'lan'}`, ...args],
    directory: path.join(ROOT_DIRECTORY, directory),
    environment: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
    readyPattern: /Logs for your project will appear below/,
    onOutput(line) {
      if (!OFFLINE_MANIFEST_WARNING.test(line)) {
        console.log(`[${name}] ${line}`);
      }
    },
  });
}

async function runDevelopmentServers({ lan: isLan = false }: { lan?: boolean }): Promise<void> {
  const host = isLan ? getLanHost() : LOOPBACK_HOST;
  await assertPortsAreFree({ 'Metro for the phone': PHONE_PORT, 'browser preview': PREVIEW_PORT });
  await startEmulators({
    configFileName: isLan ? await writeLanConfig() : undefined,
    onOutput(line) {
      if (FUNCTION_OUTPUT_PATTERN.test(line)) {
        console.log(`[emulators] ${line}`);
      }
    },
  });

  console.log('Seeding the data and starting Metro...');
  const clients = createAdminClients(PROJECT_ID);
  await Promise.all([
    seedDevelopmentData(clients),
    // --go serves Expo Go as well as the development build.
    startMetro('phone', 'dev', host, [`--port=${PHONE_PORT}`, '--go']),
    startMetro('preview', 'dev/browser-preview', host, [`--port=${PREVIEW_PORT}`]),
  ]);
  const phoneUrl = formatOrigin({ host, port: PHONE_PORT });
  const previewUrl = formatOrigin({ host, port: PREVIEW_PORT });
  console.log(formatInstructions({ phoneUrl, previewUrl, isLan }));

  await Promise.all([
    repeatTask('schedule', MINUTE_MS, () => runSchedule()),
    repeatTask('riders', SIMULATION_INTERVAL_MS, () => simulateRiders(clients.firestore)),
  ]);
}

program
  .name('npm run dev --')
  .option('--lan', 'open the servers to phones on the same network')
  .action(runDevelopmentServers);

runScript(() => program.parseAsync());
