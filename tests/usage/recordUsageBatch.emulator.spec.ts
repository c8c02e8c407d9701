import { runSchedule } from '@gleisfunk/dev/emulators/admin';
import { getEmulatorAddresses } from '@gleisfunk/dev/emulators/config';
import { createEmulatorClients } from '@gleisfunk/dev/emulators/createEmulatorClients';
import { getCityToday, writeUsageTotals } from '@gleisfunk/dev/seed/usageTotals';
import type { FirebaseClients } from '@gleisfunk/mobile-app/src/ports';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInAnonymously } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { addCleanup } from '../support/cleanup';
import { acquireSharedProject, type TestProject } from '../support/projects';
import { readDocuments } from '../support/reportData';
import { readUsageTotals } from './usageData';

let project: TestProject;
let firebase: FirebaseClients;

beforeEach(async () => {
  project = await acquireSharedProject();
  firebase = createEmulatorClients({
    appName: randomUUID(),
    projectId: project.projectId,
    addresses: getEmulatorAddresses(),
    persistence: inMemoryPersistence,
  });
  addCleanup(() => deleteApp(firebase.auth.app));
});

function sendBatch(counts: object, fields: object = { consentVersion: 1 }) {
  const batch = { batchId: randomUUID(), days: { [getCityToday()]: counts }, ...fields };
  return httpsCallable(firebase.functions, 'recordUsageBatch')(batch);
}

async function readUsageDocuments() {
  const collections = ['usageTotals', 'usageQuotas', 'usageBatchKeys'] as const;
  return (await Promise.all(collections.map((name) => readDocuments(project, name)))).flat();
}

it('accepts a batch of an anonymous rider', async () => {
  await signInAnonymously(firebase.auth);
  await sendBatch({ 'tripEnded:arrived': 3 });
  expect(await readUsageTotals(project)).toEqual({ 'tripEnded:arrived': 3 });
});

it('refuses a caller who is not signed in, and changes nothing', async () => {
  await expect(sendBatch({ tierReached: 1 })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
  expect(await readUsageDocuments()).toEqual([]);
});

it.each([
  ['an unknown event', () => sendBatch({ tierReached: 1, positionChanged: 1 })],
  ['an oversized batch', () => sendBatch({ tierReached: 1, ['x'.repeat(50_000)]: 1 })],
  ['an oversized count', () => sendBatch({ tierReached: 1001 })],
  ['a batch without a consent version', () => sendBatch({ tierReached: 1 }, {})],
])('refuses %s, and changes nothing', async (_description, send) => {
  await signInAnonymously(firebase.auth);
  await expect(send()).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  expect(await readUsageDocuments()).toEqual([]);
});

it('deletes old totals on a schedule', async () => {
  await writeUsageTotals(project.firestore, {
    '2020-01-01': { tierReached: 7 },
    [getCityToday()]: { tierReached: 1 },
  });
  await runSchedule('deleteOldUsageTotals');
  expect(await readUsageTotals(project)).toEqual({ tierReached: 1 });
});
