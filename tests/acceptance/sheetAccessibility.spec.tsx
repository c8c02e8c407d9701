import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { findAccessibilityViolations } from '../support/findAccessibilityViolations';
import { signInAsModerator } from '../support/moderator';
import { createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenActions';
import { startTrip } from '../support/tripActions';

let project;
let rider;

beforeEach(async () => {
  project = await createPrivateProject();
  rider = await launchApp(project);
});

function navigate(name, params = undefined) {
  act(() => navigationRef.navigate(name, params));
}

const OPEN_ACTIONS = {
  'a confirmation': async () => {
    await startTrip(rider);
    await openTab('Trip');
    await pressButton('End trip');
  },
  'the current station': async () => {
    await startTrip(rider);
    navigate('ChangeLine');
    await pressButton('Change current station');
  },
  'following without an account': async () => {
    navigate('Station', { stationId: STATIONS.alexanderplatz });
    await pressButton('Follow');
  },
  'a password reset': async () => {
    navigate('SignIn', { mode: 'signIn' });
    await pressButton('Forgot your password?');
  },
  'account deletion': async () => {
    await signInAsModerator(project, rider);
    navigate('Account');
    await pressButton('Delete account');
  },
  'quiet hours': async () => {
    await signInAsModerator(project, rider);
    navigate('NotificationSettings');
    fireEvent.press(await screen.findByRole('switch', { name: /Quiet hours/ }));
    await pressButton(/^From/);
  },
  'the date of a notice': async () => {
    await signInAsModerator(project, rider);
    navigate('NoticeEditor', {});
    await pressButton(/All day/);
  },
};

it.each(Object.entries(OPEN_ACTIONS))(
  'gives every control a role and an accessible name in the sheet for %s',
  async (_name, openSheet) => {
    await openSheet();
    await screen.findByRole('button', { name: 'Close' });

    expect(findAccessibilityViolations()).toEqual([]);
  },
);
