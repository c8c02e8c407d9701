import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { FOLLOW_TARGET_TYPES, MAX_PUSH_TOKEN_LENGTH } from '@gleisfunk/domain';
import { arrayUnion, doc, setDoc } from 'firebase/firestore';

import { writeFollow } from './testing/clientWrites';
import { setUpRulesProject, type Role } from './testing/rulesProject';

const { getClient, seedDocument } = setUpRulesProject();

describe('follows', () => {
  const line = { targetType: 'line', targetId: 'subway:U8' } as const;

  it.each(FOLLOW_TARGET_TYPES)('allow a registered rider to follow a %s', async (targetType) => {
    await assertSucceeds(writeFollow(getClient('owner'), 'owner', { ...line, targetType }));
  });

  it('allow a targetId with slashes', async () => {
    await assertSucceeds(writeFollow(getClient('owner'), 'owner', { ...line, targetId: 'a/b/c' }));
  });

  it('allow following again, as a second device does', async () => {
    await writeFollow(getClient('owner'), 'owner', line);
    await assertSucceeds(writeFollow(getClient('owner'), 'owner', line));
  });

  it.each(['anonymous', 'signedOut'] as const)('are denied to %s', async (role) => {
    await assertFails(writeFollow(getClient(role), role, line));
  });

  it.each(['otherRider', 'moderator'] as const)("deny %s the owner's name", async (role) => {
    await assertFails(writeFollow(getClient(role), 'owner', line));
  });

  it.each([
    ['an id of another target', { targetId: 'subway:U2' }],
    ["the device's time", { createdAt: new Date() }],
    ['an extra field', { name: 'U8' }],
  ])('deny %s', async (_name, fields) => {
    await assertFails(writeFollow(getClient('owner'), 'owner', line, fields));
  });

  it('deny an unknown targetType', async () => {
    const target = { targetType: 'rider' as never, targetId: 'otherRider' };
    await assertFails(writeFollow(getClient('owner'), 'owner', target));
  });

  it('are denied to a deleted account whose token is still valid', async () => {
    await seedDocument('deletionTombstones/owner', {});
    await assertFails(writeFollow(getClient('owner'), 'owner', line));
  });
});

describe('push tokens', () => {
  function addToken(role: Role, token: unknown, fields = {}) {
    const data = { schemaVersion: 1, tokens: arrayUnion(token), ...fields };
    return setDoc(doc(getClient(role), 'pushTokens', role), data, { merge: true });
  }

  it('allow a registered rider a token of the maximum length', async () => {
    await assertSucceeds(addToken('owner', 'x'.repeat(MAX_PUSH_TOKEN_LENGTH)));
  });

  it('allow a 100th device and deny a 101st', async () => {
    const tokens = Array.from({ length: 99 }, (_, index) => `device-${index + 1}`);
    await seedDocument('pushTokens/owner', { schemaVersion: 1, tokens });
    await assertSucceeds(addToken('owner', 'device-100'));
    await assertFails(addToken('owner', 'device-101'));
  });

  it('are denied to an anonymous rider', async () => {
    await assertFails(addToken('anonymous', 'device-1'));
  });

  it.each([
    ['an empty token', { tokens: [''] }],
    ['a token above the maximum length', { tokens: ['x'.repeat(MAX_PUSH_TOKEN_LENGTH + 1)] }],
    ['a number as a token', { tokens: [1] }],
    ['a number after a valid token', { tokens: ['device-1', 1] }],
    ['a string as the list', { tokens: 'device-1' }],
    ['an extra field', { deviceName: 'Phone' }],
  ])('deny %s', async (_name, fields) => {
    await assertFails(addToken('owner', 'device-1', fields));
  });

  it('are denied to a deleted account whose token is still valid', async () => {
    await seedDocument('deletionTombstones/owner', {});
    await assertFails(addToken('owner', 'device-1'));
  });
});
