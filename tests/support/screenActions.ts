import { getElement } from '@gleisfunk/timetable';
import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is the one in a sheet if a sheet is open. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(getElement(buttons, buttons.length - 1));
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
}
