import { STATIONS } from '@gleisfunk/dev/seed/berlin';

import {
  createRegisteredRider,
  followTargets,
  signInOnNewDevice,
  U8_TARGET,
} from '../support/accounts';
import { createPrivateProject } from '../support/projects';
import { readDocuments } from '../support/reportData';
import { waitUntil } from '../support/waitUntil';

const ALEXANDERPLATZ = { targetType: 'station', targetId: STATIONS.alexanderplatz };

const getFollows = (rider) => rider.stores.follows.getState();

it('shows a follow and its removal on another device', async () => {
  const project = await createPrivateProject();
  const { rider, account } = await createRegisteredRider(project);
  const otherDevice = await signInOnNewDevice(project, account);

  await followTargets(rider, U8_TARGET, ALEXANDERPLATZ);
  await waitUntil(() => getFollows(otherDevice).follows.length === 2);
  getFollows(otherDevice).setFollowed(U8_TARGET, false);
  await waitUntil(() => getFollows(rider).follows.length === 1);

  expect(getFollows(rider).followedStationIds).toEqual(new Set([STATIONS.alexanderplatz]));
  expect(getFollows(rider).followedLineIds).toEqual(new Set());
});

it('keeps the follows through an offline start', async () => {
  const { rider } = await createRegisteredRider(await createPrivateProject());
  await followTargets(rider, U8_TARGET);

  await rider.restart(rider.network.disconnect);
  await waitUntil(() => rider.stores.feed.getState().status === 'offline');
  await waitUntil(() => getFollows(rider).status === 'offline');

  expect(getFollows(rider).isFollowed(U8_TARGET)).toBe(true);
});

it('sends changes that were made offline, also after a restart', async () => {
  const project = await createPrivateProject();
  const { rider } = await createRegisteredRider(project);
  await followTargets(rider, U8_TARGET);
  rider.network.disconnect();
  getFollows(rider).setFollowed(U8_TARGET, false);
  getFollows(rider).setFollowed(ALEXANDERPLATZ, true);

  await rider.restart(rider.network.connect);
  await waitUntil(() => !getFollows(rider).hasPendingChanges);

  expect(await readDocuments(project, 'follows')).toMatchObject([ALEXANDERPLATZ]);
});

it('ends with the last of several quick taps', async () => {
  const project = await createPrivateProject();
  const { rider } = await createRegisteredRider(project);

  [true, false, true, false].forEach((isFollowed) =>
    getFollows(rider).setFollowed(U8_TARGET, isFollowed),
  );
  await waitUntil(() => !getFollows(rider).hasPendingChanges);

  expect(await readDocuments(project, 'follows')).toEqual([]);
  expect(getFollows(rider).isFollowed(U8_TARGET)).toBe(false);
});

it('reverts a follow that the server refuses, and says so', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const project = await createPrivateProject();
  const { rider, account } = await createRegisteredRider(project);
  await project.firestore.doc(`deletionTombstones/${account.userId}`).set({});

  await followTargets(rider, U8_TARGET);

  await waitUntil(() => !getFollows(rider).isFollowed(U8_TARGET));
  expect(rider.stores.toasts.getState().toasts).toContainEqual(
    expect.objectContaining({ messageKey: 'saved.follow.notSaved' }),
  );
  warn.mockRestore();
});

it('counts follow changes by target type and without an id', async () => {
  const { rider } = await createRegisteredRider(await createPrivateProject());
  rider.stores.usage.getState().setConsent(true);

  await followTargets(rider, U8_TARGET, U8_TARGET, ALEXANDERPLATZ);
  getFollows(rider).setFollowed(U8_TARGET, false);

  expect(rider.analytics.events.filter(({ name }) => name === 'followChanged')).toEqual([
    { name: 'followChanged', target: 'line', action: 'followed' },
    { name: 'followChanged', target: 'station', action: 'followed' },
    { name: 'followChanged', target: 'line', action: 'unfollowed' },
  ]);
});
