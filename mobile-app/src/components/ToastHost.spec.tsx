import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from './testing/renderComponent';
import { ToastHost } from './ToastHost';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function showToast({ isPersistent }) {
  const { toasts } = await renderComponent(<ToastHost />);
  act(() => toasts.getState().showToast({ messageKey: 'common.done', tone: 'info', isPersistent }));
}

it('removes a toast after 5 seconds', async () => {
  await showToast({ isPersistent: false });
  expect(screen.getByRole('alert')).toHaveTextContent('Done');

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('keeps a persistent toast until it is dismissed', async () => {
  await showToast({ isPersistent: true });
  act(() => jest.advanceTimersByTime(60_000));

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
