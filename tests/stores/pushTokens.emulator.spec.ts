import { signOut } from 'firebase/auth';

import {
  createRegisteredRider,
  readPushTokens,
  signInOnNewDevice,
  waitForPushToken,
} from '../support/accounts';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { waitUntil } from '../support/waitUntil';

const getAccount = (rider) => rider.stores.account.getState();
const getUser = (rider) => rider.stores.session.getState().user;

describe('push registration', () => {
  it('saves no token if the gateway has none', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project, {
      beforeStart: ({ push }) => push.setRegistrationOutcome('noToken'),
    });

    expect(rider.stores.push.getState().hasToken).toBe(false);
    expect(await readPushTokens(project, account.userId)).toEqual([]);
  });

  it('saves no token if the registration fails, and tries again on resume', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project, {
      beforeStart: ({ push }) => push.setRegistrationOutcome('failure'),
    });
    expect(await readPushTokens(project, account.userId)).toEqual([]);
    warn.mockRestore();

    rider.push.setRegistrationOutcome('token');
    rider.lifecycle.setForeground(false);
    rider.lifecycle.setForeground(true);

    expect(await waitForPushToken(project, account, rider)).toBe(true);
  });

  it('replaces a rotated token', async () => {
    const project = await acquireSharedProject();
    const { rider, account } = await createRegisteredRider(project);
    await waitForPushToken(project, account, rider);

    await rider.restart(() => (rider.push.token = 'rotated/token'));

    await waitForPushToken(project, account, rider);
    expect(await readPushTokens(project, account.userId)).toEqual(['rotated/token']);
  });
});

describe('signing out', () => {
  it('deletes the push token of this device and keeps that of another', async () => {
    const project = await acquireSharedProject();
    const { rider, account } = await createRegisteredRider(project);
    const otherDevice = await signInOnNewDevice(project, account);
    await waitForPushToken(project, account, otherDevice);

    await getAccount(rider).signOut();

    expect(await readPushTokens(project, account.userId)).toEqual([otherDevice.push.token]);
  });

  it('is refused offline while the server holds a push token', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await waitForPushToken(project, account, rider);
    rider.network.disconnect();

    expect(await getAccount(rider).signOut()).toBe('signOutOffline');
    expect(getUser(rider).uid).toBe(account.userId);
  });
});

it('deletes the token of a session that ends without a sign-out, once the device is online', async () => {
  const project = await acquireSharedProject();
  const { rider, account } = await createRegisteredRider(project);
  await waitForPushToken(project, account, rider);
  rider.network.disconnect();

  // The SDK does the same when the server revokes the session.
  await signOut(rider.firebase.auth);
  await rider.restart(() => rider.network.connect());

  await waitUntil(() => !rider.stores.push.getState().hasToken);
  expect(await readPushTokens(project, account.userId)).toEqual([]);
});
