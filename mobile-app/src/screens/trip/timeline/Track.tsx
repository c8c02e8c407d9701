import { memo, type ReactElement } from 'react';
import { View, useWindowDimensions, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, createStyles, useAppTheme, withOpacity } from '../../../theme';

const TRACK_WIDTH = 40;
const SEGMENT_WIDTH = 6;
const HALO_SIZE = 30;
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
export const Track = memo(function Track({
  color,
  above,
  below,
  marker,
}: TrackProps): ReactElement {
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
  const isMarkerSmall = marker === 'stop' || marker === 'passed';

  function getCircleStyle(size: number): ViewStyle {
    return { top: markerCenter - size / 2, width: size, height: size };
  }

  return (
    <View aria-hidden style={styles.track}>
      <Segment color={color} variant={above} extent={{ top: 0, height: markerCenter }} />
      <Segment color={color} variant={below} extent={{ top: markerCenter, bottom: 0 }} />
      {marker === 'current' && (
        <View
          style={[
            styles.circle,
            getCircleStyle(HALO_SIZE),
            { backgroundColor: withOpacity(color, 0.3) },
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          getCircleStyle(isMarkerSmall ? 13 : 19),
          { borderWidth: isMarkerSmall ? 3 : 3.5, backgroundColor: colors.surface },
          markerColors[marker],
        ]}
      />
    </View>
  );
});

interface SegmentProps {
  color: string;
  variant: SegmentStyle;
  extent: Pick<ViewStyle, 'top' | 'bottom' | 'height'>;
}

function Segment({ color, variant, extent }: SegmentProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const fills = {
    passed: colors.surfaceMuted,
    ahead: color,
    estimated: undefined,
    none: undefined,
  };
  return (
    <View style={[styles.segment, extent, { backgroundColor: fills[variant] }]}>
      {variant === 'estimated' &&
        Array.from({ length: DASH_COUNT }, (_, index) => (
          <View key={index} style={[styles.dash, { backgroundColor: color }]} />
        ))}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  track: { width: TRACK_WIDTH, alignItems: 'center' },
  segment: { position: 'absolute', width: SEGMENT_WIDTH, overflow: 'hidden' },
  dash: { height: 8, marginVertical: 2, flexShrink: 0, borderRadius: 2 },
  circle: { position: 'absolute', borderRadius: radii.full },
}));
