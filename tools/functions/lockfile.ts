import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import * as z from 'zod/mini';

const ROOT_LOCKFILE_PATH = path.resolve(__dirname, '../../package-lock.json');

const lockfileSchema = z.object({
  lockfileVersion: z.number(),
  packages: z.record(
    z.string(),
    z.looseObject({ version: z.optional(z.string()), link: z.optional(z.boolean()) }),
  ),
});

async function readRootLockfile(): Promise<z.infer<typeof lockfileSchema>> {
  return lockfileSchema.parse(JSON.parse(await readFile(ROOT_LOCKFILE_PATH, 'utf8')));
}

/** Returns the versions of `packageNames` that the tests ran against. */
export async function readLockedVersions(packageNames: string[]): Promise<Record<string, string>> {
  const { packages } = await readRootLockfile();
  return Object.fromEntries(
    packageNames.map((name) => {
      const version = packages[`node_modules/${name}`]?.version;
      if (version === undefined) {
        throw new Error(`package-lock.json has no version for node_modules/${name}`);
      }
      return [name, version];
    }),
  );
}

/**
 * Writes the part of the root lockfile that the package.json in `outputDirectory` needs, so that
 * Cloud Functions also installs the tested versions of indirect dependencies.
 */
export async function writeLockfile(outputDirectory: string): Promise<void> {
  const { lockfileVersion, packages } = await readRootLockfile();
  const registryEntries = Object.entries(packages).filter(
    ([location, { link }]) => location.startsWith('node_modules/') && !link,
  );
  await writeFile(
    path.join(outputDirectory, 'package-lock.json'),
    JSON.stringify({ lockfileVersion, packages: Object.fromEntries(registryEntries) }),
  );
  // npm removes the entries that are not needed. `--offline` keeps it from adding another version.
  await promisify(execFile)('npm', ['install', '--package-lock-only', '--offline', '--no-audit'], {
    cwd: outputDirectory,
  });
}
