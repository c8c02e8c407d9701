import { randomUUID } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';
import { signInAnonymously } from 'firebase/auth';

import { createPrivateProject } from '../../../tests/support/projects';
import { createRefusalMatcher } from '../../testing/fixtures';
import { createFunctionsClient } from '../../testing/functionsClient';
import { deleteAnonymousUser } from './deleteAnonymousUser';

let auth: Auth;
let uid: string;
let idToken: string;

beforeEach(async () => {
  ({ auth } = await createPrivateProject());
  const { user } = await signInAnonymously(createFunctionsClient().auth);
  uid = user.uid;
  idToken = await user.getIdToken();
});

it('deletes the user of idToken', async () => {
  await deleteAnonymousUser(auth, { idToken });
  await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('succeeds when it is repeated', async () => {
  await deleteAnonymousUser(auth, { idToken });
  expect(await deleteAnonymousUser(auth, { idToken })).toEqual({});
});

it('refuses a user who has linked an account since idToken was issued', async () => {
  await auth.updateUser(uid, { email: `${randomUUID()}@example.com`, password: randomUUID() });
  await expect(deleteAnonymousUser(auth, { idToken })).rejects.toMatchObject(
    createRefusalMatcher('invalidRequest'),
  );
  expect(await auth.getUser(uid)).toMatchObject({ uid });
});

it('refuses a malformed idToken', async () => {
  await expect(deleteAnonymousUser(auth, { idToken: 'text' })).rejects.toMatchObject(
    createRefusalMatcher('invalidRequest'),
  );
});
