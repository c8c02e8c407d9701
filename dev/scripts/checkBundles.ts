import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { findNonProductionSources } from './bundleSources';
import { ROOT_DIRECTORY, runCommand } from './childProcess';
import { runScript, SetupError } from './runScript';

const PLATFORMS = ['ios', 'android'];
const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile-app');

async function checkBundle(platform: string): Promise<void> {
  const directory = path.join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = (await readdir(directory)).find((fileName) => fileName.endsWith('.hbc'));
  if (bundleName === undefined) {
    throw new SetupError(`${directory} holds no Hermes bundle.`);
  }
  const bundlePath = path.join(directory, bundleName);
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const sources = findNonProductionSources(sourceMap.sources);
  if (sources.length > 0) {
    throw new SetupError(
      `The ${platform} bundle holds non-production code:\n${sources.join('\n')}`,
    );
  }
  const { size } = await stat(bundlePath);
  console.log(`${platform}: ${size} bytes, ${sourceMap.sources.length} modules, none from dev/`);
}

// Exports the production app, which also reveals imports that only the web build accepts.
runScript(async () => {
  const platformArgs = PLATFORMS.map((platform) => `--platform=${platform}`);
  await runCommand('expo', ['export', ...platformArgs, '--source-maps'], APP_DIRECTORY);
  for (const platform of PLATFORMS) {
    await checkBundle(platform);
  }
});
