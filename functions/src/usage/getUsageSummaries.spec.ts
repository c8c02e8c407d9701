import { writeUsageTotals } from '@gleisfunk/dev/seed/usageTotals';
import type { DailyUsageCounts } from '@gleisfunk/domain';

import { createPrivateProject } from '../../../tests/support/projects';
import { NOW } from '../../testing/fixtures';
import { getUsageSummaries } from './getUsageSummaries';

const TODAY = '2026-07-08';
const TRIP_KEY = 'tripStarted:station:open';

async function loadSummaries(totals: DailyUsageCounts) {
  const { firestore } = await createPrivateProject();
  await writeUsageTotals(firestore, totals);
  return getUsageSummaries({ firestore, now: NOW });
}

it('sums the last 7 and the last 30 days', async () => {
  const summaries = await loadSummaries({
    '2026-06-08': { [TRIP_KEY]: 5000 },
    '2026-06-09': { [TRIP_KEY]: 100 },
    [TODAY]: { [TRIP_KEY]: 5 },
  });
  expect([summaries[7].series.trips.total, summaries[30].series.trips.total]).toEqual([5, 105]);
});

it('reads the first day of the comparison period', async () => {
  const summaries = await loadSummaries({
    '2026-05-10': { [TRIP_KEY]: 10 },
    '2026-06-09': { [TRIP_KEY]: 15 },
  });
  expect(summaries[30].series.trips.change).toBe(0.5);
});

it('returns the same response for a count of 1 and a count of 4', async () => {
  expect(await loadSummaries({ [TODAY]: { [TRIP_KEY]: 1 } })).toEqual(
    await loadSummaries({ [TODAY]: { [TRIP_KEY]: 4 } }),
  );
});
