import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmSheet } from './ConfirmSheet';
import { renderComponent } from './testing/renderComponent';

async function renderSheet({ isLoading }) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderComponent(
    <ConfirmSheet
      isVisible
      title="Delete?"
      message="This is final."
      confirmLabel="Delete"
      isLoading={isLoading}
      {...handlers}
    />,
  );
  return handlers;
}

it('cancels on Android’s back button', async () => {
  const { onCancel } = await renderSheet({ isLoading: false });

  fireEvent(screen.getByText('Delete?'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('ignores a second confirmation while the first is pending', async () => {
  const { onConfirm } = await renderSheet({ isLoading: true });

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).not.toHaveBeenCalled();
});
