import { readFile } from 'node:fs/promises';
import type { Browser } from 'playwright-core';

import type { Screenshot } from './captureScene';
import { VARIANTS } from './variants';

const SCREENSHOTS_PER_SHEET = 4;

const SHEET_CSS = `
  body { display: inline-flex; align-items: start; gap: 20px; margin: 0; padding: 20px; background: lightsteelblue; }
  figure { margin: 0; }
  figcaption { margin-bottom: 8px; font: 14px sans-serif; }
  img { display: block; border-radius: 28px; }`;

async function formatFigure({ sceneName, variantName, filePath }: Screenshot): Promise<string> {
  const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
  const image = `<img width="${VARIANTS[variantName].viewport.width}" src="${source}">`;
  return `<figure><figcaption>${sceneName} · ${variantName}</figcaption>${image}</figure>`;
}

/** Writes `screenshots` side by side to `<pathPrefix>-<number>.png`, and returns the paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: readonly Screenshot[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage({ viewport: { width: 1_700, height: 900 } });
  const sheetPaths: string[] = [];
  for (let startIndex = 0; startIndex < screenshots.length; startIndex += SCREENSHOTS_PER_SHEET) {
    const sheetScreenshots = screenshots.slice(startIndex, startIndex + SCREENSHOTS_PER_SHEET);
    const figures = await Promise.all(sheetScreenshots.map(formatFigure));
    await page.setContent(`<!doctype html><style>${SHEET_CSS}</style>${figures.join('')}`);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
