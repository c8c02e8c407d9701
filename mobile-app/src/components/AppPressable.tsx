import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { playHaptic, type HapticIntent } from '../theme';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  haptic?: HapticIntent | null;
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({
  haptic = 'selection',
  onPress,
  style,
  ...pressableProps
}: AppPressableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (haptic !== null) {
      playHaptic(haptic);
    }
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.64 },
});
