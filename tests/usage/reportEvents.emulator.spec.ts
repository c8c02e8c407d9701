import { MINUTE_MS } from '@gleisfunk/domain';
import { randomUUID } from 'node:crypto';

import { acquireSharedProject, createPrivateProject, type TestProject } from '../support/projects';
import { createOnlineRider, createReportContent, waitForEmptyOutbox } from '../support/reportData';

async function createConsentingRider(project: TestProject) {
  const rider = await createOnlineRider(project);
  rider.stores.usage.getState().setConsent(true);
  return rider;
}

it.each([
  [5, { 'outboxEntrySent:report:delayed': 1 }],
  [16, { 'outboxEntryDropped:report': 1, 'reportRefused:tooOld': 1 }],
])(
  'counts the outcome of a report that waited offline for %d minutes',
  async (minuteCount, expected) => {
    const rider = await createConsentingRider(await createPrivateProject());
    rider.network.disconnect();
    await rider.stores.outbox.getState().submitReport(randomUUID(), createReportContent());
    rider.clock.advance(minuteCount * MINUTE_MS);

    rider.network.connect();
    await waitForEmptyOutbox(rider);

    expect(rider.analytics.getCounts()).toMatchObject({ 'reportSubmitted:delay': 1, ...expected });
  },
);

it('counts a withdrawn report', async () => {
  const rider = await createConsentingRider(await acquireSharedProject());
  const reportId = randomUUID();
  await rider.stores.outbox.getState().submitReport(reportId, createReportContent());
  await waitForEmptyOutbox(rider);

  await rider.stores.activity.getState().withdrawReport(reportId);

  expect(rider.analytics.getCounts()).toMatchObject({ reportWithdrawn: 1 });
});
