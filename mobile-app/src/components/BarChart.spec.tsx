import { fireEvent, screen } from '@testing-library/react-native';

import { BarChart } from './BarChart';
import { renderComponent } from './testing/renderComponent';

const BARS = [
  { label: 'Monday', value: 3 },
  { label: 'Tuesday', value: 11 },
];

beforeEach(async () => {
  await renderComponent(<BarChart bars={BARS} summary="Most on Tuesday" />);
});

it('has its summary as the text equivalent', () => {
  expect(screen.getByRole('img', { name: 'Most on Tuesday' })).toBeOnTheScreen();
});

it('lists every value on request', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Show values' }));

  expect(screen.root).toHaveTextContent(/Monday3Tuesday11/);
});
