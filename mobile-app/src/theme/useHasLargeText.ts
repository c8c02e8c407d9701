import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** With large text, rows omit decorative icons to leave the width to their words. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
