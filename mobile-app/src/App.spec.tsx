import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { App } from './App';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

it('reloads the app on retry if creating the stores has failed', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(<App stores={Promise.reject(new Error('createStores failed'))} MapSurface={() => null} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
});
