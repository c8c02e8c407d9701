import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { readLockedVersions } from './lockfile';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const NODE_VERSION = '22';

/** Cloud Functions installs these. Everything else, the workspace libs included, is inlined. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

export interface BundleTarget {
  /** Absolute, or relative to the repository. */
  entryFile: string;
  /** Absolute, or relative to the repository. */
  outputDirectory: string;
}

export const PRODUCTION_TARGET: BundleTarget = {
  entryFile: 'functions/src/main.ts',
  outputDirectory: 'functions/dist',
};

export const DEV_TARGET: BundleTarget = {
  entryFile: 'dev/functions/main.ts',
  outputDirectory: 'dev/functions/dist',
};

/** Writes index.js and a package.json that names no workspace package. */
export async function bundleFunctions(target: BundleTarget): Promise<void> {
  const outputDirectory = path.resolve(REPOSITORY_DIRECTORY, target.outputDirectory);
  await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: [target.entryFile],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: `node${NODE_VERSION}`,
    external: EXTERNAL_PACKAGES,
  });
  const manifest = {
    name: 'gleisfunk-functions',
    private: true,
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies: await readLockedVersions(EXTERNAL_PACKAGES),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
