import type { Credentials } from '@gleisfunk/mobile-app/src/services/firebase/account';
import { setModeratorRole } from '@gleisfunk/tools/moderator/setModeratorRole';
import { randomUUID } from 'node:crypto';

import type { TestProject } from './projects';
import { waitUntilOnline } from './reportData';
import type { Rider } from './rider';
import { waitUntil } from './waitUntil';

export async function createModeratorAccount(project: TestProject): Promise<Credentials> {
  const credentials = { email: `${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  await project.auth.createUser(credentials);
  await setModeratorRole(project, credentials.email, true);
  return credentials;
}

/** Signs `rider` in to a new moderator account, and waits until the review queue is live. */
export async function signInAsModerator(project: TestProject, rider: Rider): Promise<Credentials> {
  const credentials = await createModeratorAccount(project);
  await waitUntilOnline(rider);
  await rider.stores.account.getState().signIn(credentials);
  await waitUntil(() => rider.stores.reviewQueue.getState().status === 'live');
  return credentials;
}
