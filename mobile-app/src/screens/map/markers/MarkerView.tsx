import {
  getLabelText,
  getLabelWidth,
  MARKER_LABEL,
  type LabelPlacement,
  type SelectedMarker,
} from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStyles, FONT_FAMILIES, withOpacity } from '../../../theme';
import { getMarkerLayout } from './markerLayout';
import { MarkerSymbolView } from './MarkerSymbolView';

const FLEX_DIRECTIONS = {
  below: 'column',
  above: 'column-reverse',
  right: 'row',
  left: 'row-reverse',
} as const;

/** Has no shadow and no overflow: Android clips a marker to the bounds of its view. */
export function MarkerView({ marker }: { marker: SelectedMarker }): ReactElement {
  const styles = useStyles();
  const { symbol, reports, labelPlacement } = marker;
  const { frameSize, labelOverlap } = getMarkerLayout(marker);
  const isProminent = reports.length > 0 || symbol === 'platform';
  // A label at the side needs a known width, because the anchor depends on it.
  const width = getLabelWidth(marker);
  const labelSlotStyles: Record<LabelPlacement, ViewStyle> = {
    below: { marginTop: -labelOverlap },
    above: { marginBottom: -labelOverlap },
    right: { marginLeft: -labelOverlap, width, alignItems: 'flex-start' },
    left: { marginRight: -labelOverlap, width, alignItems: 'flex-end' },
  };

  return (
    <View
      aria-hidden
      style={[styles.centered, { flexDirection: FLEX_DIRECTIONS[labelPlacement ?? 'below'] }]}
    >
      <View style={[styles.centered, { minWidth: frameSize, height: frameSize }]}>
        <MarkerSymbolView marker={marker} />
      </View>
      {labelPlacement && (
        <View style={labelSlotStyles[labelPlacement]}>
          <View style={[styles.label, isProminent && styles.prominentLabel]}>
            <AppText
              variant="micro"
              color={symbol === 'stop' ? 'textMuted' : 'text'}
              numberOfLines={1}
              allowFontScaling={false}
              style={isProminent && styles.prominentText}
            >
              {getLabelText(marker)}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  label: {
    height: MARKER_LABEL.height,
    maxWidth: MARKER_LABEL.maxWidth,
    paddingHorizontal: MARKER_LABEL.padding,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: withOpacity(colors.mapLand, 0.9),
  },
  prominentLabel: { backgroundColor: colors.surface },
  prominentText: { fontFamily: FONT_FAMILIES.bold, fontSize: 12 },
}));
