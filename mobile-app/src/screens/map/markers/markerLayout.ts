import { MARKER_LABEL, MARKER_SIZES, type SelectedMarker } from '@gleisfunk/domain';

/** The touch area of a dot. A larger one would take the taps that are meant for its neighbors. */
const DOT_FRAME_SIZE = 32;
const BADGE_FRAME_SIZE = 48;

interface MarkerLayout {
  /** The minimum width and the height of the transparent frame around the symbol. */
  frameSize: number;
  /** How far the label reaches into that frame. */
  labelOverlap: number;
  height: number;
  /** The symbol's center as a fraction of `height`. */
  anchorY: number;
}

export function getMarkerLayout({ symbol, labelPlacement }: SelectedMarker): MarkerLayout {
  const symbolHeight = MARKER_SIZES[symbol].height;
  const frameSize = symbolHeight < DOT_FRAME_SIZE / 2 ? DOT_FRAME_SIZE : BADGE_FRAME_SIZE;
  const labelOverlap = (frameSize - symbolHeight) / 2 - MARKER_LABEL.gap;
  const height = labelPlacement ? frameSize - labelOverlap + MARKER_LABEL.height : frameSize;
  const centerFraction = frameSize / 2 / height;
  const anchorY = labelPlacement === 'above' ? 1 - centerFraction : centerFraction;
  return { frameSize, labelOverlap, height, anchorY };
}
