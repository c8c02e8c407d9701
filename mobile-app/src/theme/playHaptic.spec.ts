import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './playHaptic';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['selection', { ios: 'selectionAsync', android: 'performAndroidHapticsAsync' }],
  ['action', { ios: 'impactAsync', android: 'performAndroidHapticsAsync' }],
])('plays %s through the touch feedback API of the platform', (intent, functionNames) => {
  playHaptic(intent);

  expect(Haptics[functionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
});
