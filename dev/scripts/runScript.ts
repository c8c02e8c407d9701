import { constants } from 'node:os';

/** A problem that the developer can fix from the message alone, so no stack trace is printed. */
export class SetupError extends Error {}

const shutdownHooks: (() => Promise<unknown>)[] = [];
let isExiting = false;

/** Registers a function that the script awaits before it exits, also after a failure or Ctrl-C. */
export function addShutdownHook(hook: () => Promise<unknown>): void {
  shutdownHooks.push(hook);
}

function exitScript(exitCode: number): void {
  if (!isExiting) {
    isExiting = true;
    void Promise.allSettled(shutdownHooks.map((hook) => hook())).then(() => process.exit(exitCode));
  }
}

/** Prints `error` and exits. An error during the shutdown is a consequence of it and is ignored. */
export function failScript(error: unknown): void {
  if (!isExiting) {
    console.error(error instanceof SetupError ? error.message : error);
    exitScript(1);
  }
}

/** Runs the `main` function of a command, and exits when it settles or a signal arrives. */
export function runScript(main: () => Promise<unknown>): void {
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => exitScript(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', failScript);
  main().then(() => exitScript(0), failScript);
}
