import { runCommand } from './childProcess';
import { startEmulators } from './emulators';
import { runScript } from './runScript';

// Fresh emulators, because the tests clear the data and expect no simulated riders.
runScript(async () => {
  await startEmulators();
  await runCommand('jest', process.argv.slice(2));
});
