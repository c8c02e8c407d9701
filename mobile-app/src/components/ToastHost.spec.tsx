import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Sheet } from './Sheet';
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
  expect(screen.getByRole('alert')).toHaveTextContent('Done');

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

function ToastHostBelowSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <ToastHost />
      <Sheet isVisible={isVisible} title="Exit" onClose={() => setIsVisible(false)} />
    </>
  );
}

it('starts the timeout of a toast only when the sheet that covers it closes', async () => {
  const { toasts } = await renderComponent(<ToastHostBelowSheet />);
  act(() => toasts.getState().showToast({ messageKey: 'common.done', tone: 'info' }));
  act(() => jest.advanceTimersByTime(60_000));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getByRole('alert')).toHaveTextContent('Done');

  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
