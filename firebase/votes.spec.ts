import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { VOTE_KINDS } from '@gleisfunk/domain';

import { createReportData, writeVote } from './testing/clientWrites';
import { setUpRulesProject, type Role } from './testing/rulesProject';

const { getClient, getAdminFirestore, seedDocument } = setUpRulesProject();

function castVote(role: Role, fields = {}) {
  return writeVote(getClient(role), role, 'report', fields);
}

beforeEach(async () => {
  await seedDocument('reports/report', createReportData());
  await seedDocument('reportOwners/report', { authorId: 'owner' });
});

it.each(VOTE_KINDS)('allows an anonymous rider to %s', async (kind) => {
  await assertSucceeds(castVote('anonymous', { kind }));
});

it.each(VOTE_KINDS)('denies the author a %s', async (kind) => {
  await assertFails(castVote('owner', { kind }));
});

it.each(VOTE_KINDS)('denies a %s as a second vote', async (kind) => {
  await castVote('otherRider');
  await assertFails(castVote('otherRider', { kind }));
});

it("allows a vote on a deleted account's report", async () => {
  await getAdminFirestore().doc('reportOwners/report').delete();
  await assertSucceeds(castVote('otherRider'));
});

it('denies a signed-out client', async () => {
  await assertFails(castVote('signedOut'));
});

it("denies a vote in another rider's name", async () => {
  await assertFails(writeVote(getClient('otherRider'), 'anonymous', 'report'));
});

it('denies a second vote under the id of another report', async () => {
  const fields = { reportId: 'report' };
  await assertFails(writeVote(getClient('otherRider'), 'otherRider', 'otherReport', fields));
});

it.each([
  ['an unknown kind', { kind: 'like' }],
  ["the device's time", { createdAt: new Date() }],
  ['isCounted', { isCounted: true }],
  ['an extra field', { weight: 10 }],
])('denies %s', async (_name, fields) => {
  await assertFails(castVote('otherRider', fields));
});

it.each(['expired', 'resolved', 'hidden'])(
  'denies a vote on a report that is %s',
  async (state) => {
    await seedDocument('reports/report', createReportData({ state }));
    await assertFails(castVote('otherRider'));
  },
);

it('denies a vote after expiresAt, before the expiry run', async () => {
  await seedDocument('reports/report', createReportData({ expiresAt: new Date() }));
  await assertFails(castVote('otherRider'));
});

it('denies a vote on a missing report', async () => {
  await assertFails(writeVote(getClient('otherRider'), 'otherRider', 'missing'));
});

it('denies a deleted account whose token is still valid', async () => {
  await seedDocument('deletionTombstones/otherRider', {});
  await assertFails(castVote('otherRider'));
});
