import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { FOLLOW_TARGET_TYPES, getPushTokenId } from '@gleisfunk/domain';
import { doc, setDoc } from 'firebase/firestore';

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
  function writeToken(role: Role, token: string, fields = {}) {
    const reference = doc(getClient(role), 'profiles', role, 'pushTokens', getPushTokenId(token));
    return setDoc(reference, { schemaVersion: 1, userId: role, token, ...fields });
  }

  it.each(['device-1', 'a/b+c='])('allow a registered rider the token %s', async (token) => {
    await assertSucceeds(writeToken('owner', token));
  });

  it('are denied to an anonymous rider', async () => {
    await assertFails(writeToken('anonymous', 'device-1'));
  });

  it.each([
    ['an id of another token', { token: 'device-2' }],
    ["another rider's uid", { userId: 'otherRider' }],
    ['an extra field', { deviceName: 'Phone' }],
  ])('deny %s', async (_name, fields) => {
    await assertFails(writeToken('owner', 'device-1', fields));
  });

  it('are denied to a deleted account whose token is still valid', async () => {
    await seedDocument('deletionTombstones/owner', {});
    await assertFails(writeToken('owner', 'device-1'));
  });
});
