import {
  getMostSevereType,
  getShownLines,
  MARKER_SIZES,
  type SelectedMarker,
} from '@gleisfunk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CountBadge } from '../../../components/CountBadge';
import { LineBadge } from '../../../components/LineBadge';
import { createStyles, useAppTheme, withOpacity } from '../../../theme';

export function MarkerSymbolView({ marker }: { marker: SelectedMarker }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { symbol, reports, lines = [] } = marker;
  const type = getMostSevereType(reports);
  const countBadge = type && <CountBadge count={reports.length} type={type} variant="solid" />;

  if (symbol === 'platform') {
    const shownLines = getShownLines(marker);
    const overflowCount = lines.length - shownLines.length;
    return (
      <View style={styles.platform}>
        <View style={styles.lines}>
          {shownLines.map((line) => (
            <LineBadge key={line.id} line={line} />
          ))}
          {overflowCount > 0 && (
            <AppText variant="micro" color="textMuted" allowFontScaling={false}>
              +{overflowCount}
            </AppText>
          )}
        </View>
        {countBadge}
      </View>
    );
  }
  if (type === null) {
    return (
      <View
        style={[
          styles.dot,
          MARKER_SIZES[symbol],
          symbol === 'smallDot' && styles.smallDot,
          symbol === 'stop' && styles.stop,
        ]}
      />
    );
  }
  const haloColor = symbol === 'cluster' ? withOpacity(colors[type], 0.28) : undefined;
  return <View style={[styles.halo, { backgroundColor: haloColor }]}>{countBadge}</View>;
}

const useStyles = createStyles(({ colors, radii }) => ({
  dot: {
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.mapStationStroke,
    backgroundColor: colors.mapStationFill,
  },
  smallDot: { borderWidth: 1.5 },
  stop: {
    borderWidth: 1.5,
    borderColor: colors.mapStationFill,
    backgroundColor: colors.textSubtle,
  },
  halo: { padding: 4, borderRadius: radii.full },
  platform: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  lines: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    padding: 3,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: withOpacity(colors.mapStationStroke, 0.3),
    backgroundColor: colors.mapStationFill,
  },
}));
