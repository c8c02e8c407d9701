import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import { runCleanups } from '../support/cleanup';
import { openPreviewPage, type PreviewPage } from '../support/previewPage';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import type { Scene } from './Scene';
import { VARIANTS, type Variant, type VariantName } from './variants';

const DEVICE_SCALE_FACTOR = 2;
/** Time for layout passes and transitions after a change of the variant. */
const SETTLE_DELAY_MS = 450;

/** A phone's clock and home indicator, drawn over the page so that overlaps with them show. */
const SYSTEM_BARS_CSS = `
  html::before, html::after {
    position: fixed; z-index: 99999; pointer-events: none; mix-blend-mode: difference;
  }
  html::before {
    content: '8:12'; top: 0; left: 32px; color: white;
    font: 15px/calc(env(safe-area-inset-top) + 4px) Inter_600SemiBold, sans-serif;
  }
  html::after {
    content: ''; bottom: 7px; left: 33%; width: 34%; height: 5px; border-radius: 3px; background: white;
  }`;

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

async function setSafeAreaInsets(page: Page, insets: Variant['insets']): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function applyVariant({ page, preview }: PreviewPage, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await setSafeAreaInsets(page, variant.insets);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  // react-native-web's useColorScheme can miss the media change, so the setting follows too.
  await preview.evaluate(({ stores }, { locale, colorScheme }) => {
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
  await page.addStyleTag({ content: SYSTEM_BARS_CSS });
  await setSafeAreaInsets(page, VARIANTS.light.insets);

  const screenshots: Screenshot[] = [];
  const errors: string[] = [];
  try {
    await scene.show({ ...previewPage, project });
    for (const variantName of options.variantNames) {
      await applyVariant(previewPage, VARIANTS[variantName]);
      const filePath = path.join(options.outputDirectory, `${scene.name}.${variantName}.png`);
      await page.screenshot({ path: filePath });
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
