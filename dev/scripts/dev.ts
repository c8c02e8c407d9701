import { MINUTE_MS } from '@gleisfunk/domain';
import { program } from 'commander';
import path from 'node:path';
import { setInterval } from 'node:timers/promises';

import { createAdminClients, runSchedule } from '../emulators/admin';
import { formatOrigin, LOOPBACK_HOST, PROJECT_ID } from '../emulators/config';
import { seedDevelopmentData } from '../seed/seedDevelopmentData';
import { simulateRiders } from '../simulation/simulateRiders';
import { ROOT_DIRECTORY, startService } from './childProcess';
import { startEmulators } from './emulators';
import { formatInstructions } from './instructions';
import { getLanHost, writeLanConfig } from './lan';
import { assertPortsAreFree } from './prerequisites';
import { runScript } from './runScript';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const SIMULATION_INTERVAL_MS = 20_000;

/** The emulators log four lines for each call of a function; only its own output is of interest. */
const FUNCTION_OUTPUT_PATTERN =
  /^(?!.*(Callable request verification passed|drop support for Java))(>|⚠|⬢|Error)/;

function startMetro(name: string, directory: string, host: string, args: string[]): Promise<void> {
  return startService({
    name: `Metro (${name})`,
    command: 'expo',
    args: ['start', `--host=${host === LOOPBACK_HOST ? 'localhost' : 'lan'}`, ...args],
    directory: path.join(ROOT_DIRECTORY, directory),
    environment: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
    readyPattern: /Logs for your project will appear below/,
    onOutput: (line) => console.log(`[${name}] ${line}`),
  });
}

/** Never resolves. A failed run is logged, since the functions may only be reloading. */
async function repeatTask(name: string, intervalMs: number, task: () => Promise<void>) {
  for await (const runTask of setInterval(intervalMs, task)) {
    await runTask().catch((error: unknown) => console.error(`[${name}] ${String(error)}`));
  }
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
