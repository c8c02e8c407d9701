import type { Station } from '@gleisfunk/timetable';

import {
  areBoxesColliding,
  getLabelBox,
  getSymbolBox,
  type Box,
  type LabelPlacement,
  type SelectedMarker,
} from './marker';

const PLACEMENTS: LabelPlacement[] = ['below', 'above'];
const MIN_LABEL_DISTANCE = 6;

/**
 * Gives each station one label, where it covers neither a symbol of `markers` nor another label.
 * Earlier markers take precedence.
 */
export function placeLabels(
  markers: readonly SelectedMarker[],
  isLabelAllowed: (station: Station) => boolean,
): SelectedMarker[] {
  const symbolBoxes = markers.map(getSymbolBox);
  const labelBoxes: Box[] = [];
  const labeledStations = new Set<Station>();

  function isFree(box: Box): boolean {
    return (
      !labelBoxes.some((other) => areBoxesColliding(box, other, MIN_LABEL_DISTANCE)) &&
      !symbolBoxes.some((other) => areBoxesColliding(box, other))
    );
  }

  return markers.map((marker) => {
    const { station, symbol } = marker;
    if (
      !station ||
      symbol === 'cluster' ||
      labeledStations.has(station) ||
      !isLabelAllowed(station)
    ) {
      return marker;
    }
    const labelPlacement = PLACEMENTS.find((placement) => isFree(getLabelBox(marker, placement)));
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
