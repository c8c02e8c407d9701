import { seedReport } from '@gleisfunk/dev/seed/reports';

import { createPrivateProject } from '../support/projects';
import { ALEXANDERPLATZ_ID, createOnlineRider, readDocuments } from '../support/reportData';
import { createRider } from '../support/rider';
import { waitUntil } from '../support/waitUntil';
import { startRefusingAuthServer } from './testing/refusingAuthServer';

let project;

beforeEach(async () => {
  project = await createPrivateProject();
});

function createRiderWithoutAuth() {
  return createRider(project, {
    beforeStart: ({ network }) => network.proxies.auth.setMode('refuse'),
  });
}

it('keeps the uid and the emoji after a restart', async () => {
  const rider = await createOnlineRider(project);
  const { uid, profile } = rider.stores.profile.getState();

  await rider.restart();
  await waitUntil(() => rider.stores.session.getState().user);

  expect(rider.stores.profile.getState()).toMatchObject({ uid, profile: { emoji: profile.emoji } });
});

it('lists reports while auth is unreachable', async () => {
  await seedReport(project.firestore, { stationId: ALEXANDERPLATZ_ID });
  const rider = await createRiderWithoutAuth();

  await waitUntil(() => rider.stores.feed.getState().status === 'live');

  expect(rider.stores.session.getState().user).toBeNull();
  expect(rider.stores.reports.getState().reports).toHaveLength(1);
});

it('retries the sign-in until auth is reachable', async () => {
  const rider = await createRiderWithoutAuth();
  await waitUntil(() => rider.stores.session.getState().signInFailure === 'unreachable');

  rider.network.proxies.auth.setMode('forward');
  await waitUntil(() => rider.stores.session.getState().user);

  expect(rider.stores.session.getState().signInFailure).toBeNull();
});

it('tells a refused sign-in from an unreachable server', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const rider = await createRider(project, {
    addresses: { auth: await startRefusingAuthServer() },
  });

  const failure = await waitUntil(() => rider.stores.session.getState().signInFailure);

  expect(failure).toBe('refused');
  warn.mockRestore();
});

it('sends a preference that was changed offline after a restart', async () => {
  const rider = await createOnlineRider(project);
  rider.network.disconnect();
  rider.stores.settings.getState().setLocale('tr');

  await rider.restart(() => rider.network.connect());
  await waitUntil(() => rider.stores.profile.getState().pendingChanges.locale === undefined);

  expect(await readDocuments(project, 'profiles')).toMatchObject([{ locale: 'tr' }]);
});
