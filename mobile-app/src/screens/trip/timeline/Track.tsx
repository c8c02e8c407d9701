import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { MIN_TARGET_SIZE, createStyles, useAppTheme, withOpacity } from '../../../theme';

const TRACK_WIDTH = 40;
const DASH_COUNT = 60;

export type SegmentStyle = 'none' | 'passed' | 'ahead' | 'estimated';
export type MarkerStyle = 'passed' | 'current' | 'stop' | 'interchange';

interface TrackProps {
  /** The line's stroke color. */
  color: string;
  above: SegmentStyle;
  below: SegmentStyle;
  marker: MarkerStyle;
}

/** One row's part of the vertical line, with the stop's marker beside the row's first text line. */
export function Track({ color, above, below, marker }: TrackProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const markerCenter = MIN_TARGET_SIZE / 2 + 10 * (fontScale - 1);
  const markerColors = {
    passed: { borderColor: colors.surfaceMuted },
    current: { borderColor: colors.surface, backgroundColor: color },
    stop: { borderColor: color },
    interchange: { borderColor: colors.text },
  };

  return (
    <View aria-hidden style={styles.track}>
      <View style={{ height: markerCenter }}>
        <Segment color={color} variant={above} />
      </View>
      <View style={styles.fill}>
        <Segment color={color} variant={below} />
      </View>
      <View
        style={[
          styles.halo,
          { top: markerCenter - 15 },
          marker === 'current' && { backgroundColor: withOpacity(color, 0.3) },
        ]}
      >
        <View
          style={[
            styles.marker,
            marker === 'stop' || marker === 'passed' ? styles.smallMarker : styles.largeMarker,
            markerColors[marker],
          ]}
        />
      </View>
    </View>
  );
}

function Segment({ color, variant }: { color: string; variant: SegmentStyle }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const fills = {
    passed: colors.surfaceMuted,
    ahead: color,
    estimated: undefined,
    none: undefined,
  };
  return (
    <View style={[styles.segment, { backgroundColor: fills[variant] }]}>
      {variant === 'estimated' &&
        Array.from({ length: DASH_COUNT }, (_, index) => (
          <View key={index} style={[styles.dash, { backgroundColor: color }]} />
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { width: TRACK_WIDTH, alignItems: 'center' },
  fill: { flex: 1 },
  segment: { position: 'absolute', top: 0, bottom: 0, left: -3, width: 6, overflow: 'hidden' },
  dash: { height: 8, marginVertical: 2, flexShrink: 0, borderRadius: 2 },
  halo: {
    position: 'absolute',
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  marker: { borderRadius: radii.full, backgroundColor: colors.surface },
  smallMarker: { width: 13, height: 13, borderWidth: 3 },
  largeMarker: { width: 19, height: 19, borderWidth: 3.5 },
}));
