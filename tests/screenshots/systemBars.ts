import type { Page } from 'playwright-core';

import type { Variant } from './variants';

/** Black on a light `variableName`, white on a dark one. */
function getContrastColor(variableName: string): string {
  return `lch(from var(${variableName}) clamp(0, (55 - l) * 1000, 100) 0 0 / 1)`;
}

const SYSTEM_BARS_CSS = `
  html::before, html::after { position: fixed; z-index: 99999; pointer-events: none; }
  html::before {
    content: '8:12'; top: 0; left: 32px;
    font: 15px/calc(env(safe-area-inset-top) + 4px) Inter_600SemiBold, sans-serif;
    color: ${getContrastColor('--top-background')};
  }
  html::after {
    content: ''; bottom: 7px; left: 33%; width: 34%; height: 5px; border-radius: 3px;
    background: ${getContrastColor('--bottom-background')};
  }`;

export async function setSafeAreaInsets(page: Page, insets: Variant['insets']): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Takes a screenshot with a phone's clock and home indicator, so that overlaps with them show. */
export async function captureWithSystemBars(page: Page, filePath: string): Promise<void> {
  await page.evaluate(() => {
    for (const [name, y] of Object.entries({ top: 12, bottom: window.innerHeight - 8 })) {
      const opaqueColor = document
        .elementsFromPoint(48, y)
        .map((element) => getComputedStyle(element).backgroundColor)
        .find((color) => color.startsWith('rgb('));
      document.documentElement.style.setProperty(`--${name}-background`, opaqueColor ?? 'white');
    }
  });
  await page.screenshot({ path: filePath, style: SYSTEM_BARS_CSS });
}
