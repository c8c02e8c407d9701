import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { startFunctionsRecorder } from '../usage/functionsRecorder';
import { getProductionOptions } from '../usage/usageData';

const PROMPT_TITLE = 'Keep sharing usage statistics?';

function findToggle() {
  return screen.findByRole('switch', { name: 'Share usage statistics' });
}

describe('in onboarding', () => {
  async function launchFreshInstall() {
    return launchApp(await createPrivateProject(), { isOnboarded: false });
  }

  it('leaves consent off for a rider who just continues', async () => {
    const rider = await launchFreshInstall();
    expect(await findToggle()).not.toBeChecked();

    fireEvent.press(screen.getByRole('button', { name: 'Open the map' }));
    await screen.findByTestId('tab-Map');

    expect(rider.stores.usage.getState().consent).toBeNull();
  });

  it('counts from the moment of consent, not the screen that asked for it', async () => {
    const rider = await launchFreshInstall();

    fireEvent.press(await findToggle());
    fireEvent.press(screen.getByRole('button', { name: 'Open the map' }));
    await waitFor(() => expect(rider.analytics.events).toHaveLength(2));

    expect(rider.analytics.events).toMatchObject([{ name: 'deviceActive' }, { screen: 'map' }]);
  });

  it('shows what is counted before consent', async () => {
    await launchFreshInstall();

    fireEvent.press(await screen.findByRole('link', { name: 'See what is counted' }));

    expect(await screen.findByRole('heading', { name: 'Trip ended' })).toBeOnTheScreen();
  });
});

describe('in Settings', () => {
  async function grantConsentInSettings() {
    const options = getProductionOptions(await startFunctionsRecorder());
    const rider = await launchApp(await createPrivateProject(), options);
    navigationRef.navigate('UsageStatistics');
    fireEvent.press(await findToggle());
    return rider;
  }

  it('shows the date of consent', async () => {
    await grantConsentInSettings();

    expect(await screen.findByText(/^On since \w+ \d+$/)).toBeOnTheScreen();
  });

  it('lists a count as soon as it is made', async () => {
    const rider = await grantConsentInSettings();

    rider.stores.usage.getState().track({ name: 'lineChanged', kind: 'planned' });
    rider.stores.usage.getState().track({ name: 'lineChanged', kind: 'unplanned' });

    const row = within(await screen.findByTestId('pending-lineChanged'));
    expect(await row.findByText('2')).toBeOnTheScreen();
    expect(row.getByText('Planned · Unplanned')).toBeOnTheScreen();
  });

  it('empties the list when turned off', async () => {
    await grantConsentInSettings();
    await screen.findByText('First open of the day');

    fireEvent.press(await findToggle());

    expect(await screen.findByText('Nothing is waiting to be sent.')).toBeOnTheScreen();
  });
});

describe('after a consent to another text version', () => {
  it.each([
    ['Share', true],
    ['Don’t share', false],
    ['Close', false],
  ])('asks again, and takes "%s" as consent: %s', async (name, isGranted) => {
    const data = { version: 0, grantedAt: Date.now(), lastActiveDay: null };
    const rider = await launchApp(await createPrivateProject(), {
      beforeStart: ({ storage }) =>
        storage.values.set('gleisfunk.usageConsent', JSON.stringify({ version: 1, data })),
    });
    await screen.findByText(PROMPT_TITLE);
    expect(rider.analytics.events).toEqual([]);

    fireEvent.press(screen.getByRole('button', { name }));

    await waitFor(() => expect(screen.queryByText(PROMPT_TITLE)).toBeNull());
    expect(rider.stores.usage.getState().consent !== null).toBe(isGranted);
  });
});

it('counts a search without a result, but not its text', async () => {
  const rider = await launchApp(await createPrivateProject());
  act(() => navigationRef.navigate('Search'));
  rider.stores.usage.getState().setConsent(true);

  fireEvent.changeText(screen.getByLabelText('Search stations'), 'qqqqxxxx');

  await waitFor(() => expect(rider.analytics.events).toHaveLength(2));
  expect(rider.analytics.events[1]).toEqual({ name: 'searchCompleted', outcome: 'noResult' });
});
