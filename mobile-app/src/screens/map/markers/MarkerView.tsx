import { MARKER_LABEL, type SelectedMarker } from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStyles, FONT_FAMILIES, withOpacity } from '../../../theme';
import { getMarkerLayout } from './markerLayout';
import { MarkerSymbolView } from './MarkerSymbolView';

/** Has no shadow and no overflow: Android clips a marker to the bounds of its view. */
export function MarkerView({ marker }: { marker: SelectedMarker }): ReactElement {
  const styles = useStyles();
  const { station, symbol, reports, labelPlacement } = marker;
  const { frameSize, labelOverlap, height } = getMarkerLayout(marker);
  const isProminent = reports.length > 0 || symbol === 'platform';
  const isAbove = labelPlacement === 'above';

  return (
    <View aria-hidden style={[styles.marker, isAbove && styles.reversed, { height }]}>
      <View style={[styles.frame, { minWidth: frameSize, height: frameSize }]}>
        <MarkerSymbolView marker={marker} />
      </View>
      {labelPlacement && (
        <View
          style={[
            styles.label,
            isProminent && styles.prominentLabel,
            isAbove ? { marginBottom: -labelOverlap } : { marginTop: -labelOverlap },
          ]}
        >
          <AppText
            variant="micro"
            color={isProminent || symbol !== 'stop' ? 'text' : 'textMuted'}
            numberOfLines={1}
            allowFontScaling={false}
            style={isProminent && styles.prominentText}
          >
            {station?.name}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  marker: { alignItems: 'center' },
  reversed: { flexDirection: 'column-reverse' },
  frame: { alignItems: 'center', justifyContent: 'center' },
  label: {
    height: MARKER_LABEL.height,
    maxWidth: MARKER_LABEL.maxWidth,
    paddingHorizontal: MARKER_LABEL.padding,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: withOpacity(colors.mapLand, 0.82),
  },
  prominentLabel: { backgroundColor: withOpacity(colors.surface, 0.94) },
  prominentText: { fontFamily: FONT_FAMILIES.bold, fontSize: 12 },
}));
