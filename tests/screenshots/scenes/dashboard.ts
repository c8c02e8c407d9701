import { seedUsageTotals } from '@gleisfunk/dev/seed/usageTotals';

import type { TestProject } from '../../support/projects';
import { signInAsModerator } from '../moderatorSetup';
import type { Scene, SceneContext } from '../Scene';

function seedTotals({ firestore }: TestProject): Promise<void> {
  return seedUsageTotals(firestore);
}

async function openDashboard(context: SceneContext, expectedText: string): Promise<void> {
  await signInAsModerator(context);
  await context.navigate('UsageDashboard');
  await context.page.getByText(expectedText).waitFor();
}

async function scrollToHeading({ page }: SceneContext, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

function createScrolledScene(name: string, heading: string): Scene {
  return {
    name,
    seed: seedTotals,
    async show(context) {
      await openDashboard(context, 'Active devices');
      await scrollToHeading(context, heading);
    },
  };
}

function createUnloadedScene(failure: 'offline' | 'denied' | 'error' | null): Scene {
  return {
    name: `dashboard-${failure ?? 'loading'}`,
    async show(context) {
      await openDashboard(context, 'No counts in this period');
      await context.preview.evaluate(({ stores }, state) => stores.usageDashboard.setState(state), {
        summaries: null,
        isLoading: failure === null,
        failure,
      });
    },
  };
}

const dashboardScenes: Scene[] = [
  {
    name: 'dashboard',
    seed: seedTotals,
    async show(context) {
      await openDashboard(context, 'Active devices');
      await context.page.getByRole('radio', { name: '30 days' }).click();
    },
  },
  {
    name: 'dashboard-selected-day',
    seed: seedTotals,
    async show(context) {
      await openDashboard(context, 'Active devices');
      await context.page.getByTestId('daily-chart-plot').first().hover();
      await context.page.mouse.down();
    },
  },
  createScrolledScene('dashboard-funnels', 'Funnels'),
  createScrolledScene('dashboard-rates', 'Alerts, search and permissions'),
  {
    name: 'dashboard-few-riders',
    seed: ({ firestore }) => seedUsageTotals(firestore, 4),
    show: (context) => openDashboard(context, 'Active devices'),
  },
  {
    name: 'dashboard-reload-failed',
    seed: seedTotals,
    async show(context) {
      await openDashboard(context, 'Active devices');
      await context.preview.evaluate(({ stores }) =>
        stores.usageDashboard.setState({ failure: 'offline' }),
      );
    },
  },
  {
    name: 'dashboard-empty',
    show: (context) => openDashboard(context, 'No counts in this period'),
  },
  ...([null, 'offline', 'denied', 'error'] as const).map(createUnloadedScene),
];

export const scenes: Scene[] = dashboardScenes.map((scene) => ({ ...scene, needsFunctions: true }));
