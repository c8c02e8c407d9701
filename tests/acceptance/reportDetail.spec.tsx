import { seedReport } from '@gleisfunk/dev/seed/reports';
import { MINUTE_MS } from '@gleisfunk/domain';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { screen } from '@testing-library/react-native';

import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import { ALEXANDERPLATZ_ID, readDocuments, waitUntilOnline } from '../support/reportData';
import { pressButton } from '../support/screenActions';
import { advanceTime } from '../support/tripActions';
import { publishReport, waitForDocument } from './testing/reportSteps';

async function openSeededReport(fields?) {
  const project = await createPrivateProject();
  const report = await seedReport(project.firestore, { stationId: ALEXANDERPLATZ_ID, ...fields });
  const rider = await launchApp(project);
  await waitUntilOnline(rider);
  await rider.stores.clock.getState().waitForSynchronization();
  navigationRef.navigate('ReportDetail', { reportId: report.id });
  await screen.findByText('Still true?');
  return { project, rider, reference: project.firestore.doc(`reports/${report.id}`) };
}

async function publishOwnReport(project) {
  const rider = await launchApp(project);
  const reportId = await publishReport(rider);
  return { rider, reportId };
}

it('shows markup, a placeholder and a URL in a comment as plain text', async () => {
  const comment = '<b>%{count}</b> **late** https://example.com/?a=$1';

  await openSeededReport({ comment });

  expect(screen.getByText(comment)).toBeOnTheScreen();
});

it('updates the age as time passes', async () => {
  const { rider } = await openSeededReport({ ageMinutes: 2 });

  advanceTime(rider, 5 * MINUTE_MS);

  expect(await screen.findByText('7 min ago')).toBeOnTheScreen();
});

it.each([
  ['Confirm', 'confirm'],
  ['No longer true', 'deny'],
])('stores a tap on "%s" as a vote of kind %s', async (label, kind) => {
  const { project } = await openSeededReport();

  await pressButton(label);

  const vote = await waitForDocument(project, 'votes');
  expect(vote.kind).toBe(kind);
});

it('shows an offline vote as pending, with the time of the last update', async () => {
  const { rider } = await openSeededReport();
  rider.network.disconnect();

  await pressButton('Confirm');

  expect(await screen.findByText(/goes out as soon as you’re connected/)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline – last updated \d\d:\d\d$/)).toBeOnTheScreen();
});

it('removes a flagged report for the rider who flagged it', async () => {
  const { rider } = await openSeededReport();

  await pressButton('Flag');
  await screen.findByText('Flag this report?');
  await pressButton('Flag');

  expect(await screen.findByText('Thanks for flagging')).toBeOnTheScreen();
  expect(rider.stores.reports.getState().reports).toEqual([]);
});

it('says that the open report has expired, also offline', async () => {
  const { rider } = await openSeededReport({ ageMinutes: 25 });
  rider.network.disconnect();

  advanceTime(rider, 6 * MINUTE_MS);

  expect(await screen.findByText('This report has expired')).toBeOnTheScreen();
});

it.each([
  ['resolved', 'No longer current'],
  ['hidden', 'This report is no longer available'],
])('says that the open report has become %s', async (state, expectedText) => {
  const { reference } = await openSeededReport();

  await reference.update({ state });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps Confirm disabled on an own report after a restart', async () => {
  const { rider, reportId } = await publishOwnReport(await createPrivateProject());

  await rider.restart();
  await renderApp(rider);
  navigationRef.navigate('ReportDetail', { reportId });

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('lets the author withdraw a report', async () => {
  const project = await acquireSharedProject();
  const { reportId } = await publishOwnReport(project);
  navigationRef.navigate('ReportDetail', { reportId });
  await screen.findByText('This is your report');

  await pressButton('Withdraw report');
  await screen.findByText('Withdraw your report?');
  await pressButton('Withdraw report');

  expect(await screen.findByText('Report withdrawn')).toBeOnTheScreen();
  expect(await readDocuments(project, 'reports')).toMatchObject([{ state: 'resolved' }]);
});
