import { once } from 'node:events';
import { connect } from 'node:net';
import which from 'which';

import { LOOPBACK_HOST } from '../emulators/config';
import { SetupError } from './runScript';

/** Returns the path of `command`. `description` names what to install. */
export function findProgram(command: string, description: string): string {
  const programPath = which.sync(command, { nothrow: true });
  if (programPath === null) {
    throw new SetupError(`Missing prerequisite: ${description}; "${command}" was not found.`);
  }
  return programPath;
}

export function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

export async function assertPortsAreFree(portsByService: Record<string, number>): Promise<void> {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    if (await isPortInUse(port)) {
      throw new SetupError(
        `Port ${port} (${serviceName}) is in use; stop the program that uses it.`,
      );
    }
  }
}
