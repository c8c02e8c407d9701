import { screen } from '@testing-library/react-native';

import { LineBadgeList } from './LineBadgeList';
import { renderComponent } from './testing/renderComponent';

function createLine(mode, shortName) {
  return { id: `${mode}:${shortName}`, mode, shortName, color: '#224f86', directions: [] };
}

const SUBWAY_LINES = ['U1', 'U2', 'U3', 'U4'].map((name) => createLine('subway', name));

it('announces a replacement bus named after a rail line as a bus', async () => {
  await renderComponent(<LineBadgeList lines={[createLine('bus', 'U2')]} />);

  expect(screen.getByRole('img', { name: 'Bus U2' })).toBeOnTheScreen();
});

it('counts the lines beyond maxCount', async () => {
  await renderComponent(<LineBadgeList lines={SUBWAY_LINES} maxCount={1} />);

  expect(screen.getByLabelText('3 more lines')).toHaveTextContent('+3');
});

it('shows a marked line that maxCount would hide', async () => {
  await renderComponent(
    <LineBadgeList lines={SUBWAY_LINES} maxCount={1} markedLineIds={['subway:U4']} />,
  );

  expect(screen.getByText('U4')).toBeOnTheScreen();
});
