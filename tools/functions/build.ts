import { program } from 'commander';

import { bundleFunctions, DEV_TARGET, PRODUCTION_TARGET } from './bundleFunctions';
import { writeLockfile } from './lockfile';

program
  .name('npm run functions:build --')
  .description('Bundles the Cloud Functions into a directory that Firebase can deploy or emulate.')
  .option('--dev', 'bundle the dev entry, with the fake push sender and the schedule trigger')
  .action(async ({ dev }: { dev?: true }) => {
    const target = dev ? DEV_TARGET : PRODUCTION_TARGET;
    await bundleFunctions(target);
    if (!dev) {
      await writeLockfile(target.outputDirectory);
    }
    console.log(`Bundled ${target.entryFile} into ${target.outputDirectory}`);
  });

void program.parseAsync();
