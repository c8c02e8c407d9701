import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchOnlineApp } from './testing/launchOnlineApp';

beforeEach(async () => {
  await launchOnlineApp();
  // The event bubbles to the native screen that holds the tabs.
  fireEvent(screen.getByTestId('tab-Map'), 'willAppear');
});

function pressSavedTab() {
  fireEvent.press(screen.getByTestId('tab-Saved'));
  return navigationRef.getCurrentRoute().name;
}

it('ignores a tap while a transition reveals the tabs', () => {
  expect(pressSavedTab()).toBe('Map');
});

it('accepts a tap after the transition', async () => {
  await waitFor(() => expect(pressSavedTab()).toBe('Saved'));
});
