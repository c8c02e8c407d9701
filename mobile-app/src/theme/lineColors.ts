import { memoizeByKey } from '@gleisfunk/timetable';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import { BRAND_COLORS, type Colors } from './colors';
import type { Theme } from './themes';

extend([a11yPlugin, mixPlugin]);

const { white, black } = BRAND_COLORS;

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Reductions of HSL lightness that keep a line color recognizable. */
const DARKENING_AMOUNTS = [0, 0.02, 0.04, 0.06];
const LIGHTENING_AMOUNTS = [0, 0.05, 0.1, 0.15, 0.2, 0.25, 0.3, 0.35, 0.4];

interface LineColors {
  fill: string;
  text: string;
}

type HeroColors = Pick<Colors, 'hero' | 'onHero' | 'onHeroMuted' | 'heroOverlay'>;

function isLegible(textColor: string, fillColor: string): boolean {
  return colord(textColor).contrast(fillColor) >= MIN_TEXT_CONTRAST;
}

function mixColors(baseColor: string, addedColor: string, ratio: number): string {
  return colord(baseColor).mix(addedColor, ratio).toHex();
}

/** Returns white text, on a slightly darkened fill where that suffices, otherwise black text. */
export const getLineColors = memoizeByKey((lineColor: string): LineColors => {
  for (const amount of DARKENING_AMOUNTS) {
    const fill = colord(lineColor).darken(amount).toHex();
    if (isLegible(white, fill)) {
      return { fill, text: white };
    }
  }
  return { fill: lineColor, text: black };
});

export function getHeroColors(lineColor: string): HeroColors {
  const { fill, text } = getLineColors(lineColor);
  const mutedText = mixColors(text, fill, 0.16);
  const lightOverlay = mixColors(fill, white, text === white ? 0.16 : 0.36);
  return {
    hero: fill,
    onHero: text,
    onHeroMuted: isLegible(mutedText, fill) ? mutedText : text,
    heroOverlay: isLegible(text, lightOverlay) ? lightOverlay : mixColors(fill, black, 0.2),
  };
}

/** In the dark theme, lightens `lineColor` until a stroke is visible on a surface. */
export function getLineStrokeColor(lineColor: string, theme: Theme): string {
  if (!theme.isDark) {
    return lineColor;
  }
  const strokeColor = LIGHTENING_AMOUNTS.map((amount) => colord(lineColor).lighten(amount)).find(
    (color) => color.contrast(theme.colors.surfaceMuted) >= MIN_GRAPHIC_CONTRAST,
  );
  return strokeColor?.toHex() ?? theme.colors.textSubtle;
}

export function withOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}
