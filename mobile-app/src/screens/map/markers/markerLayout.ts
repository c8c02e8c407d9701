import {
  getLabelWidth,
  LABEL_DIRECTIONS,
  MARKER_LABEL,
  MARKER_SIZES,
  type SelectedMarker,
} from '@gleisfunk/domain';

import type { MapMarker } from '../../../ports';
import { MIN_TARGET_SIZE } from '../../../theme';

/** The touch area of a dot. A larger one would take the taps that are meant for its neighbors. */
const DOT_FRAME_SIZE = 32;

interface MarkerLayout extends Pick<MapMarker, 'anchor' | 'centerOffset'> {
  /** The minimum width and the height of the transparent frame around the symbol. */
  frameSize: number;
  /** How far the label reaches into that frame. */
  labelOverlap: number;
}

/** A marker is its frame, extended on one side by its label. */
export function getMarkerLayout(marker: SelectedMarker): MarkerLayout {
  const symbolSize = MARKER_SIZES[marker.symbol].height;
  const frameSize = symbolSize < DOT_FRAME_SIZE / 2 ? DOT_FRAME_SIZE : MIN_TARGET_SIZE;
  const labelOverlap = (frameSize - symbolSize) / 2 - MARKER_LABEL.gap;
  const { x, y } = marker.labelPlacement ? LABEL_DIRECTIONS[marker.labelPlacement] : { x: 0, y: 0 };
  const extension = (x === 0 ? MARKER_LABEL.height : getLabelWidth(marker)) - labelOverlap;
  const centerOffset = { x: (x * extension) / 2, y: (y * extension) / 2 };
  const length = frameSize + extension;
  const anchor = { x: 0.5 - centerOffset.x / length, y: 0.5 - centerOffset.y / length };
  return { frameSize, labelOverlap, anchor, centerOffset };
}
