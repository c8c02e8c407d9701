import { randomUUID } from 'node:crypto';

import { runSchedule } from '@gleisfunk/dev/emulators/admin';
import { FAKE_PUSH_COLLECTION } from '@gleisfunk/dev/functions/fakePushCollection';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { addCalendarDays, CALLABLES } from '@gleisfunk/domain';
import { createNoticeDraft } from '@gleisfunk/domain/src/testing/fixtures';
import {
  createUserWithEmailAndPassword,
  deleteUser,
  signInAnonymously,
  signInWithCustomToken,
} from 'firebase/auth';

import { acquireSharedProject, type TestProject } from '../../tests/support/projects';
import { waitUntil } from '../../tests/support/waitUntil';
import { findUserId } from '../testing/findUserId';
import {
  ALEXANDERPLATZ_ID,
  createProfileData,
  createRefusalMatcher,
  readCollection,
  readDocument,
  seedFollowers,
  seedVotes,
  U8_ID,
} from '../testing/fixtures';
import { createFunctionsClient } from '../testing/functionsClient';

// These tests go through the Functions emulator. The specs beside each handler cover its logic.

const MODERATOR_CALLABLES = [
  'getUsageSummaries',
  'moderateReport',
  'saveEventNotice',
  'deleteEventNotice',
];

async function createAnonymousClient() {
  const client = createFunctionsClient();
  return { ...client, ...(await signInAnonymously(client.auth)) };
}

async function createRegisteredClient() {
  const client = createFunctionsClient();
  const email = `${randomUUID()}@example.com`;
  return { ...client, ...(await createUserWithEmailAndPassword(client.auth, email, randomUUID())) };
}

async function createModeratorClient(project: TestProject, role = { claim: true, profile: true }) {
  const client = await createRegisteredClient();
  const { uid } = client.user;
  await project.auth.setCustomUserClaims(uid, { isModerator: role.claim });
  await project.firestore
    .doc(`profiles/${uid}`)
    .set(createProfileData({ isModerator: role.profile }));
  await client.user.getIdToken(true);
  return client;
}

describe('authorization', () => {
  it('gives a signed-out caller the server time', async () => {
    const startedAt = Date.now();
    const { now } = await createFunctionsClient().callFunction('getServerTime');
    expect(now).toBeGreaterThanOrEqual(startedAt);
    expect(now).toBeLessThanOrEqual(Date.now());
  });

  it.each(Object.keys(CALLABLES).filter((name) => name !== 'getServerTime'))(
    'refuses %s to a signed-out caller',
    async (name) => {
      await expect(createFunctionsClient().callFunction(name)).rejects.toMatchObject(
        createRefusalMatcher('signInRequired'),
      );
    },
  );

  it('refuses a sign-in code to an anonymous rider', async () => {
    const { callFunction } = await createAnonymousClient();
    await expect(callFunction('createSignInCode')).rejects.toMatchObject(
      createRefusalMatcher('accountRequired'),
    );
  });

  it.each(MODERATOR_CALLABLES)('refuses %s to a rider', async (name) => {
    const { callFunction } = await createRegisteredClient();
    await expect(callFunction(name)).rejects.toMatchObject(
      createRefusalMatcher('moderatorRequired'),
    );
  });

  it.each([
    { claim: true, profile: false },
    { claim: false, profile: true },
  ])('refuses a moderator with the role %j', async (role) => {
    const { callFunction } = await createModeratorClient(await acquireSharedProject(), role);
    await expect(callFunction('deleteEventNotice', { id: 'notice' })).rejects.toMatchObject(
      createRefusalMatcher('moderatorRequired'),
    );
  });

  it.each([null, { reportId: 5 }, { reportId: '' }, { reportId: 'report/votes/vote' }])(
    'refuses the malformed request %j',
    async (request) => {
      const { callFunction } = await createAnonymousClient();
      await expect(callFunction('withdrawReport', request)).rejects.toMatchObject(
        createRefusalMatcher('invalidRequest'),
      );
    },
  );
});

describe('callables', () => {
  it('sign a second phone in with a code, as a registered rider', async () => {
    await acquireSharedProject();
    const firstPhone = await createRegisteredClient();
    const secondPhone = await createAnonymousClient();
    const { code } = await firstPhone.callFunction('createSignInCode');
    const { customToken } = await secondPhone.callFunction('redeemSignInCode', { code });
    const { user } = await signInWithCustomToken(secondPhone.auth, customToken);
    expect(user.uid).toBe(firstPhone.user.uid);
    await expect(secondPhone.callFunction('createSignInCode')).resolves.toHaveProperty('code');
  });

  it("store a moderator's notice with trimmed texts", async () => {
    const project = await acquireSharedProject();
    const { callFunction } = await createModeratorClient(project);
    const draft = createNoticeDraft({
      date: addCalendarDays(new Date().toISOString().slice(0, 10), 7),
      texts: { de: { title: ' Marathon ', body: 'Gesperrt.\n' } },
    });
    await callFunction('saveEventNotice', { id: randomUUID(), ...draft });
    expect(await readCollection(project.firestore, 'eventNotices')).toMatchObject([
      { texts: { de: { title: 'Marathon', body: 'Gesperrt.' } } },
    ]);
  });
});

describe('triggers', () => {
  it('count a new vote', async () => {
    const { firestore } = await acquireSharedProject();
    const { id } = await seedReport(firestore, { stationId: ALEXANDERPLATZ_ID });
    await seedVotes(firestore, id, ['confirm']);
    const confirmCount = await waitUntil(
      async () => (await readDocument(firestore, `reports/${id}`)).confirmCount,
    );
    expect(confirmCount).toBe(1);
  });

  it("pass a new report to the entry's push sender", async () => {
    const { firestore } = await acquireSharedProject();
    await seedFollowers(firestore, [{ userId: 'follower', tokens: ['phone'] }]);
    const { id } = await seedReport(firestore, { stationId: ALEXANDERPLATZ_ID, lineId: U8_ID });
    const message = await waitUntil(
      async () => (await readCollection(firestore, FAKE_PUSH_COLLECTION))[0],
    );
    expect(message).toMatchObject({ token: 'phone', payload: { reportId: id } });
  });

  it('clean up after deleteUser', async () => {
    const { firestore } = await acquireSharedProject();
    const { user } = await createRegisteredClient();
    await seedFollowers(firestore, [{ userId: user.uid }]);
    await deleteUser(user);
    await waitUntil(async () => (await readCollection(firestore, 'follows')).length === 0);
    expect(await findUserId(firestore, user.uid)).toEqual([`deletionTombstones/${user.uid}`]);
  });
});

describe('scheduled functions', () => {
  it('expire a report', async () => {
    const { firestore } = await acquireSharedProject();
    await seedReport(firestore, { stationId: ALEXANDERPLATZ_ID, ageMinutes: 31 });
    await runSchedule('expireReports');
    expect(await readCollection(firestore, 'reports')).toMatchObject([{ state: 'expired' }]);
  });

  it('delete a report after its retention', async () => {
    const { firestore } = await acquireSharedProject();
    await seedReport(firestore, { stationId: ALEXANDERPLATZ_ID, ageMinutes: 8 * 24 * 60 });
    await runSchedule('deleteEndedReports');
    expect(await readCollection(firestore, 'reports')).toEqual([]);
  });
});
