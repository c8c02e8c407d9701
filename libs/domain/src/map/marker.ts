import type { Coordinates, Line, Station } from '@gleisfunk/timetable';

import type { LocatedReport } from '../report';
import type { ScreenPoint } from './viewport';

/** `stop`, `station` and `interchange` are dots; `badge` and `cluster` show a report count. */
export type MarkerSymbol = 'stop' | 'station' | 'interchange' | 'platform' | 'badge' | 'cluster';
export type LabelPlacement = 'below' | 'above';

export interface SelectedMarker {
  /** A station keeps its id with and without reports, and as the leading member of a cluster. */
  id: string;
  symbol: MarkerSymbol;
  position: Coordinates;
  point: ScreenPoint;
  /** `null` for a map point. */
  station: Station | null;
  reports: readonly LocatedReport[];
  /** The lines of a `platform`. */
  lines?: readonly Line[];
  /** The positions that a `cluster` combines. */
  memberPositions?: readonly Coordinates[];
  /** Where the station's name is shown, if it is. */
  labelPlacement?: LabelPlacement;
}

interface Size {
  width: number;
  height: number;
}

/** The space that each symbol occupies, in points. The marker views must stay within it. */
export const MARKER_SIZES: Record<MarkerSymbol, Size> = {
  stop: { width: 9, height: 9 },
  station: { width: 11, height: 11 },
  interchange: { width: 14, height: 14 },
  platform: { width: 128, height: 30 },
  badge: { width: 52, height: 30 },
  cluster: { width: 52, height: 30 },
};
export const MARKER_LABEL = { height: 18, gap: 2, maxWidth: 170, characterWidth: 6.8, padding: 6 };
export const MAX_PLATFORM_LINE_COUNT = 3;

/** A rectangle by its center. */
export type Box = ScreenPoint & Size;

const PLATFORM_LINE_WIDTH = 36;
const PLATFORM_PADDING = 8;

export function getSymbolBox({ symbol, point, lines }: SelectedMarker): Box {
  const { width, height } = MARKER_SIZES[symbol];
  const contentWidth = lines ? lines.length * PLATFORM_LINE_WIDTH + PLATFORM_PADDING : width;
  return { x: point.x, y: point.y, width: Math.min(width, contentWidth), height };
}

/** Estimates the width from the name's length, because text is measured only after rendering. */
export function getLabelBox(marker: SelectedMarker, placement: LabelPlacement): Box {
  const { height, gap, maxWidth, characterWidth, padding } = MARKER_LABEL;
  const distance = MARKER_SIZES[marker.symbol].height / 2 + gap + height / 2;
  const textWidth = (marker.station?.name.length ?? 0) * characterWidth;
  return {
    x: marker.point.x,
    y: marker.point.y + (placement === 'below' ? distance : -distance),
    width: Math.min(maxWidth, textWidth + 2 * padding),
    height,
  };
}

/** Returns whether the boxes overlap or are less than `gap` points apart. */
export function areBoxesColliding(first: Box, second: Box, gap = 0): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap
  );
}
