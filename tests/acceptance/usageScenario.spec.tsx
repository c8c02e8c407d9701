import { Platform } from 'react-native';

import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';
import { startFunctionsRecorder } from '../usage/functionsRecorder';
import { runUsageScenario } from '../usage/runUsageScenario';
import {
  cycleBackground,
  getProductionOptions,
  getUsageStorageKeys,
  readUsageTotals,
} from '../usage/usageData';

const EXPECTED_COUNTS = {
  [`deviceActive:en:${Platform.OS}`]: 1,
  'permissionAnswered:location:granted': 1,
  'permissionAnswered:notifications:granted': 1,
  'searchCompleted:result': 1,
  'reportStarted:station': 1,
  'reportSubmitted:crowding': 1,
  'outboxEntrySent:report:immediate': 1,
  'tripStarted:station:chosen': 1,
  'tripBoarded:tap': 1,
  'alertRaised:trip': 1,
  'alertOpened:trip': 1,
  'voteSubmitted:confirm': 1,
  'outboxEntrySent:vote:immediate': 1,
  'lineChanged:replacementBus': 1,
  'tripEnded:manual': 1,
  'accountChanged:signedIn': 1,
  'followChanged:station:followed': 1,
  'weeklyOptInChanged:on': 1,
  'screenViewed:map': 1,
  'screenViewed:search': 1,
  'screenViewed:station': 2,
  'screenViewed:newReport': 1,
  'screenViewed:startTrip': 1,
  'screenViewed:trip': 3,
  'screenViewed:reportDetail': 1,
  'screenViewed:changeLine': 1,
  'screenViewed:saved': 1,
  'screenViewed:badges': 1,
  'screenViewed:settings': 2,
  'screenViewed:signIn': 1,
  'screenViewed:account': 1,
  'screenViewed:line': 1,
  'screenViewed:inspectionHistory': 1,
  'screenViewed:pickReportLocation': 1,
  'screenViewed:eventNotice': 1,
  'screenViewed:recentAlerts': 1,
  'screenViewed:notificationSettings': 1,
  'screenViewed:usageStatistics': 1,
  'screenViewed:usageCatalog': 1,
  'screenViewed:about': 4,
  'screenViewed:admin': 4,
};

describe('with the stand-in', () => {
  it('check 12: counts zero events on every screen, a trip and a report without consent', async () => {
    const project = await createPrivateProject();
    const rider = await launchApp(project, { isOnboarded: false });

    const unvisitedRoutes = await runUsageScenario(rider, project, { hasConsent: false });

    expect(unvisitedRoutes).toEqual([]);
    expect(rider.analytics.events).toEqual([]);
  });

  it('check 12: counts the same scenario exactly with consent', async () => {
    const project = await createPrivateProject();
    const rider = await launchApp(project, { isOnboarded: false });

    await runUsageScenario(rider, project, { hasConsent: true });

    expect(rider.analytics.getCounts()).toEqual(EXPECTED_COUNTS);
  });
});

describe('with the production adapter', () => {
  it('check 12: makes zero usage requests and stores nothing without consent', async () => {
    const project = await createPrivateProject();
    const recorder = await startFunctionsRecorder();
    const rider = await launchApp(project, {
      isOnboarded: false,
      ...getProductionOptions(recorder),
    });

    await runUsageScenario(rider, project, { hasConsent: false });
    await cycleBackground(rider);

    expect(recorder.getRequests('getServerTime')).not.toEqual([]);
    expect(recorder.getRequests('recordUsageBatch')).toEqual([]);
    expect(getUsageStorageKeys(rider)).toEqual([]);
  });

  it('check 12: delivers the exact counts to the totals in one request with consent', async () => {
    const project = await acquireSharedProject();
    const recorder = await startFunctionsRecorder();
    const rider = await launchApp(project, {
      isOnboarded: false,
      ...getProductionOptions(recorder),
    });

    await runUsageScenario(rider, project, { hasConsent: true });
    await cycleBackground(rider);
    await waitUntil(() => Object.keys(rider.stores.usage.getState().pendingCounts).length === 0);

    expect(recorder.getRequests('recordUsageBatch')).toHaveLength(1);
    expect(await readUsageTotals(project)).toEqual(EXPECTED_COUNTS);
  });
});
