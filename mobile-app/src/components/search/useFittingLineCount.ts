import { useWindowDimensions } from 'react-native';

/** The width of a badge with three characters, including its gap. */
const LINE_BADGE_WIDTH = 42;

/** Returns how many line badges fit in one row, beside `reservedWidth` points of other content. */
export function useFittingLineCount(reservedWidth: number): number {
  const { width } = useWindowDimensions();
  return Math.max(1, Math.floor((width - reservedWidth) / LINE_BADGE_WIDTH));
}
