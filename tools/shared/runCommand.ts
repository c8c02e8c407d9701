import { InvalidSnapshotError } from '@gleisfunk/timetable';
import type { Command } from 'commander';

import { InputError } from './InputError';

/** Runs `command` on the process arguments. Only an unexpected error is printed with its stack. */
export function runCommand(command: Command): void {
  command
    .showHelpAfterError()
    .parseAsync()
    .catch((error: unknown) => {
      const isExpected = error instanceof InputError || error instanceof InvalidSnapshotError;
      console.error(isExpected ? `error: ${error.message}` : error);
      process.exitCode = 1;
    });
}
