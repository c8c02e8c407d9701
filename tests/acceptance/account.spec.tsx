import { formatOrigin, getEmulatorAddresses, PROJECT_ID } from '@gleisfunk/dev/emulators/config';
import { MINUTE_MS } from '@gleisfunk/domain';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';

import { createCredentials, createRegisteredRider } from '../support/accounts';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import { waitUntilOnline } from '../support/reportData';
import { enterText, openTab, pressButton, selectRadio } from '../support/screenActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openSignIn(project, { mode = 'signIn', ...options } = {}) {
  const rider = await launchApp(project, options);
  await waitUntilOnline(rider);
  navigationRef.navigate('Account');
  navigationRef.navigate('SignIn', { mode });
  return rider;
}

async function submitCredentials(buttonName, { email, password }) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton(buttonName);
}

async function createExistingAccount(project) {
  const credentials = createCredentials();
  await project.auth.createUser(credentials);
  return credentials;
}

async function openAccount(project) {
  const { rider, account } = await createRegisteredRider(project);
  await renderApp(rider);
  navigationRef.navigate('Account');
  await screen.findByText(account.email);
  return { rider, account };
}

async function readSentEmails() {
  const origin = formatOrigin(getEmulatorAddresses().auth);
  const url = `${origin}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  return (await json(await new Promise((resolve) => get(url, resolve)))).oobCodes;
}

describe('creating an account', () => {
  it('leads from Settings to the signed-in account', async () => {
    await launchApp(await createPrivateProject());
    const credentials = createCredentials();

    await openTab('Settings');
    await pressButton('Account');
    await pressButton('Create account');
    await submitCredentials('Create account', credentials);

    expect(await screen.findByRole('heading', { name: credentials.email })).toBeOnTheScreen();
  });

  it('says that an address is taken, and keeps the input for signing in', async () => {
    const project = await createPrivateProject();
    const credentials = await createExistingAccount(project);
    await openSignIn(project, { mode: 'createAccount' });

    await submitCredentials('Create account', credentials);
    await screen.findByText('This address already has an account. Sign in instead.');
    await selectRadio('Sign in');
    await screen.findByText('Welcome back');
    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: credentials.email })).toBeOnTheScreen();
  });

  it.each([
    [{ email: 'rider', password: 'correct horse' }, 'That doesn’t look like an email address.'],
    [{ email: 'rider@example.com', password: 'short' }, 'Use at least 8 characters.'],
  ])('refuses %j', async (credentials, message) => {
    await openSignIn(await createPrivateProject(), { mode: 'createAccount' });

    await submitCredentials('Create account', credentials);

    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  it.each([
    ['signIn', 'current-password'],
    ['createAccount', 'new-password'],
  ])('gives autofill hints in mode %s', async (mode, passwordHint) => {
    await openSignIn(await createPrivateProject(), { mode });

    expect(await screen.findByLabelText('Email')).toHaveProp('autoComplete', 'email');
    expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', passwordHint);
  });

  it('accepts an address with capitals and a trailing space', async () => {
    const project = await createPrivateProject();
    const { email, password } = await createExistingAccount(project);
    await openSignIn(project);

    await submitCredentials('Sign in', { email: `${email.toUpperCase()} `, password });

    expect(await screen.findByRole('heading', { name: email })).toBeOnTheScreen();
  });

  it('reports a wrong password in the language of the app', async () => {
    const project = await createPrivateProject();
    const { email } = await createExistingAccount(project);
    await openSignIn(project, { languageCodes: ['de'] });

    await enterText('E-Mail', email);
    await enterText('Passwort', 'wrong password');
    await pressButton('Anmelden');

    expect(await screen.findByText('E-Mail oder Passwort stimmt nicht.')).toBeOnTheScreen();
  });

  it('reports a missing connection and keeps the input', async () => {
    const rider = await openSignIn(await createPrivateProject());
    const credentials = createCredentials();
    rider.network.disconnect();

    await submitCredentials('Sign in', credentials);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(credentials.email);
  });
});

describe('resetting the password', () => {
  async function requestReset(project, email) {
    await openSignIn(project);
    await enterText('Email', email);
    await pressButton('Forgot your password?');
    await pressButton('Send link');
    return screen.findByText('Check your inbox');
  }

  it('sends a link to the typed address', async () => {
    const project = await createPrivateProject();
    const { email } = await createExistingAccount(project);

    await requestReset(project, email);

    expect(await readSentEmails()).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  it('gives the same answer for an unknown address', async () => {
    const project = await createPrivateProject();

    expect(await requestReset(project, createCredentials().email)).toBeOnTheScreen();
  });
});

describe('sign-in codes', () => {
  async function showCode(project) {
    const registration = await openAccount(project);
    await pressButton(/Sign in on another phone/);
    const code = (await screen.findByTestId('sign-in-code')).props.children;
    return { ...registration, code };
  }

  async function submitCode(project, code) {
    await openSignIn(project);
    await pressButton('Sign in with a code');
    await enterText('Sign-in code', code);
    await pressButton('Sign in');
  }

  it('signs in another phone with the copied code', async () => {
    const project = await acquireSharedProject();
    const { account, code } = await showCode(project);
    await pressButton('Copy code');
    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith(code);

    await submitCode(project, code.toLowerCase());

    expect(await screen.findByRole('heading', { name: account.email })).toBeOnTheScreen();
  });

  it('refuses a wrong code', async () => {
    await submitCode(await acquireSharedProject(), 'AAAA-BBBB-CCCC');

    expect(await screen.findByText('This code is wrong, used or expired.')).toBeOnTheScreen();
  });

  it('counts down from 5 minutes and then offers a new code', async () => {
    const { rider, code } = await showCode(await acquireSharedProject());
    expect(screen.getByText(/^Valid for (5:0|4:[345])\d$/)).toBeOnTheScreen();

    rider.clock.advance(5 * MINUTE_MS);
    await screen.findByText('This code has expired');
    // The server's clock has not advanced.
    rider.clock.advance(-5 * MINUTE_MS);
    fireEvent.press(screen.getByRole('button', { name: 'Get a new code' }));

    await screen.findByText(/^Valid for/);
    expect((await screen.findByTestId('sign-in-code')).props.children).not.toBe(code);
  });
});

describe('signing out', () => {
  it('asks first, then shows the account screen of an anonymous rider', async () => {
    await openAccount(await createPrivateProject());

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    expect(await screen.findByText('What an account adds')).toBeOnTheScreen();
  });

  it('warns about changes that have not been sent', async () => {
    const { rider } = await openAccount(await createPrivateProject());
    rider.network.disconnect();
    rider.stores.follows
      .getState()
      .setFollowed({ targetType: 'line', targetId: 'subway:U8' }, true);

    await pressButton('Sign out');

    expect(await screen.findByText(/^Some changes haven’t been sent/)).toBeOnTheScreen();
  });
});
