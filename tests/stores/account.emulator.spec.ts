import { seedBadgeProgress } from '@gleisfunk/dev/seed/accounts';
import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { deleteAccountData } from '@gleisfunk/functions/src/accounts/deleteAccountData';
import { unconfiguredPushGateway } from '@gleisfunk/mobile-app/src/services/device/unconfiguredPushGateway';
import { randomUUID } from 'node:crypto';

import {
  createCredentials,
  createRegisteredRider,
  findStorageKeys,
  followTargets,
  registerRider,
  signInOnNewDevice,
  waitForCleanup,
  waitForPushToken,
  U8_TARGET,
} from '../support/accounts';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import {
  createReportContent,
  readDocuments,
  waitForEmptyOutbox,
  waitUntilOnline,
} from '../support/reportData';
import { createRider } from '../support/rider';
import { waitUntil } from '../support/waitUntil';
import { getToastKeys } from './testing/outboxSteps';

const getAccount = (rider) => rider.stores.account.getState();
const getUser = (rider) => rider.stores.session.getState().user;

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

  it.each(['password', 'code'])(
    'with a %s deletes the replaced anonymous identity',
    async (method) => {
      const project = await acquireSharedProject();
      const { rider: firstDevice, account } = await createRegisteredRider(project);
      const rider = await createRider(project);
      const anonymousUserId = await rider.getUserId();
      await rider.stores.outbox.getState().submitReport(randomUUID(), createReportContent());
      await waitForEmptyOutbox(rider);

      await (method === 'password'
        ? getAccount(rider).signIn(account)
        : getAccount(rider).signInWithCode(
            (await getAccount(firstDevice).createSignInCode()).code,
          ));

      expect(await waitForCleanup(project, anonymousUserId)).toBe(
        `deletionTombstones/${anonymousUserId}`,
      );
      expect(findStorageKeys(rider, [anonymousUserId])).toEqual([]);
      expect(getUser(rider).uid).toBe(account.userId);
    },
  );

  it('deletes the anonymous identity later if the functions are unreachable', async () => {
    const project = await createPrivateProject();
    const { account } = await createRegisteredRider(project);
    const rider = await createRider(project);
    const uid = await rider.getUserId();
    await rider.stores.profile.getState().ensureProfile();
    rider.network.proxies.functions.setMode('refuse');
    await getAccount(rider).signIn(account);
    await waitUntil(() => rider.stores.follows.getState().hasLoaded);

    rider.network.proxies.functions.setMode('forward');

    await waitUntil(async () => (await project.auth.getUsers([{ uid }])).users.length === 0);
    expect(getUser(rider).uid).toBe(account.userId);
  });

  it('keeps the anonymous identity after a wrong password', async () => {
    const project = await createPrivateProject();
    const { account } = await createRegisteredRider(project);
    const rider = await createRider(project);
    const uid = await rider.getUserId();

    await getAccount(rider).signIn({ ...account, password: 'wrong password' });

    expect(await project.auth.getUser(getUser(rider).uid)).toMatchObject({ uid });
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

  it('does not report an expired session', async () => {
    const { rider } = await createRegisteredRider(await createPrivateProject());

    await getAccount(rider).signOut();

    expect(getToastKeys(rider)).not.toContain('account.failures.sessionExpired');
  });

  it('leaves nothing of the account in storage', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await followTargets(rider, U8_TARGET, {
      targetType: 'station',
      targetId: STATIONS.moritzplatz,
    });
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

  it('works offline without a push token, and sends no queued follow afterwards', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project, {
      dependencies: { pushGateway: unconfiguredPushGateway },
    });
    rider.network.disconnect();
    rider.stores.follows.getState().setFollowed(U8_TARGET, true);

    expect(await getAccount(rider).signOut()).toBeNull();
    expect(findStorageKeys(rider, [account.userId, 'subway:U8'])).toEqual([]);

    rider.network.connect();
    await waitUntilOnline(rider);
    expect(await readDocuments(project, 'follows')).toEqual([]);
  });

  it('leaves no queued report in storage while offline', async () => {
    const { rider, account } = await createRegisteredRider(await createPrivateProject(), {
      dependencies: { pushGateway: unconfiguredPushGateway },
    });
    rider.network.disconnect();
    await rider.stores.outbox.getState().submitReport(randomUUID(), createReportContent());

    await getAccount(rider).signOut();

    expect(findStorageKeys(rider, [account.userId])).toEqual([]);
  });

  it('erases the cached account when the session has ended while the app was closed', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await waitForPushToken(project, account, rider);
    await followTargets(rider, U8_TARGET);
    await seedReport(project.firestore, { stationId: STATIONS.moritzplatz, lineId: 'subway:U8' });
    await waitUntil(() => rider.stores.alerts.getState().recentAlerts.length === 1);
    rider.stores.dispose();

    const restartedRider = await createRider(project, { dependencies: { storage: rider.storage } });
    await waitUntil(() => getUser(restartedRider));
    await waitUntil(() => !restartedRider.stores.push.getState().hasToken);

    expect(getToastKeys(restartedRider)).toEqual(['account.failures.sessionExpired']);
    expect(restartedRider.stores.follows.getState().follows).toEqual([]);
    expect(findStorageKeys(rider, [account.userId, '"follow"'])).toEqual([]);
  });
});

describe('an account that another device deletes', () => {
  it('is signed out and erased on this device', async () => {
    const project = await acquireSharedProject();
    const { rider, account } = await createRegisteredRider(project);
    await followTargets(rider, U8_TARGET);
    await waitForPushToken(project, account, rider);
    const otherDevice = await signInOnNewDevice(project, account);

    await getAccount(otherDevice).deleteAccount(account.password);

    await waitUntil(() => getUser(rider)?.isRegistered === false);
    await waitUntil(() => !rider.stores.push.getState().hasToken);
    const accountTexts = [account.userId, account.email, rider.push.token, 'subway:U8'];
    expect(findStorageKeys(rider, accountTexts)).toEqual([]);
  });

  it('ends with a message on this device', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await project.auth.deleteUser(account.userId);

    await deleteAccountData({ firestore: project.firestore, now: Date.now() }, account.userId);

    await waitUntil(() => getUser(rider)?.isRegistered === false);
    expect(getToastKeys(rider)).toContain('account.failures.sessionExpired');
  });

  it('is signed out by an attempt to delete it before the cleanup has run', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await project.auth.deleteUser(account.userId);

    expect(await getAccount(rider).deleteAccount(account.password)).toBe('sessionExpired');
    expect(await waitUntil(() => getUser(rider))).toMatchObject({ isRegistered: false });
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
