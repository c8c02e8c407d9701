import {
  getLabelText,
  getMostSevereType,
  getShownLines,
  type SelectedMarker,
} from '@gleisfunk/domain';

import { formatLineName } from '../../../i18n/formatTransit';
import type { Translate } from '../../../i18n/translator';
import type { MapMarker } from '../../../ports';
import { getMarkerLayout } from './markerLayout';
import { MarkerView } from './MarkerView';

function formatMarkerName({ symbol, station, lines = [] }: SelectedMarker, t: Translate): string {
  const name = station?.name ?? t('report.location.point');
  if (symbol === 'platform') {
    const lineNames = lines.map((line) => formatLineName(line, t)).join(', ');
    return t('map.markers.platform', { name, lines: lineNames });
  }
  return symbol === 'cluster' ? t('map.markers.cluster', { name }) : name;
}

function getZIndex({ reports, symbol }: SelectedMarker): number {
  if (reports.length > 0) {
    return 3;
  }
  return symbol === 'stop' ? 1 : 2;
}

export function createMapMarker(marker: SelectedMarker, isDark: boolean, t: Translate): MapMarker {
  const { id, position, symbol, reports, labelPlacement } = marker;
  const { anchor, centerOffset } = getMarkerLayout(marker);
  const name = formatMarkerName(marker, t);
  const accessibilityLabel =
    reports.length === 0 ? name : `${name}, ${t('common.reportCount', { count: reports.length })}`;
  const type = getMostSevereType(reports);
  const shownLineIds = getShownLines(marker).map((line) => line.id);

  return {
    id,
    position,
    anchor,
    centerOffset,
    zIndex: getZIndex(marker),
    accessibilityLabel,
    // `accessibilityLabel` holds the count.
    appearanceKey: [
      symbol,
      labelPlacement,
      getLabelText(marker),
      shownLineIds,
      type,
      isDark,
      accessibilityLabel,
    ].join('|'),
    view: <MarkerView marker={marker} />,
  };
}
