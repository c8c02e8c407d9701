import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { BRAND_MARK } from '@gleisfunk/mobile-app/src/theme/brandMark';
import { BRAND_COLORS } from '@gleisfunk/mobile-app/src/theme/colors';
import { Resvg } from '@resvg/resvg-js';

interface AssetOptions {
  pixelSize: number;
  /** Size of the mark relative to the image. */
  markScale: number;
  background: 'square' | 'rounded' | 'none';
  isMonochrome?: boolean;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../mobile-app/assets');

// Android masks an adaptive icon to a circle of 66 dp within a canvas of 108 dp.
const ADAPTIVE_MARK_SCALE = 66 / 108;

const ASSETS: Record<string, AssetOptions> = {
  'icon.png': { pixelSize: 1024, markScale: 0.94, background: 'square' },
  'adaptive-icon.png': { pixelSize: 1024, markScale: ADAPTIVE_MARK_SCALE, background: 'none' },
  'monochrome-icon.png': {
    pixelSize: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    background: 'none',
    isMonochrome: true,
  },
  'notification-icon.png': {
    pixelSize: 96,
    markScale: 1.2,
    background: 'none',
    isMonochrome: true,
  },
  // The splash screen of Android 12 and later masks its icon to a circle as well.
  'splash-icon.png': { pixelSize: 1024, markScale: 0.78, background: 'rounded' },
};

function createSvg({ pixelSize, markScale, background, isMonochrome }: AssetOptions): string {
  const { viewBoxSize, cornerRadius, backgroundColor, strokeWidth, strokes } = BRAND_MARK;
  const canvasSize = viewBoxSize / markScale;
  const origin = (viewBoxSize - canvasSize) / 2;
  const backgrounds = {
    square: `<rect x="${origin}" y="${origin}" width="${canvasSize}" height="${canvasSize}"/>`,
    rounded: `<rect width="${viewBoxSize}" height="${viewBoxSize}" rx="${cornerRadius}"/>`,
    none: '',
  };
  const paths = strokes.map(
    (stroke) =>
      `<path d="${stroke.path}" stroke="${isMonochrome ? BRAND_COLORS.white : stroke.color}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}">
    <g fill="${backgroundColor}">${backgrounds[background]}</g>
    <g fill="none" stroke-width="${strokeWidth}" stroke-linecap="round">${paths.join('')}</g>
  </svg>`;
}

for (const [fileName, options] of Object.entries(ASSETS)) {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const image = new Resvg(createSvg(options), { font: { loadSystemFonts: false } }).render();
  writeFileSync(outputPath, image.asPng());
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
}
