import { ROOT_DIRECTORY } from '@gleisfunk/dev/scripts/childProcess';
import { startEmulatorsUnlessRunning } from '@gleisfunk/dev/scripts/emulators';
import { addShutdownHook, runScript, SetupError } from '@gleisfunk/dev/scripts/runScript';
import { Option, program } from 'commander';
import { cp, readdir } from 'node:fs/promises';
import path from 'node:path';

import { launchBrowser } from '../support/browser';
import { startPreviewServer } from '../support/previewServer';
import { captureScene, type Screenshot } from './captureScene';
import { writeContactSheets } from './contactSheets';
import type { Scene } from './Scene';
import { DEFAULT_VARIANT_NAMES, VARIANTS, type VariantName } from './variants';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const README_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/screenshots');

interface Area {
  name: string;
  scenes: Scene[];
}

async function loadAreas(filters: readonly string[]): Promise<Area[]> {
  const areas: Area[] = [];
  for (const fileName of await readdir(path.join(__dirname, 'scenes'), { withFileTypes: true })) {
    const name = path.basename(fileName.name, '.ts');
    // A filter with a slash names its area, so the other areas need not load.
    if (
      fileName.isFile() &&
      filters.some((filter) => !filter.includes('/') || filter.startsWith(`${name}/`))
    ) {
      const { scenes = [] } = (await import(`./scenes/${name}.ts`)) as { scenes?: Scene[] };
      const isSelected = (scene: Scene) =>
        filters.some((filter) => `${name}/${scene.name}`.includes(filter));
      areas.push({ name, scenes: scenes.filter(isSelected) });
    }
  }
  return areas.filter((area) => area.scenes.length > 0);
}

async function takeScreenshots(filters: string[], options: { variant: VariantName[] }) {
  const areas = await loadAreas(filters.length > 0 ? filters : ['']);
  if (areas.length === 0) {
    throw new SetupError(`No scene matches the filters ${JSON.stringify(filters)}.`);
  }
  const browser = await launchBrowser();
  addShutdownHook(() => browser.close());
  await startEmulatorsUnlessRunning();
  const server = await startPreviewServer();

  let failureCount = 0;
  for (const area of areas) {
    const areaScreenshots: Screenshot[] = [];
    for (const scene of area.scenes) {
      const { screenshots, errors } = await captureScene(scene, {
        browser,
        serverUrl: server.url,
        variantNames: options.variant,
        outputDirectory: path.join(OUTPUT_DIRECTORY, area.name),
      });
      console.log(`${errors.length > 0 ? 'FAIL' : 'ok  '} ${area.name}/${scene.name}`);
      errors.forEach((error) => console.log(error.replace(/^/gm, '     ')));
      failureCount += errors.length > 0 ? 1 : 0;
      areaScreenshots.push(...screenshots);
      const readmePath = screenshots.find(
        ({ variantName }) => variantName === scene.readmeVariant,
      )?.filePath;
      if (readmePath !== undefined) {
        await cp(readmePath, path.join(README_DIRECTORY, path.basename(readmePath)));
      }
    }
    const pathPrefix = path.join(OUTPUT_DIRECTORY, 'sheets', area.name);
    console.log((await writeContactSheets(browser, areaScreenshots, pathPrefix)).join('\n'));
  }
  if (failureCount > 0) {
    throw new SetupError(`${failureCount} of the scenes failed.`);
  }
}

program
  .name('npm run screenshots --')
  .argument('[filters...]', 'parts of "<area>/<scene>"; default: all scenes')
  .addOption(
    new Option('--variant <names...>')
      .choices(Object.keys(VARIANTS))
      .default(DEFAULT_VARIANT_NAMES),
  )
  .action(takeScreenshots);

runScript(() => program.parseAsync());
