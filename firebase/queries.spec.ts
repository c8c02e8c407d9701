import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  MAX_LISTED_REPORT_COUNT,
  MAX_REVIEW_QUEUE_SIZE,
  REVIEW_QUEUE_STATES,
} from '@gleisfunk/domain';
import {
  collection,
  collectionGroup,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import { createProfileData, createReportData } from './testing/clientWrites';
import { ROLES, setUpRulesProject, type Role } from './testing/rulesProject';

const { getClient, seedDocument } = setUpRulesProject();

function listDocuments(role: Role, path: string, ...constraints: QueryConstraint[]) {
  return getDocsFromServer(query(collection(getClient(role), path), ...constraints));
}

function getDocument(role: Role, path: string) {
  return getDocFromServer(doc(getClient(role), path));
}

describe('the feed', () => {
  const isActive = where('state', '==', 'active');

  it.each(ROLES)('is allowed to %s', async (role) => {
    const constraints = [isActive, orderBy('createdAt', 'desc'), limit(MAX_LISTED_REPORT_COUNT)];
    await assertSucceeds(listDocuments(role, 'reports', ...constraints));
  });

  it('is denied above the limit', async () => {
    await assertFails(
      listDocuments('owner', 'reports', isActive, limit(MAX_LISTED_REPORT_COUNT + 1)),
    );
  });

  it('is denied without a limit', async () => {
    await assertFails(listDocuments('owner', 'reports', isActive));
  });

  it.each(['expired', 'resolved', 'hidden'])('is denied for %s reports', async (state) => {
    await assertFails(listDocuments('owner', 'reports', where('state', '==', state), limit(1)));
  });
});

describe('a single report', () => {
  it.each(['expired', 'resolved'])('is readable when %s', async (state) => {
    await seedDocument('reports/report', createReportData({ state }));
    await assertSucceeds(getDocument('signedOut', 'reports/report'));
  });

  it('reads as missing after its deletion', async () => {
    expect((await getDocument('signedOut', 'reports/deleted')).exists()).toBe(false);
  });
});

describe('the review queue', () => {
  function listQueue(role: Role) {
    return listDocuments(
      role,
      'reports',
      where('reviewStatus', '==', 'pending'),
      where('state', 'in', REVIEW_QUEUE_STATES),
      orderBy('flagCount', 'desc'),
      limit(MAX_REVIEW_QUEUE_SIZE),
    );
  }

  it('is allowed to a moderator', async () => {
    await seedDocument('profiles/moderator', createProfileData({ isModerator: true }));
    await assertSucceeds(listQueue('moderator'));
  });

  it.each(['otherRider', 'anonymous', 'signedOut'] as const)('is denied to %s', async (role) => {
    await assertFails(listQueue(role));
  });

  it('is denied to a revoked moderator whose token still has the claim', async () => {
    await seedDocument('profiles/moderator', createProfileData({ isModerator: false }));
    await assertFails(listQueue('moderator'));
  });

  it('is denied to a rider with the profile flag but without the claim', async () => {
    await seedDocument('profiles/otherRider', createProfileData({ isModerator: true }));
    await assertFails(listQueue('otherRider'));
  });
});

describe.each([
  ['reportOwners', 'authorId'],
  ['votes', 'userId'],
  ['follows', 'userId'],
  ['weeklyScores', 'userId'],
])('%s filtered by %s', (path, field) => {
  it('is allowed to the owner', async () => {
    await assertSucceeds(listDocuments('owner', path, where(field, '==', 'owner')));
  });

  it.each(ROLES.filter((role) => role !== 'owner'))('is denied to %s', async (role) => {
    await seedDocument('profiles/moderator', createProfileData({ isModerator: true }));
    await assertFails(listDocuments(role, path, where(field, '==', 'owner')));
  });
});

describe('a missing document', () => {
  const ownPaths = [
    'reportQuotas/owner',
    'votes/report_owner',
    'profiles/owner',
    'follows/owner_line_subway:U8',
    'badgeProgress/owner',
    'weeklyScores/2026-07-06_owner',
  ];

  it.each([...ownPaths, 'reportOwners/unsent'])('%s is readable by the owner', async (path) => {
    await assertSucceeds(getDocument('owner', path));
  });

  it.each(ownPaths)('%s is denied to another rider, like an existing one', async (path) => {
    await assertFails(getDocument('otherRider', path));
  });
});

it('denies a collection group query for push tokens', async () => {
  await assertFails(getDocsFromServer(collectionGroup(getClient('owner'), 'pushTokens')));
});
