import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';

const WIDTH = 240;
const HEIGHT = 132;
const STOP_CENTER_Y = 88;
const ICON_SIZE = 36;

interface StopIllustrationProps {
  icon: IconName;
  tone: Tone;
  scale?: number;
}

/** The motif of the brand mark, a stop on a line below two signal arcs, with `icon` in the stop. */
export function StopIllustration({ icon, tone, scale = 1 }: StopIllustrationProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { color, containerColor } = tones[tone];

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={6}>
          <Path d="M14 112h28l24-24h108l24-24h28" stroke={colors.textSubtle} strokeOpacity={0.22} />
          <Path d="M96 38a56 56 0 0 1 48 0" stroke={colors.highlight} />
          <Path d="M84 22a76 76 0 0 1 72 0" stroke={colors.highlight} strokeOpacity={0.45} />
        </G>
        <G fill={colors.surface} stroke={colors.textSubtle} strokeWidth={3}>
          <Circle cx={14} cy={112} r={7} />
          <Circle cx={226} cy={64} r={7} />
        </G>
        <Circle cx={WIDTH / 2} cy={STOP_CENTER_Y} r={42} fill={containerColor} />
      </Svg>
      <View style={[styles.icon, { top: (2 * STOP_CENTER_Y - HEIGHT) * scale }]}>
        <Icon name={icon} size={ICON_SIZE * scale} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  icon: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
