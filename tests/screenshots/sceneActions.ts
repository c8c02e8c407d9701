import type { Scene, SceneContext } from './Scene';

/** Presses the last match, which is the one in a sheet if a sheet is open. */
export async function pressButton({ page }: SceneContext, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

/** Puts the loaded feed back into a state without data. */
export async function setFeedStatus(
  { page, preview }: SceneContext,
  status: 'connecting' | 'error',
): Promise<void> {
  await page.waitForFunction(() => window.preview?.stores.feed.getState().status === 'live');
  await preview.evaluate(
    ({ stores }, feedStatus) => stores.feed.setState({ status: feedStatus, lastUpdatedAt: null }),
    status,
  );
}

export function showRoute(routeName: string, expectedText: string, params?: object): Scene['show'] {
  return async ({ page, navigate }) => {
    await navigate(routeName, params);
    await page.getByText(expectedText).last().waitFor();
  };
}
