import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import { openTab, pressButton, selectRadio } from '../support/screenActions';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: null } }));

afterEach(() => jest.restoreAllMocks());

async function openSettings() {
  const rider = await launchApp(await createPrivateProject());
  await openTab('Settings');
  await screen.findByText('Appearance');
  return rider;
}

async function openAbout(expoConfig = {}) {
  jest.replaceProperty(Constants, 'expoConfig', expoConfig);
  await openSettings();
  fireEvent.press(screen.getByText('About Gleisfunk'));
  await screen.findByText('Open-source licenses');
}

describe('onboarding', () => {
  async function launchFirstTime(languageCodes = ['en']) {
    return launchApp(await createPrivateProject(), { isOnboarded: false, languageCodes });
  }

  it('says that the app is not a ticket, and is unofficial and independent', async () => {
    await launchFirstTime();

    expect(await screen.findByText('Not a ticket')).toBeOnTheScreen();
    expect(screen.getByText(/Always travel with a valid ticket/)).toBeOnTheScreen();
    expect(screen.getByText('Unofficial and independent')).toBeOnTheScreen();
  });

  it.each([
    [['tr', 'de'], 'Türkçe'],
    [['fr', 'es'], 'Español'],
    [['fr'], 'English'],
  ])('selects for the device languages %j the language %s', async (languageCodes, name) => {
    await launchFirstTime(languageCodes);

    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });

  it('has usage statistics off', async () => {
    await launchFirstTime();

    expect(await screen.findByRole('switch', { name: 'Share usage statistics' })).not.toBeChecked();
  });

  it('leads to the map, also after a restart', async () => {
    const rider = await launchFirstTime();
    await pressButton('Open the map');
    await screen.findByTestId('map-surface');

    await rider.restart();
    await renderApp(rider);

    expect(await screen.findByTestId('map-surface')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('changes the language at once', async () => {
    await openSettings();

    await selectRadio('Deutsch');

    expect(await screen.findByText('Darstellung')).toBeOnTheScreen();
  });

  it('changes the appearance at once', async () => {
    await openSettings();

    await selectRadio('Dark');

    expect(screen.getByText('Account')).toHaveStyle({ color: '#f4f6fc' });
  });

  it('keeps the language and the appearance after a restart', async () => {
    const rider = await openSettings();
    await selectRadio('Dark');
    await selectRadio('Español');

    await rider.restart();
    await renderApp(rider);
    await openTab('Settings');

    expect(await screen.findByRole('radio', { name: 'Oscuro' })).toBeChecked();
  });

  it('attributes the timetable with its license and date, marked as modified', async () => {
    await openSettings();

    expect(screen.getByText('VBB Verkehrsverbund Berlin-Brandenburg GmbH')).toBeOnTheScreen();
    expect(screen.getByText('CC BY 3.0')).toBeOnTheScreen();
    expect(screen.getByText('October 1, 2025')).toBeOnTheScreen();
    expect(screen.getByText('Modified')).toBeOnTheScreen();
  });

  it('says so when no app can open a link', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for the URL'));
    await openSettings();

    fireEvent.press(screen.getByText('CC BY 3.0'));

    expect(await screen.findByText('No app on this phone can open that link.')).toBeOnTheScreen();
  });

  it('states on the privacy page how long reports are kept', async () => {
    await openSettings();

    fireEvent.press(screen.getByText('Privacy'));

    expect(await screen.findByText('Deleted 7 days after the report ends')).toBeOnTheScreen();
  });
});

describe('about', () => {
  it('shows the configured version', async () => {
    await openAbout({ version: '2.3.4' });

    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  });

  it('names no publisher unless one is configured', async () => {
    await openAbout({ extra: { publisher: {} } });

    expect(screen.queryByText('Publisher')).not.toBeOnTheScreen();
  });

  it('opens an e-mail to the configured publisher', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await openAbout({ extra: { publisher: { name: 'Example', contact: 'mail@example.com' } } });

    fireEvent.press(screen.getByText('mail@example.com'));

    expect(openUrl).toHaveBeenCalledWith('mailto:mail@example.com');
  });

  it('shows the license text of a package', async () => {
    await openAbout();
    fireEvent.press(screen.getByText('Open-source licenses'));

    fireEvent.press(await screen.findByText('@date-fns/tz'));

    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});

it('recovers from a render error through the recovery screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchApp(await createPrivateProject());
  navigationRef.navigate('License', { packageName: 'unknown-package' });

  await pressButton('Try again');

  expect(await screen.findByTestId('map-surface')).toBeOnTheScreen();
});
