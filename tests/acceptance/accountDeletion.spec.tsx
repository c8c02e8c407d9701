import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { screen } from '@testing-library/react-native';

import {
  createRegisteredRider,
  findStorageKeys,
  followTargets,
  waitForCleanup,
  U8_TARGET,
} from '../support/accounts';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import { readDocuments, waitUntilOnline } from '../support/reportData';
import { enterText, openTab, pressButton } from '../support/screenActions';
import { publishReport } from './testing/reportSteps';

async function submitDeletion(rider, password) {
  await renderApp(rider);
  await openTab('Settings');
  await pressButton('Account');
  await pressButton('Delete account');
  await enterText('Password', password);
  await pressButton('Delete for good');
}

it('check 11: deleting the account signs out, removes follows and neutralizes the emoji', async () => {
  const project = await acquireSharedProject();
  const { rider, account } = await createRegisteredRider(project);
  await followTargets(rider, U8_TARGET);
  const reportId = await publishReport(rider);

  await submitDeletion(rider, account.password);
  await pressButton('Open the map');

  await openTab('Saved');
  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(screen.getByText('Follow a line or station to see it here.')).toBeOnTheScreen();
  navigationRef.navigate('ReportDetail', { reportId });
  expect(await screen.findByText('👤', { includeHiddenElements: true })).toBeOnTheScreen();
  await waitForCleanup(project, account.userId);
  expect(await readDocuments(project, 'follows')).toEqual([]);
  await expect(project.auth.getUser(account.userId)).rejects.toThrow(/no user record/);
});

it('leaves the uid only in its tombstone, and nothing of the account on the device', async () => {
  const project = await acquireSharedProject();
  const { rider, account } = await createRegisteredRider(project);
  const otherReport = await seedReport(project.firestore, { stationId: STATIONS.moritzplatz });
  rider.stores.usage.getState().setConsent(true);
  await followTargets(rider, U8_TARGET);
  await rider.stores.outbox.getState().submitVote(otherReport.id, 'confirm');
  await publishReport(rider);
  await rider.stores.account.getState().createSignInCode();

  await submitDeletion(rider, account.password);
  await screen.findByText('Open the map');

  expect(await waitForCleanup(project, account.userId)).toBe(
    `deletionTombstones/${account.userId}`,
  );
  const accountTexts = [account.userId, account.email, rider.push.token, 'subway:U8'];
  expect(findStorageKeys(rider, [...accountTexts, 'usageConsent'])).toEqual([]);
  expect(rider.stores.usage.getState().consent).toBeNull();
});

it.each([
  ['', 'Enter your password.'],
  ['wrong password', 'That password isn’t right.'],
])('deletes nothing with the password "%s"', async (password, message) => {
  const project = await createPrivateProject();
  const { rider, account } = await createRegisteredRider(project);

  await submitDeletion(rider, password);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await project.auth.getUser(account.userId)).toMatchObject({ email: account.email });
});

it('deletes nothing offline, and says why', async () => {
  const { rider, account } = await createRegisteredRider(await createPrivateProject());
  await followTargets(rider, U8_TARGET);
  rider.network.disconnect();

  await submitDeletion(rider, account.password);

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  expect(rider.stores.follows.getState().isFollowed(U8_TARGET)).toBe(true);
});

it('lets an anonymous rider delete their data without a password', async () => {
  const project = await acquireSharedProject();
  const rider = await launchApp(project);
  await waitUntilOnline(rider);
  const userId = await rider.getUserId();
  await publishReport(rider);

  navigationRef.navigate('Account');
  await pressButton('Delete my data');
  await pressButton('Delete for good');
  await screen.findByText('Open the map');

  expect(await waitForCleanup(project, userId)).toBe(`deletionTombstones/${userId}`);
  expect(await readDocuments(project, 'reports')).toMatchObject([{ authorEmoji: '👤' }]);
});
