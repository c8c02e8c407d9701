import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MINUTE_MS, QUOTA_SLOTS, QUOTA_WINDOW_MS } from '@gleisfunk/domain';
import { deleteField, doc, serverTimestamp, setDoc } from 'firebase/firestore';

import { createProfileData, createReportBatch, createReportData } from './testing/clientWrites';
import { setUpRulesProject } from './testing/rulesProject';

const { getClient, getAdminFirestore, seedDocument } = setUpRulesProject();

function commitReport(commit = {}) {
  return createReportBatch(getClient('owner'), 'owner', commit).commit();
}

function seedFullQuota(ageMs: number, lastReportId: string = randomUUID()) {
  const slots = QUOTA_SLOTS.map((slot) => [slot, new Date(Date.now() - ageMs)]);
  const quota = { schemaVersion: 1, lastReportId, ...Object.fromEntries(slots) };
  return seedDocument('reportQuotas/owner', quota);
}

beforeEach(() => seedDocument('profiles/owner', createProfileData()));

it('allows 6 reports in an hour', async () => {
  for (const slot of QUOTA_SLOTS) {
    await commitReport({ slot });
  }
  expect((await getAdminFirestore().collection('reports').get()).size).toBe(6);
});

it.each([...QUOTA_SLOTS, 'slot6'])('denies the 7th report in an hour in %s', async (slot) => {
  await seedFullQuota(QUOTA_WINDOW_MS - MINUTE_MS);
  await assertFails(commitReport({ slot }));
});

it.each(QUOTA_SLOTS)('allows reusing %s after an hour', async (slot) => {
  await seedFullQuota(QUOTA_WINDOW_MS);
  await assertSucceeds(commitReport({ slot }));
});

it('denies a back-dated 7th report', async () => {
  await seedFullQuota(50 * MINUTE_MS);
  const report = createReportData({ createdAt: new Date(Date.now() - 14 * MINUTE_MS) });
  await assertFails(commitReport({ report }));
});

it('denies a back-dated slot', async () => {
  const quota = { slot1: new Date(Date.now() - QUOTA_WINDOW_MS) };
  await assertFails(commitReport({ quota }));
});

it('denies clearing a used slot', async () => {
  await commitReport({ slot: 'slot0' });
  await assertFails(commitReport({ slot: 'slot1', quota: { slot0: deleteField() } }));
});

it('denies a report without a quota write', async () => {
  await assertFails(commitReport({ quota: null }));
});

it('denies a quota write that uses no slot', async () => {
  const reportId = randomUUID();
  await seedFullQuota(MINUTE_MS);
  const client = getClient('owner');
  const batch = createReportBatch(client, 'owner', { reportId, quota: null });
  await assertFails(
    batch.update(doc(client, 'reportQuotas/owner'), { lastReportId: reportId }).commit(),
  );
});

it('denies reusing the id of a deleted report that the quota still names', async () => {
  const reportId = randomUUID();
  await seedFullQuota(MINUTE_MS, reportId);
  await assertFails(commitReport({ reportId, quota: null }));
});

it('denies a quota write without a report', async () => {
  const quota = { schemaVersion: 1, slot0: serverTimestamp(), lastReportId: randomUUID() };
  await assertFails(setDoc(doc(getClient('owner'), 'reportQuotas/owner'), quota));
});

it.each(['slot0', 'slot1'])('denies a second report in one batch in %s', async (slot) => {
  const client = getClient('owner');
  const batch = createReportBatch(client, 'owner', { slot: 'slot0' });
  await assertFails(createReportBatch(client, 'owner', { slot }, batch).commit());
});

it('publishes 6 of 12 concurrent reports', async () => {
  await Promise.allSettled([...QUOTA_SLOTS, ...QUOTA_SLOTS].map((slot) => commitReport({ slot })));
  expect((await getAdminFirestore().collection('reports').get()).size).toBe(6);
});
