import type { ReportType } from '@gleisfunk/domain';

import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Colors } from './colors';

export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 48;
export const MOTION_DURATION_MS = 200;

const RADII = { tile: 14, card: 20, sheet: 28, full: 999 };

/** A tinted fill together with the text color that is legible on it. */
export type Tone = ReportType | 'accent' | 'neutral' | 'highlight' | 'success' | 'error';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, { color: ColorName; containerColor: string }>;
  radii: typeof RADII;
  /** `boxShadow` values. Only floating parts cast a shadow. */
  shadows: { floating: string; sheet: string };
}

function createTones(colors: Colors): Theme['tones'] {
  return {
    accent: { color: 'accent', containerColor: colors.accentContainer },
    neutral: { color: 'text', containerColor: colors.surfaceMuted },
    highlight: { color: 'onHighlight', containerColor: colors.highlight },
    success: { color: 'statusSuccess', containerColor: colors.statusSuccessContainer },
    error: { color: 'statusError', containerColor: colors.statusErrorContainer },
    disruption: { color: 'disruption', containerColor: colors.disruptionContainer },
    delay: { color: 'delay', containerColor: colors.delayContainer },
    crowding: { color: 'crowding', containerColor: colors.crowdingContainer },
    inspection: { color: 'inspection', containerColor: colors.inspectionContainer },
  };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: createTones(LIGHT_COLORS),
  radii: RADII,
  shadows: {
    floating: '0 6px 20px rgba(20, 30, 80, 0.16)',
    sheet: '0 -6px 24px rgba(20, 30, 80, 0.1)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: createTones(DARK_COLORS),
  radii: RADII,
  // A shadow alone is invisible on the dark map, so each one starts with a light edge.
  shadows: {
    floating: '0 0 0 1px rgba(255, 255, 255, 0.12), 0 6px 20px rgba(0, 0, 0, 0.45)',
    sheet: '0 -1px 0 rgba(255, 255, 255, 0.12), 0 -6px 24px rgba(0, 0, 0, 0.4)',
  },
};
