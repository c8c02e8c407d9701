import path from 'node:path';
import type { Browser } from 'playwright-core';

import { runCleanups } from '../support/cleanup';
import { openPreviewPage, type PreviewPage } from '../support/previewPage';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import type { Scene } from './Scene';
import { captureWithSystemBars, setSafeAreaInsets } from './systemBars';
import { VARIANTS, type Variant, type VariantName } from './variants';

const DEVICE_SCALE_FACTOR = 2;
/** Time for layout passes and transitions after a change of the variant. */
const SETTLE_DELAY_MS = 450;

export interface Screenshot {
  sceneName: string;
  variantName: VariantName;
  filePath: string;
}

export interface CaptureOptions {
  browser: Browser;
  serverUrl: string;
  variantNames: readonly VariantName[];
  outputDirectory: string;
}

export interface CaptureResult {
  screenshots: Screenshot[];
  errors: string[];
}

async function applyVariant({ page, preview }: PreviewPage, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await setSafeAreaInsets(page, variant.insets);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  // react-native-web's useColorScheme can miss the media change, so the setting follows too.
  await preview.evaluate(({ stores, setFontScale }, { locale, colorScheme, fontScale = 1 }) => {
    setFontScale(fontScale);
    stores.settings.getState().setLocale(locale);
    stores.settings.getState().setAppearance(colorScheme);
  }, variant);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function showScene(scene: Scene, options: CaptureOptions): Promise<CaptureResult> {
  const project = await (scene.needsFunctions ? acquireSharedProject() : createPrivateProject());
  await scene.seed?.(project);
  const previewPage = await openPreviewPage(options.browser, {
    serverUrl: options.serverUrl,
    project,
    isOnboarded: scene.isOnboarded,
    areControlsHidden: true,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });
  const { page } = previewPage;
  await setSafeAreaInsets(page, VARIANTS.light.insets);

  const screenshots: Screenshot[] = [];
  const errors: string[] = [];
  try {
    await scene.show({ ...previewPage, project });
    for (const variantName of options.variantNames) {
      await applyVariant(previewPage, VARIANTS[variantName]);
      const filePath = path.join(options.outputDirectory, `${scene.name}.${variantName}.png`);
      await captureWithSystemBars(page, filePath);
      screenshots.push({ sceneName: scene.name, variantName, filePath });
    }
  } catch (error) {
    const filePath = path.join(options.outputDirectory, `${scene.name}.failure.png`);
    await page.screenshot({ path: filePath });
    errors.push(`${String(error)}\nThe page at that moment: ${filePath}`);
  }

  const isUnexpected = (error: string) =>
    !scene.allowedConsoleErrors?.some((pattern) => pattern.test(error));
  return { screenshots, errors: [...errors, ...new Set(previewPage.errors.filter(isUnexpected))] };
}

/** Takes one screenshot a variant. A failure of the scene is returned, not thrown. */
export function captureScene(scene: Scene, options: CaptureOptions): Promise<CaptureResult> {
  return showScene(scene, options)
    .catch((error: unknown) => ({ screenshots: [], errors: [String(error)] }))
    .finally(runCleanups);
}
