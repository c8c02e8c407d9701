import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => selectionAsync(),
  action: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticIntent = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(intent: HapticIntent): void {
  void HAPTIC_PLAYERS[intent]();
}
