import type { Station } from '@gleisfunk/timetable';

import {
  areBoxesColliding,
  getLabelBox,
  getSymbolBox,
  type Box,
  type LabelPlacement,
  type SelectedMarker,
} from './marker';
import type { ScreenPoint } from './viewport';

const MIN_LABEL_DISTANCE = 4;

interface LabelRules {
  /** In order of preference. An empty list leaves the station without a label. */
  getPlacements(station: Station, point: ScreenPoint): readonly LabelPlacement[];
  /** How many points the margin of a label may overlap a symbol. */
  maxOverlap?: number;
  /** If given, a label must lie between 0 and this x coordinate. */
  maxX?: number;
}

/**
 * Gives each station one label, where it covers neither a symbol of `markers` nor another label.
 * Earlier markers take precedence.
 */
export function placeLabels(
  markers: readonly SelectedMarker[],
  { getPlacements, maxOverlap = 0, maxX }: LabelRules,
): SelectedMarker[] {
  const symbolBoxes = markers.map(getSymbolBox);
  const labelBoxes: Box[] = [];
  const labeledStations = new Set<Station>();

  function isFree(box: Box): boolean {
    return (
      (maxX === undefined || (box.x >= box.width / 2 && box.x + box.width / 2 <= maxX)) &&
      !labelBoxes.some((other) => areBoxesColliding(box, other, MIN_LABEL_DISTANCE)) &&
      !symbolBoxes.some((other) => areBoxesColliding(box, other, -maxOverlap))
    );
  }

  return markers.map((marker) => {
    const { station, point } = marker;
    if (!station || labeledStations.has(station)) {
      return marker;
    }
    const labelPlacement = getPlacements(station, point).find((placement) =>
      isFree(getLabelBox(marker, placement)),
    );
    if (!labelPlacement) {
      return marker;
    }
    labelBoxes.push(getLabelBox(marker, labelPlacement));
    labeledStations.add(station);
    return { ...marker, labelPlacement };
  });
}

/** Removes the `markers` and labels that `badges` cover. Nothing moves into the freed space. */
export function removeCoveredMarkers(
  markers: readonly SelectedMarker[],
  badges: readonly SelectedMarker[],
): SelectedMarker[] {
  const badgeBoxes = badges.flatMap((badge) =>
    badge.labelPlacement
      ? [getSymbolBox(badge), getLabelBox(badge, badge.labelPlacement)]
      : [getSymbolBox(badge)],
  );
  const isCovered = (box: Box): boolean =>
    badgeBoxes.some((other) => areBoxesColliding(box, other));

  return markers
    .filter((marker) => marker.reports.length > 0 || !isCovered(getSymbolBox(marker)))
    .map((marker) =>
      marker.labelPlacement && isCovered(getLabelBox(marker, marker.labelPlacement))
        ? { ...marker, labelPlacement: undefined }
        : marker,
    );
}
