import type { Coordinates, Line, Station } from '@gleisfunk/timetable';

import type { LocatedReport } from '../report';
import type { ScreenPoint } from './viewport';

/** A station without reports. `stop` is one without a rail line. */
export type DotSymbol = 'stop' | 'smallDot' | 'mediumDot' | 'largeDot';
export type MarkerSymbol = DotSymbol | 'platform' | 'badge' | 'cluster';

export const LABEL_DIRECTIONS = {
  below: { x: 0, y: 1 },
  above: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
};
export type LabelPlacement = keyof typeof LABEL_DIRECTIONS;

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

/** The space that is kept free for each symbol, in points. */
export const MARKER_SIZES: Record<MarkerSymbol, Size> = {
  stop: { width: 9, height: 9 },
  smallDot: { width: 8, height: 8 },
  mediumDot: { width: 11, height: 11 },
  largeDot: { width: 15, height: 15 },
  platform: { width: 84, height: 32 },
  badge: { width: 52, height: 30 },
  cluster: { width: 52, height: 30 },
};
export const MARKER_LABEL = { height: 18, gap: 2, maxWidth: 190, characterWidth: 6.6, padding: 5 };
export const MAX_MARKER_COUNT = 100;

/** A rectangle by its center. */
export type Box = ScreenPoint & Size;

/** The widths of the parts of a platform pin. */
const PIN_WIDTHS = { padding: 8, line: 42, overflow: 22, count: 50 };

/** Returns the lines that a platform pin names: two, or beside a report count one. */
export function getShownLines({ lines = [], reports }: SelectedMarker): Line[] {
  const reportedLine = lines.find(({ id }) => reports.some(({ lineId }) => lineId === id));
  return reportedLine ? [reportedLine] : lines.slice(0, reports.length > 0 ? 1 : 2);
}

export function getSymbolBox(marker: SelectedMarker): Box {
  const { symbol, point, lines, reports } = marker;
  const { width, height } = MARKER_SIZES[symbol];
  if (!lines) {
    return { x: point.x, y: point.y, width, height };
  }
  const shownCount = getShownLines(marker).length;
  const pinWidth =
    PIN_WIDTHS.padding +
    shownCount * PIN_WIDTHS.line +
    (lines.length > shownCount ? PIN_WIDTHS.overflow : 0) +
    (reports.length > 0 ? PIN_WIDTHS.count : 0);
  return { x: point.x, y: point.y, width: pinWidth, height };
}

/** "Alexanderplatz", or "Alexanderplatz +2" for a cluster with two more members. */
export function getLabelText({ station, memberPositions }: SelectedMarker): string {
  const name = station?.name ?? '';
  return memberPositions ? `${name} +${memberPositions.length - 1}` : name;
}

/** An upper estimate from the text's length, because text is measured only after rendering. */
export function getLabelWidth(marker: SelectedMarker): number {
  const { maxWidth, characterWidth, padding } = MARKER_LABEL;
  return Math.min(maxWidth, (getLabelText(marker).length + 1) * characterWidth + 2 * padding);
}

export function getLabelBox(marker: SelectedMarker, placement: LabelPlacement): Box {
  const { height, gap } = MARKER_LABEL;
  const width = getLabelWidth(marker);
  const symbol = getSymbolBox(marker);
  const direction = LABEL_DIRECTIONS[placement];
  return {
    x: symbol.x + direction.x * ((symbol.width + width) / 2 + gap),
    y: symbol.y + direction.y * ((symbol.height + height) / 2 + gap),
    width,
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
