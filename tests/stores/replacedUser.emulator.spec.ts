import { createCredentials } from '../support/accounts';
import { createPrivateProject } from '../support/projects';
import { createOnlineRider } from '../support/reportData';
import { waitUntil } from '../support/waitUntil';

let project;
let credentials;
let rider;
let anonymousUserId;

beforeEach(async () => {
  project = await createPrivateProject();
  credentials = createCredentials();
  await project.auth.createUser(credentials);
  rider = await createOnlineRider(project);
  anonymousUserId = await rider.getUserId();
});

const getAccount = () => rider.stores.account.getState();
const getReplacedUser = () => rider.firebase.replacedUserAuth.currentUser;

async function hasAnonymousUser() {
  return (await project.auth.getUsers([{ uid: anonymousUserId }])).users.length === 1;
}

describe('after a sign-in that could not reach the functions', () => {
  beforeEach(async () => {
    rider.network.proxies.functions.setMode('refuse');
    await getAccount().signIn(credentials);
  });

  it('the next start deletes the anonymous user and its credential', async () => {
    await rider.restart(() => rider.network.proxies.functions.setMode('forward'));

    await waitUntil(() => getReplacedUser() === null);

    expect(await hasAnonymousUser()).toBe(false);
    expect(rider.firebase.auth.currentUser.email).toBe(credentials.email);
  });

  it('another sign-in does not lose the anonymous user', async () => {
    await getAccount().signOut();
    await waitUntil(() => rider.stores.session.getState().user);
    await getAccount().signIn(credentials);

    await rider.restart(() => rider.network.proxies.functions.setMode('forward'));
    await waitUntil(() => getReplacedUser() === null);

    expect(await hasAnonymousUser()).toBe(false);
  });
});

describe('after a failed sign-in', () => {
  beforeEach(() => getAccount().signIn({ ...credentials, password: 'wrong password' }));

  it('the next start keeps the anonymous user, which can still register', async () => {
    await rider.restart();

    expect(await getAccount().createAccount(createCredentials())).toBeNull();
    expect(await rider.getUserId()).toBe(anonymousUserId);
    expect(await hasAnonymousUser()).toBe(true);
  });

  it('registering removes the second credential of the user', async () => {
    await getAccount().createAccount(createCredentials());

    await waitUntil(() => getReplacedUser() === null);

    expect(await hasAnonymousUser()).toBe(true);
  });
});

describe('deleting the data after a failed sign-in', () => {
  beforeEach(async () => {
    await getAccount().signIn({ ...credentials, password: 'wrong password' });
    await getAccount().deleteAccount('');
  });

  it('leaves no credential of the deleted user', () => {
    expect(getReplacedUser()).toBeNull();
  });

  it('does not block a later sign-in', async () => {
    await waitUntil(() => rider.stores.session.getState().user);

    expect(await getAccount().signIn(credentials)).toBeNull();
  });
});

it('deletes an anonymous user that is still retained before it deletes the account', async () => {
  rider.network.proxies.functions.setMode('refuse');
  await getAccount().signIn(credentials);
  rider.network.proxies.functions.setMode('forward');

  await getAccount().deleteAccount(credentials.password);

  expect(getReplacedUser()).toBeNull();
  expect(await hasAnonymousUser()).toBe(false);
});

it.each([
  ['deleted', () => project.auth.deleteUser(anonymousUserId)],
  ['disabled', () => project.auth.updateUser(anonymousUserId, { disabled: true })],
])('signs in again after the operator has %s the retained user', async (_change, changeUser) => {
  rider.network.proxies.functions.setMode('refuse');
  await getAccount().signIn(credentials);
  await changeUser();
  await getAccount().signOut();
  await waitUntil(() => rider.stores.session.getState().user);

  expect(await getAccount().signIn(credentials)).toBeNull();
});
