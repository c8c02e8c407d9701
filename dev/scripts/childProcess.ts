import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { addShutdownHook, failScript, SetupError } from './runScript';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

const ENVIRONMENT = {
  ...process.env,
  // These keep the Expo CLI, the Firebase CLI and the Admin SDK from contacting outside hosts.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // The root tsconfig.json covers dev/, so Expo must not generate one there.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export interface ServiceOptions {
  name: string;
  command: string;
  args: readonly string[];
  directory?: string;
  environment?: Record<string, string>;
  /** Matches the line that the service prints when it accepts requests. */
  readyPattern: RegExp;
  /** Receives each later line. */
  onOutput?: (line: string) => void;
}

/** Interrupts `child` when the script exits. Resolves to its exit code, or `null` for a signal. */
async function superviseChild(child: ChildProcess): Promise<number | null> {
  const exit = once(child, 'exit');
  addShutdownHook(() => {
    child.kill('SIGINT');
    return exit;
  });
  await exit;
  return child.exitCode;
}

/** Runs `command` on this terminal, and rejects unless its exit code is 0. */
export async function runCommand(
  command: string,
  args: readonly string[],
  directory = ROOT_DIRECTORY,
): Promise<void> {
  const child = spawn(command, args, { cwd: directory, env: ENVIRONMENT, stdio: 'inherit' });
  const exitCode = await superviseChild(child);
  if (exitCode !== 0) {
    throw new SetupError(`"${[command, ...args].join(' ')}" exited with code ${exitCode}.`);
  }
}

/** Starts a process that runs until the script exits. If it exits earlier, the script fails. */
export function startService(options: ServiceOptions): Promise<void> {
  const child = spawn(options.command, options.args, {
    cwd: options.directory ?? ROOT_DIRECTORY,
    env: { ...ENVIRONMENT, ...options.environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Keeps Ctrl-C from the child: after a second signal the Firebase CLI leaves Java running.
    detached: true,
  });
  const startupLines: string[] = [];
  let isReady = false;

  superviseChild(child).then((exitCode) => {
    const output = isReady ? [] : startupLines;
    const message = `${options.name} exited with code ${exitCode}.`;
    failScript(new SetupError([...output, message].join('\n')));
  }, failScript);

  return new Promise((resolve) => {
    function handleLine(line: string): void {
      if (isReady) {
        options.onOutput?.(line);
      } else if (options.readyPattern.test(line)) {
        isReady = true;
        resolve();
      } else {
        startupLines.push(line);
      }
    }
    createInterface({ input: child.stdout }).on('line', handleLine);
    createInterface({ input: child.stderr }).on('line', handleLine);
  });
}
