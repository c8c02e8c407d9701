import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { runInBackground } from '../services/logError';

// On Android, `selectionAsync` and `impactAsync` drive the vibrator directly, even if the system's
// touch feedback is off. These two constants exist on every API level.
const TOUCH_HAPTIC_PLAYERS =
  Platform.OS === 'android'
    ? {
        selection: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
        action: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
      }
    : {
        selection: () => selectionAsync(),
        action: () => impactAsync(ImpactFeedbackStyle.Light),
      };

const HAPTIC_PLAYERS = {
  ...TOUCH_HAPTIC_PLAYERS,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticIntent = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(intent: HapticIntent): void {
  runInBackground(`Playing haptic ${intent}`, HAPTIC_PLAYERS[intent]());
}
