import { MINUTE_MS, normalizeSignInCode } from '@gleisfunk/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { createPrivateProject } from '../../../tests/support/projects';
import { createRefusalMatcher, NOW } from '../../testing/fixtures';
import { createSignInCode } from './createSignInCode';
import { redeemSignInCode } from './redeemSignInCode';

let auth: Auth;
let firestore: Firestore;
let accountId: string;

beforeEach(async () => {
  ({ auth, firestore } = await createPrivateProject());
  accountId = (await auth.createUser({})).uid;
});

async function createCode() {
  return (await createSignInCode({ firestore, now: NOW, userId: accountId })).code;
}

/** Resolves to the uid that the custom token signs in. */
async function redeemCode(code: string, { now = NOW, userId = 'secondPhone' } = {}) {
  const { customToken } = await redeemSignInCode({ firestore, now, userId }, auth, { code });
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

async function exhaustAttempts() {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await expect(redeemCode('0000')).rejects.toMatchObject(createRefusalMatcher('invalidCode'));
  }
}

describe('createSignInCode', () => {
  it('returns 12 base-32 characters that are valid for 5 minutes', async () => {
    expect(await createSignInCode({ firestore, now: NOW, userId: accountId })).toEqual({
      code: expect.stringMatching(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){3}$/),
      expiresAt: NOW + 5 * MINUTE_MS,
    });
  });

  it('does not store the code', async () => {
    const code = await createCode();
    const [stored] = (await firestore.collection('signInCodes').get()).docs;
    const storedText = (stored.id + JSON.stringify(stored.data())).toUpperCase();
    expect(storedText.replaceAll('-', '')).not.toContain(normalizeSignInCode(code));
  });

  it('invalidates the previous code', async () => {
    const previousCode = await createCode();
    await createCode();
    await expect(redeemCode(previousCode)).rejects.toMatchObject(
      createRefusalMatcher('invalidCode'),
    );
  });

  it('refuses a deleted account', async () => {
    await firestore.doc(`deletionTombstones/${accountId}`).set({});
    await expect(createCode()).rejects.toMatchObject(createRefusalMatcher('accountDeleted'));
  });
});

describe('redeemSignInCode', () => {
  it('returns a custom token for the account, for a code typed in lowercase with spaces', async () => {
    const typedCode = (await createCode()).toLowerCase().replaceAll('-', ' ');
    expect(await redeemCode(typedCode, { now: NOW + 5 * MINUTE_MS - 1 })).toBe(accountId);
  });

  it('refuses a code after 5 minutes', async () => {
    await expect(
      redeemCode(await createCode(), { now: NOW + 5 * MINUTE_MS }),
    ).rejects.toMatchObject(createRefusalMatcher('invalidCode'));
  });

  it('accepts a code once when two phones redeem it at the same time', async () => {
    const code = await createCode();
    const outcomes = await Promise.allSettled([
      redeemCode(code, { userId: 'secondPhone' }),
      redeemCode(code, { userId: 'thirdPhone' }),
    ]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses the code of an account that was deleted before its cleanup ran', async () => {
    const code = await createCode();
    await auth.deleteUser(accountId);
    await expect(redeemCode(code)).rejects.toMatchObject(createRefusalMatcher('invalidCode'));
  });

  it('refuses the 6th attempt, even with a valid code', async () => {
    await exhaustAttempts();
    await expect(redeemCode(await createCode())).rejects.toMatchObject(
      createRefusalMatcher('tooManyAttempts'),
    );
  });

  it('limits attempts per caller', async () => {
    await exhaustAttempts();
    expect(await redeemCode(await createCode(), { userId: 'thirdPhone' })).toBe(accountId);
  });

  it('allows attempts again after 15 minutes', async () => {
    await exhaustAttempts();
    await expect(redeemCode('0000', { now: NOW + 15 * MINUTE_MS })).rejects.toMatchObject(
      createRefusalMatcher('invalidCode'),
    );
  });
});
