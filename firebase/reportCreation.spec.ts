import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  MAX_COMMENT_LENGTH,
  MAX_DELAY_MINUTES,
  MAX_QUEUE_AGE_MINUTES,
  MIN_DELAY_MINUTES,
  MINUTE_MS,
  REPORT_TYPES,
  roundPoint,
} from '@gleisfunk/domain';
import { doc, setDoc } from 'firebase/firestore';

import { createProfileData, createReportBatch, createReportData } from './testing/clientWrites';
import { setUpRulesProject } from './testing/rulesProject';

const { getClient, seedDocument } = setUpRulesProject();

function commitReport(commit = {}) {
  return createReportBatch(getClient('anonymous'), 'anonymous', commit).commit();
}

function commitFields(fields: object) {
  return commitReport({ report: createReportData({ ...fields }) });
}

const createPoint = (pointLat: unknown, pointLon: unknown) => ({
  stationId: null,
  pointLat,
  pointLon,
});
const getDateFromNow = (minutes: number) => new Date(Date.now() + minutes * MINUTE_MS);

beforeEach(() => seedDocument('profiles/anonymous', createProfileData()));

describe('fields', () => {
  it.each(REPORT_TYPES)('allows a %s report with its base lifetime', async (type) => {
    await assertSucceeds(commitFields({ type }));
  });

  it.each([
    ['a line', { lineId: 'subway:U8' }],
    ['a line and a direction', { lineId: 'subway:U8', direction: 'de:11000:900079221' }],
    ['the minimum delay', { delayMin: MIN_DELAY_MINUTES }],
    ['the maximum delay', { delayMin: MAX_DELAY_MINUTES }],
    ['the longest comment', { comment: 'ü'.repeat(MAX_COMMENT_LENGTH) }],
    ['a point with 3 decimals', createPoint(52.521, 13.413)],
    ['a point with whole degrees', createPoint(52, 13)],
    ['a point with negative coordinates', createPoint(-33.869, -70.649)],
  ])('allows %s', async (_name, fields) => {
    await assertSucceeds(commitFields(fields));
  });

  it.each([52.5215, 52.4869999, 13.0005, 13.4129, 1.005])(
    'allows %d after rounding',
    async (value) => {
      const { lat, lon } = roundPoint({ lat: value, lon: value });
      await assertSucceeds(commitFields(createPoint(lat, lon)));
    },
  );

  it.each([
    ['an unknown type', { type: 'weather' }],
    ['no location', { stationId: null }],
    ['an empty stationId', { stationId: '' }],
    ['a station and a point', { pointLat: 52.521, pointLon: 13.413 }],
    ['half a point', createPoint(52.521, null)],
    ['a latitude with 4 decimals', createPoint(52.5211, 13.413)],
    ['a longitude with 4 decimals', createPoint(52.521, 13.4131)],
    ['a latitude out of range', createPoint(90.001, 13.413)],
    ['a longitude out of range', createPoint(52.521, -180.001)],
    ['a direction without a line', { direction: 'clockwise' }],
    ['a delay below the minimum', { delayMin: MIN_DELAY_MINUTES - 1 }],
    ['a delay above the maximum', { delayMin: MAX_DELAY_MINUTES + 1 }],
    ['a fractional delay', { delayMin: 2.5 }],
    ['delay minutes on another type', { type: 'crowding', delayMin: 5 }],
    ['a comment that is too long', { comment: 'a'.repeat(MAX_COMMENT_LENGTH + 1) }],
    ['a comment that is not a string', { comment: 5 }],
    ["an emoji other than the profile's", { authorEmoji: '🐙' }],
    ['confirmations', { confirmCount: 1 }],
    ['denials', { denyCount: -1 }],
    ['flags', { flagCount: -5 }],
    ['a state other than active', { state: 'expired' }],
    ['an extended lifetime', { expiresAt: getDateFromNow(90) }],
    ['an author field', { authorId: 'anonymous' }],
    ["a server's field", { reviewStatus: 'kept' }],
    ['an unknown schemaVersion', { schemaVersion: 2 }],
  ])('denies %s', async (_name, fields) => {
    await assertFails(commitFields(fields));
  });

  it('denies a missing field', async () => {
    const { comment: _comment, ...report } = createReportData();
    await assertFails(commitReport({ report }));
  });

  it('denies an id that is not a uuid', async () => {
    await assertFails(commitReport({ reportId: 'anonymous' }));
  });
});

describe('createdAt', () => {
  it('is allowed just under the maximum queue age', async () => {
    await assertSucceeds(commitFields({ createdAt: getDateFromNow(0.5 - MAX_QUEUE_AGE_MINUTES) }));
  });

  it('is denied over the maximum queue age', async () => {
    await assertFails(commitFields({ createdAt: getDateFromNow(-0.01 - MAX_QUEUE_AGE_MINUTES) }));
  });

  it('is allowed 1 minute ahead of the server', async () => {
    await assertSucceeds(commitFields({ createdAt: getDateFromNow(1) }));
  });

  it('is denied 2 minutes ahead of the server', async () => {
    await assertFails(commitFields({ createdAt: getDateFromNow(2) }));
  });
});

describe('authorship', () => {
  it('denies a signed-out client', async () => {
    await assertFails(createReportBatch(getClient('signedOut'), 'anonymous').commit());
  });

  it('denies a report without an owner record', async () => {
    await assertFails(commitReport({ owner: null }));
  });

  it("denies a report in another rider's name", async () => {
    await assertFails(commitReport({ owner: { authorId: 'otherRider' } }));
  });

  it('denies an extra field in the owner record', async () => {
    await assertFails(commitReport({ owner: { name: 'Rider' } }));
  });

  it('denies the same report id twice', async () => {
    const reportId = randomUUID();
    await commitReport({ reportId });
    await assertFails(commitReport({ reportId, slot: 'slot1' }));
  });

  it('denies claiming the report of a deleted account', async () => {
    await seedDocument('reports/orphan', createReportData());
    const owner = { schemaVersion: 1, authorId: 'anonymous' };
    await assertFails(setDoc(doc(getClient('anonymous'), 'reportOwners/orphan'), owner));
  });

  it('denies a deleted account whose token is still valid', async () => {
    await seedDocument('deletionTombstones/anonymous', {});
    await assertFails(commitReport());
  });
});
