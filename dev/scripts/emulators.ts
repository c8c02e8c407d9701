import firebaseConfig from '../../firebase.dev.json';
import { PROJECT_ID } from '../emulators/config';
import { runCommand, startService } from './childProcess';
import { assertPortsAreFree, findProgram, isPortInUse } from './prerequisites';

/** The CLI's default of 10 seconds is too short on a busy machine. */
const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = '120';

const { auth, firestore, functions, hub, logging } = firebaseConfig.emulators;
const EMULATOR_PORTS = {
  'Auth emulator': auth.port,
  'Firestore emulator': firestore.port,
  'Firestore emulator WebSocket': firestore.websocketPort,
  'Functions emulator': functions.port,
  'emulator hub': hub.port,
  'emulator logging': logging.port,
};

export interface EmulatorOptions {
  configFileName?: string;
  /** Receives each line that the Firebase CLI prints after start-up. */
  onOutput?: (line: string) => void;
}

/** Checks the prerequisites, builds the functions, and resolves when all emulators are ready. */
export async function startEmulators(options: EmulatorOptions = {}): Promise<void> {
  const { configFileName = 'firebase.dev.json', onOutput } = options;
  findProgram('java', 'Java 17 or later');
  findProgram('firebase', 'the Firebase CLI (npm install -g firebase-tools)');
  await assertPortsAreFree(EMULATOR_PORTS);
  await runCommand('npm', ['run', '--silent', 'functions:build', '--', '--dev']);

  console.log('Starting the Firebase emulators...');
  await startService({
    name: 'The Firebase CLI',
    command: 'firebase',
    args: [
      'emulators:start',
      `--config=${configFileName}`,
      `--project=${PROJECT_ID}`,
      '--only=auth,firestore,functions',
    ],
    environment: { FUNCTIONS_DISCOVERY_TIMEOUT: FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS },
    readyPattern: /All emulators ready/,
    onOutput,
  });
}

export async function startEmulatorsUnlessRunning(): Promise<void> {
  if (!(await isPortInUse(hub.port))) {
    await startEmulators();
  }
}
