import { addCleanup } from '../../tests/support/cleanup';
import { createPrivateProject } from '../../tests/support/projects';
import { createRider } from '../../tests/support/rider';
import { waitUntil } from '../../tests/support/waitUntil';
import { seedDevelopmentData } from './seedDevelopmentData';
import { TEST_LOGINS } from './testLogins';

async function signInOnSeededProject(login) {
  const project = await createPrivateProject();
  await seedDevelopmentData(project);
  for (const { email } of Object.values(TEST_LOGINS)) {
    const { uid } = await project.auth.getUserByEmail(email);
    addCleanup(() => project.auth.deleteUser(uid));
  }
  const rider = await createRider(project);
  await rider.getUserId();
  await rider.stores.account.getState().signIn(login);
  return rider;
}

it('gives the test rider followed lines', async () => {
  const { stores } = await signInOnSeededProject(TEST_LOGINS.rider);

  await waitUntil(() => stores.follows.getState().followedLineIds.size > 0);

  expect(stores.follows.getState().followedLineIds).toEqual(new Set(['subway:U8', 'tram:M10']));
});

it('gives the test moderator the role', async () => {
  const { stores } = await signInOnSeededProject(TEST_LOGINS.moderator);

  await expect(waitUntil(() => stores.session.getState().isModerator)).resolves.toBe(true);
});
