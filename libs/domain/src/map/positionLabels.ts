import type { Station } from '@gleisfunk/timetable';

import {
  areBoxesColliding,
  getLabelBox,
  getSymbolBox,
  type Box,
  type LabelPlacement,
  type SelectedMarker,
} from './marker';
import type { Viewport } from './viewport';

const MIN_LABEL_DISTANCE = 4;

interface LabelRules {
  /** In order of preference. An empty list leaves the station without a label. */
  getPlacements(station: Station): readonly LabelPlacement[];
  /** How many points the margin of a label may overlap a symbol. */
  maxOverlap?: number;
}

function isBoxInViewport({ x, y, width, height }: Box, viewport: Viewport): boolean {
  return (
    x - width / 2 >= 0 &&
    y - height / 2 >= 0 &&
    x + width / 2 <= viewport.width &&
    y + height / 2 <= viewport.height
  );
}

/**
 * Gives each station one label that is wholly inside `viewport` and covers neither a symbol of
 * `markers` nor another label. Earlier markers take precedence.
 */
export function positionLabels(
  markers: readonly SelectedMarker[],
  viewport: Viewport,
  { getPlacements, maxOverlap = 0 }: LabelRules,
): SelectedMarker[] {
  const symbolBoxes = markers.map(getSymbolBox);
  const labelBoxes: Box[] = [];
  const labeledStations = new Set<Station>();

  function isBoxUnobstructed(box: Box): boolean {
    return (
      isBoxInViewport(box, viewport) &&
      !labelBoxes.some((other) => areBoxesColliding(box, other, MIN_LABEL_DISTANCE)) &&
      !symbolBoxes.some((other) => areBoxesColliding(box, other, -maxOverlap))
    );
  }

  return markers.map((marker) => {
    const { station } = marker;
    if (!station || labeledStations.has(station)) {
      return marker;
    }
    const labelPlacement = getPlacements(station).find((placement) =>
      isBoxUnobstructed(getLabelBox(marker, placement)),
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
