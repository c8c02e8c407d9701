import { randomUUID } from 'node:crypto';

import type { SceneContext } from './Scene';

/** Registers the preview's rider and returns the uid. */
export async function createSceneAccount({ preview, page }: SceneContext): Promise<string> {
  const email = `rider-${randomUUID().slice(0, 6)}@example.com`;
  const failure = await preview.evaluate(
    ({ stores }, credentials) => stores.account.getState().createAccount(credentials),
    { email, password: 'correct horse' },
  );
  if (failure !== null) {
    throw new Error(`createAccount for email ${email} failed with ${failure}`);
  }
  await page.waitForFunction(({ stores }) => stores.push.getState().hasToken, preview);
  return preview.evaluate(({ stores }) => {
    const { toasts, dismissToast } = stores.toasts.getState();
    toasts.forEach(({ id }) => dismissToast(id));
    return stores.session.getState().user?.uid ?? '';
  });
}
