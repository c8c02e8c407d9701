import { seedBadgeProgress } from '@gleisfunk/dev/seed/accounts';
import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { unconfiguredPushGateway } from '@gleisfunk/mobile-app/src/services/device/unconfiguredPushGateway';

import {
  createCredentials,
  createRegisteredRider,
  findStorageKeys,
  followTargets,
  readPushTokens,
  registerRider,
  signInOnNewDevice,
} from '../support/accounts';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { readDocuments, waitUntilOnline } from '../support/reportData';
import { createRider } from '../support/rider';
import { waitUntil } from '../support/waitUntil';

const U8 = { targetType: 'line', targetId: 'subway:U8' };

const getAccount = (rider) => rider.stores.account.getState();
const getUser = (rider) => rider.stores.session.getState().user;

function waitForPushToken(project, account, rider) {
  return waitUntil(async () =>
    (await readPushTokens(project, account.userId)).includes(rider.push.token),
  );
}

describe('creating an account', () => {
  it('keeps the anonymous uid and marks the profile as registered', async () => {
    const project = await createPrivateProject();
    const rider = await createRider(project);
    const anonymousUserId = await rider.getUserId();

    const { userId } = await registerRider(rider);

    expect(userId).toBe(anonymousUserId);
    expect(await readDocuments(project, 'profiles')).toMatchObject([{ isAnonymous: false }]);
  });

  it('works when the anonymous sign-in has not succeeded yet', async () => {
    const rider = await createRider(await createPrivateProject(), {
      beforeStart: ({ network }) => network.proxies.auth.setMode('refuse'),
    });
    await waitUntil(() => rider.stores.session.getState().signInFailure);
    rider.network.proxies.auth.setMode('forward');
    const credentials = createCredentials();

    await getAccount(rider).createAccount(credentials);

    expect(rider.firebase.auth.currentUser.email).toBe(credentials.email);
  });
});

describe('signing in', () => {
  it('refuses a disabled account', async () => {
    const project = await createPrivateProject();
    const credentials = createCredentials();
    await project.auth.createUser({ ...credentials, disabled: true });
    const rider = await createRider(project);

    expect(await getAccount(rider).signIn(credentials)).toBe('accountDisabled');
  });

  it('takes over the emoji of the account', async () => {
    const project = await createPrivateProject();
    const { account } = await createRegisteredRider(project);
    await project.firestore.doc(`profiles/${account.userId}`).update({ emoji: '👤' });

    const rider = await signInOnNewDevice(project, account);

    expect(rider.stores.profile.getState().profile.emoji).toBe('👤');
  });
});

describe('signing out', () => {
  it('returns to a new anonymous identity', async () => {
    const { rider, account } = await createRegisteredRider(await createPrivateProject());

    await getAccount(rider).signOut();

    const user = await waitUntil(() => getUser(rider));
    expect(user.isRegistered).toBe(false);
    expect(user.uid).not.toBe(account.userId);
  });

  it('leaves nothing of the account in storage', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await followTargets(rider, U8, { targetType: 'station', targetId: STATIONS.moritzplatz });
    await seedBadgeProgress(project.firestore, account.userId, 38);
    await seedReport(project.firestore, { stationId: STATIONS.moritzplatz });
    await waitUntil(() => rider.stores.alerts.getState().recentAlerts.length === 1);
    await waitUntil(() => rider.stores.badges.getState().progress.tier);
    await waitForPushToken(project, account, rider);
    const accountTexts = [
      ...[account.userId, account.email, rider.push.token],
      ...['subway:U8', 'Moritzplatz', 'buoy', '"follow"'],
    ];
    expect(findStorageKeys(rider, accountTexts).length).toBeGreaterThanOrEqual(5);

    await getAccount(rider).signOut();
    await waitUntilOnline(rider);

    expect(findStorageKeys(rider, accountTexts)).toEqual([]);
  });

  it('deletes the push token of this device and keeps that of another', async () => {
    const project = await createPrivateProject();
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

  it('works offline without a push token, and sends no queued follow afterwards', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project, {
      dependencies: { pushGateway: unconfiguredPushGateway },
    });
    rider.network.disconnect();
    rider.stores.follows.getState().setFollowed(U8, true);

    expect(await getAccount(rider).signOut()).toBeNull();
    expect(findStorageKeys(rider, [account.userId, 'subway:U8'])).toEqual([]);

    rider.network.connect();
    await waitUntilOnline(rider);
    expect(await readDocuments(project, 'follows')).toEqual([]);
  });

  it('erases the cached account when the session has ended while the app was closed', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await followTargets(rider, U8);
    await seedReport(project.firestore, { stationId: STATIONS.moritzplatz, lineId: 'subway:U8' });
    await waitUntil(() => rider.stores.alerts.getState().recentAlerts.length === 1);
    rider.stores.dispose();

    const restartedRider = await createRider(project, { dependencies: { storage: rider.storage } });
    await waitUntil(() => getUser(restartedRider));

    expect(restartedRider.stores.follows.getState().follows).toEqual([]);
    expect(findStorageKeys(rider, [account.userId, '"follow"'])).toEqual([]);
  });
});

it('signs out on an attempt to delete an account that another device has deleted', async () => {
  const project = await acquireSharedProject();
  const { rider, account } = await createRegisteredRider(project);
  await project.auth.deleteUser(account.userId);

  expect(await getAccount(rider).deleteAccount(account.password)).toBe('sessionExpired');
  expect(await waitUntil(() => getUser(rider))).toMatchObject({ isRegistered: false });
});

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
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await waitForPushToken(project, account, rider);

    await rider.restart(() => (rider.push.token = 'rotated/token'));

    await waitForPushToken(project, account, rider);
    expect(await readPushTokens(project, account.userId)).toEqual(['rotated/token']);
  });
});

it('counts each account change with consent', async () => {
  const rider = await createRider(await acquireSharedProject());
  rider.stores.usage.getState().setConsent(true);

  const account = await registerRider(rider);
  const { code } = await getAccount(rider).createSignInCode();
  await getAccount(rider).signOut();
  await waitUntilOnline(rider);
  await getAccount(rider).signIn({ ...account, password: 'wrong password' });
  await getAccount(rider).signIn(account);
  await getAccount(rider).signOut();
  await waitUntilOnline(rider);
  await getAccount(rider).signInWithCode(code);

  const events = rider.analytics.events.filter(({ name }) => name === 'accountChanged');
  expect(events.map(({ action }) => action)).toEqual([
    'created',
    'signedOut',
    'signedIn',
    'signedOut',
    'signedInWithCode',
  ]);
});
