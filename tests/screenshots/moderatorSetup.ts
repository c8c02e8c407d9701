import { createModeratorAccount } from '../support/moderator';
import type { SceneContext } from './Scene';

/** Signs in to a new moderator account, and removes the toast that confirms it. */
export async function signInAsModerator({ page, preview, project }: SceneContext): Promise<void> {
  await page.waitForFunction(() => window.preview?.stores.profile.getState().isStoredOnServer);
  await preview.evaluate(
    ({ stores }, credentials) => stores.account.getState().signIn(credentials),
    await createModeratorAccount(project),
  );
  await page.waitForFunction(() => window.preview?.stores.reviewQueue.getState().status === 'live');
  await preview.evaluate(({ stores }) => stores.toasts.setState({ toasts: [] }));
}
