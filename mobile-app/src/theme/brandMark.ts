import { BRAND_COLORS } from './colors';

/**
 * A stop on a line with two signal arcs, as round-capped strokes in a square view box.
 * `BrandMark` and the asset generator both draw from this definition.
 */
export const BRAND_MARK = {
  viewBoxSize: 100,
  cornerRadius: 26,
  strokeWidth: 7.5,
  backgroundColor: BRAND_COLORS.blue,
  strokes: [
    { path: 'M24.5 34.5a38 38 0 0 1 51 0M35.5 47a22 22 0 0 1 29 0', color: BRAND_COLORS.yellow },
    {
      path: 'M16 69h24m20 0h24M40 69a10 10 0 1 0 20 0a10 10 0 1 0-20 0',
      color: BRAND_COLORS.white,
    },
  ],
};
