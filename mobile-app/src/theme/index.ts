export { BRAND_COLORS, type ColorName } from './colors';
export { createStyles } from './createStyles';
export { playHaptic, type HapticIntent } from './haptics';
export { HeroColorProvider } from './HeroColorProvider';
export { MODE_ICONS, REPORT_TYPE_ICONS, type IconName } from './icons';
export { getHeroColors, getLineColors, getLineStrokeColor, withOpacity } from './lineColors';
export {
  MIN_TARGET_SIZE,
  MOTION_DURATION_MS,
  SCREEN_MARGIN,
  type Theme,
  type Tone,
} from './themes';
export { FONT_FAMILIES, TEXT_STYLES, getMaxFontScale, type TextVariant } from './typography';
export { useTheme } from './useTheme';
export { useHasLargeText } from './useHasLargeText';
