import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, createStyles } from '../theme';

const THUMB_OFFSET = 20;

/** Only the graphic of a switch. The enclosing pressable has the role and the state. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <View aria-hidden style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    width: 30 + THUMB_OFFSET,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.textSubtle,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.textSubtle },
  thumbOn: { backgroundColor: colors.onAccent },
}));
