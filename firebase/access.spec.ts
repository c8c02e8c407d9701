import { COLLECTIONS } from '@gleisfunk/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  setDoc,
  type Firestore,
} from 'firebase/firestore';

import { createProfileData, createReportData } from './testing/clientWrites';
import { ROLES, setUpRulesProject, type Role } from './testing/rulesProject';

const { getClient, seedDocument } = setUpRulesProject();

interface AccessCase {
  path: string;
  data: object;
  /** The roles that are allowed each operation; an omitted operation is denied to all. */
  get?: readonly Role[];
  listAll?: readonly Role[];
  overwrite?: readonly Role[];
  delete?: readonly Role[];
}

const ownedFields = { schemaVersion: 1, userId: 'owner' };
const owner = ['owner'] as const;
const moderator = ['moderator'] as const;

const CASES: AccessCase[] = [
  { path: 'reports/active', data: createReportData(), get: ROLES, listAll: moderator },
  {
    path: 'reports/hidden',
    data: createReportData({ state: 'hidden' }),
    get: moderator,
    listAll: moderator,
  },
  { path: 'reportOwners/report', data: { schemaVersion: 1, authorId: 'owner' }, get: owner },
  { path: 'reportQuotas/owner', data: { schemaVersion: 1, lastReportId: 'report' }, get: owner },
  { path: 'votes/report_owner', data: { ...ownedFields, reportId: 'report' }, get: owner },
  { path: 'profiles/owner', data: createProfileData(), get: owner, overwrite: owner },
  {
    path: 'pushTokens/owner',
    data: { schemaVersion: 1, tokens: ['token'] },
    get: owner,
    overwrite: owner,
  },
  { path: 'follows/owner_line_subway:U8', data: ownedFields, get: owner, delete: owner },
  { path: 'badgeProgress/owner', data: { ...ownedFields, reliablePoints: 5 }, get: owner },
  { path: 'weeklyScores/2026-07-06_owner', data: { ...ownedFields, score: 5 }, get: owner },
  { path: 'inspectionStats/stat', data: { count: 5 }, get: ROLES, listAll: ROLES },
  { path: 'eventNotices/notice', data: { date: '2026-07-06' }, get: ROLES, listAll: ROLES },
  { path: 'timetables/manifest', data: { version: 'v1' }, get: ROLES },
  { path: 'timetables/v1/chunks/0', data: { content: '{}' }, get: ROLES },
  { path: 'usageTotals/total', data: { count: 5 } },
  { path: 'moderationLog/entry', data: { action: 'hide' }, get: moderator, listAll: moderator },
  { path: 'usageQuotas/owner', data: ownedFields },
  { path: 'usageBatchKeys/key', data: ownedFields },
  { path: 'pushDispatches/report', data: { cursor: null } },
  { path: 'signInCodes/hash', data: ownedFields },
  { path: 'signInAttempts/owner', data: ownedFields },
  { path: 'deletionTombstones/owner', data: ownedFields },
  { path: 'unknownCollection/owner', data: ownedFields },
];

async function findAllowedRoles(runOperation: (client: Firestore) => Promise<unknown>) {
  const allowedRoles: Role[] = [];
  for (const role of ROLES) {
    await runOperation(getClient(role)).then(
      () => allowedRoles.push(role),
      (error) => expect(error.code).toBe('permission-denied'),
    );
  }
  return allowedRoles;
}

it('has a case for every collection', () => {
  const testedCollections = CASES.map(({ path }) => path.split('/').at(-2));
  expect(testedCollections).toEqual(expect.arrayContaining(Object.values(COLLECTIONS)));
});

describe.each(CASES)('$path', ({ path, data, ...expected }) => {
  const collectionPath = path.slice(0, path.lastIndexOf('/'));

  beforeEach(async () => {
    await seedDocument('profiles/moderator', createProfileData({ isModerator: true }));
    await seedDocument(path, data);
  });

  it(`allows get to [${expected.get ?? ''}]`, async () => {
    const roles = await findAllowedRoles((client) => getDocFromServer(doc(client, path)));
    expect(roles).toEqual(expected.get ?? []);
  });

  it(`allows an unfiltered list to [${expected.listAll ?? ''}]`, async () => {
    const roles = await findAllowedRoles((client) =>
      getDocsFromServer(query(collection(client, collectionPath), limit(10))),
    );
    expect(roles).toEqual(expected.listAll ?? []);
  });

  it(`allows writing the stored data back to [${expected.overwrite ?? ''}]`, async () => {
    const roles = await findAllowedRoles((client) => setDoc(doc(client, path), data));
    expect(roles).toEqual(expected.overwrite ?? []);
  });

  it('denies a copy under another id to every role', async () => {
    const roles = await findAllowedRoles((client) => setDoc(doc(client, `${path}Copy`), data));
    expect(roles).toEqual([]);
  });

  it(`allows delete to [${expected.delete ?? ''}]`, async () => {
    const roles = await findAllowedRoles((client) => deleteDoc(doc(client, path)));
    expect(roles).toEqual(expected.delete ?? []);
  });
});
