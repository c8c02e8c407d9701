import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { createStore } from 'zustand/vanilla';

import { App } from './App';
import { de } from './i18n/locales/de';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('./navigation/StackNavigator', () => ({
  StackNavigator() {
    throw new Error('Rendering failed');
  },
}));

beforeEach(() => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

it('shows the recovery screen in the chosen language instead of the device language', async () => {
  const settings = createStore(() => ({ locale: 'de', appearance: 'system' }));
  render(<App stores={Promise.resolve({ settings })} MapSurface={() => null} />);

  expect(await screen.findByRole('button', { name: de.common.retry })).toBeOnTheScreen();
});

it('reloads the app on retry if creating the stores has failed', async () => {
  render(<App stores={Promise.reject(new Error('createStores failed'))} MapSurface={() => null} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
});
