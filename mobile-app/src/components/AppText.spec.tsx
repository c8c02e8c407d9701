import { screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { renderComponent } from './testing/renderComponent';

it('allows a line break after the slash of a station name', async () => {
  await renderComponent(<AppText>Sonnenallee/Baumschulenstr.</AppText>);

  expect(screen.getByText('Sonnenallee/\u200bBaumschulenstr.')).toBeOnTheScreen();
});

it('leaves the slash of a fraction unchanged', async () => {
  await renderComponent(<AppText>15/200</AppText>);

  expect(screen.getByText('15/200')).toBeOnTheScreen();
});

it('leaves selectable text unchanged', async () => {
  await renderComponent(<AppText selectable>example.org/Baustelle</AppText>);

  expect(screen.getByText('example.org/Baustelle')).toBeOnTheScreen();
});
