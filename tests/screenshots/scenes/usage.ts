import type { Scene, SceneContext } from '../Scene';

async function openStatistics({ navigate, page }: SceneContext): Promise<void> {
  await navigate('UsageStatistics');
  await page.getByText('Never included').waitFor();
}

async function showPrompt({ preview, page }: SceneContext): Promise<void> {
  await preview.evaluate(({ stores }) => stores.usage.setState({ isConsentOutdated: true }));
  await page.getByText('Keep sharing usage statistics?').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'usage-statistics',
    async show(context) {
      await openStatistics(context);
      await context.page.getByRole('switch', { name: 'Share usage statistics' }).click();
      await context.preview.evaluate(({ stores }) => {
        const { track } = stores.usage.getState();
        track({ name: 'tripStarted', source: 'station', exit: 'chosen' });
        track({ name: 'tripStarted', source: 'station', exit: 'chosen' });
        track({ name: 'lineChanged', kind: 'planned' });
        track({ name: 'reportSubmitted', type: 'delay' });
      });
      await context.page.getByText('Line changed').waitFor();
    },
  },
  { name: 'usage-statistics-off', show: openStatistics },
  {
    name: 'usage-catalog',
    async show({ navigate, page }) {
      await navigate('UsageCatalog');
      await page.getByText('First open of the day').waitFor();
    },
  },
  { name: 'usage-consent-prompt', show: showPrompt },
  {
    name: 'usage-consent-prompt-catalog',
    async show(context) {
      await showPrompt(context);
      await context.page.getByRole('button', { name: 'See what is counted' }).click();
      await context.page.getByText('First open of the day').waitFor();
    },
  },
];
