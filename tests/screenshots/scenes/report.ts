import { seedReport, type ReportSeed } from '@gleisfunk/dev/seed/reports';

import { ALEXANDERPLATZ_ID } from '../../support/reportData';
import type { Scene } from '../Scene';
import { pressButton, setFeedStatus } from '../sceneActions';

const REPORT_ID = '5d0c7f0e-3a52-4c8e-9d0a-6f1f4b7a2c11';
const U8_SOUTHBOUND = { lineId: 'subway:U8', direction: 'de:11000:900079221' };
const TEMPELHOFER_FELD = { point: { lat: 52.474, lon: 13.403 } };
const FORM_PARAMS = { source: 'station', location: { stationId: ALEXANDERPLATZ_ID } } as const;
const DELAY_FORM_PARAMS = { ...FORM_PARAMS, ...U8_SOUTHBOUND, type: 'delay' } as const;

function seedDelay(fields?: ReportSeed): Scene['seed'] {
  return async ({ firestore }) => {
    await seedReport(firestore, {
      ...U8_SOUTHBOUND,
      id: REPORT_ID,
      stationId: 'de:11000:900100008',
      delayMin: 8,
      comment: 'Standing in the tunnel, driver says a door is stuck.',
      authorEmoji: '🐢',
      ageMinutes: 2,
      confirmCount: 2,
      ...fields,
    });
  };
}

function showDetail(expectedText: string): Scene['show'] {
  return async ({ page, navigate }) => {
    await navigate('ReportDetail', { reportId: REPORT_ID });
    await page.getByText(expectedText, { exact: true }).waitFor();
  };
}

const showOwnDetail: Scene['show'] = async (context) => {
  await context.preview.evaluate(
    ({ stores }, reportId) => stores.activity.getState().recordAction(reportId, 'author'),
    REPORT_ID,
  );
  await showDetail('This is your report')(context);
};

const showPendingReport: Scene['show'] = async ({ page, navigate, goOffline }) => {
  await navigate('Station', { stationId: ALEXANDERPLATZ_ID });
  await navigate('NewReport', DELAY_FORM_PARAMS);
  await goOffline();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('Waiting to send').last().waitFor();
};

export const scenes: Scene[] = [
  {
    name: 'new-report',
    readmeVariant: 'light',
    async show({ page, navigate }) {
      await navigate('NewReport', DELAY_FORM_PARAMS);
      await page.getByRole('radio', { name: '10', exact: true }).click();
    },
  },
  {
    name: 'new-report-invalid',
    async show({ page, navigate }) {
      await navigate('NewReport', { source: 'map', type: 'delay' });
      await page.getByRole('radio', { name: 'Other' }).click();
      await page.getByRole('textbox', { name: 'Minutes' }).fill('181');
      await page.getByRole('button', { name: 'Send report' }).click();
    },
  },
  {
    name: 'new-report-equal',
    seed: seedDelay({ stationId: ALEXANDERPLATZ_ID }),
    async show({ page, navigate }) {
      await navigate('NewReport', DELAY_FORM_PARAMS);
      await page.getByText('Already reported').waitFor();
    },
  },
  {
    name: 'new-report-discard',
    async show({ page, navigate }) {
      await navigate('NewReport', FORM_PARAMS);
      await page.getByRole('textbox', { name: 'Add a comment' }).fill('Elevator is out');
      await page.getByRole('button', { name: 'Close' }).click();
      await page.getByText('Discard this report?').waitFor();
    },
  },
  { name: 'report-pending', show: showPendingReport },
  {
    name: 'report-pending-withdraw',
    async show(context) {
      await showPendingReport(context);
      await pressButton(context, 'Withdraw report');
      await context.page.getByText('Withdraw your report?').waitFor();
    },
  },
  {
    name: 'report-overdue',
    async show(context) {
      await showPendingReport(context);
      await context.preview.evaluate(({ clock }) => clock.advance(16 * 60_000));
      await context.page.getByText('Delivery unknown').last().waitFor();
    },
  },
  {
    name: 'report-pending-point',
    async show({ page, navigate, goOffline }) {
      await page.getByText('No reports').waitFor();
      await navigate('NewReport', { source: 'map', type: 'delay', location: TEMPELHOFER_FELD });
      await goOffline();
      await page.getByRole('button', { name: 'Send report' }).click();
      await page.getByText('Not sent yet').waitFor();
    },
  },
  {
    name: 'new-report-equal-pending',
    async show({ page, navigate, goOffline }) {
      await goOffline();
      await navigate('NewReport', { ...DELAY_FORM_PARAMS, source: 'map' });
      await page.getByRole('button', { name: 'Send report' }).click();
      await page.getByTestId('station-screen').waitFor();
      await navigate('NewReport', DELAY_FORM_PARAMS);
      await page.getByText('You’ve already reported this').waitFor();
    },
  },
  { name: 'report-detail', seed: seedDelay(), show: showDetail('Still true?') },
  {
    name: 'report-detail-own',
    seed: seedDelay({ type: 'inspection', delayMin: null, comment: null, confirmCount: 0 }),
    show: showOwnDetail,
  },
  {
    name: 'report-detail-withdraw',
    seed: seedDelay(),
    async show(context) {
      await showOwnDetail(context);
      await pressButton(context, 'Withdraw report');
      await context.page.getByText('Withdraw your report?').waitFor();
    },
  },
  {
    name: 'report-detail-loading',
    async show(context) {
      await setFeedStatus(context, 'connecting');
      await context.navigate('ReportDetail', { reportId: REPORT_ID });
    },
  },
  {
    name: 'report-detail-unavailable',
    async show(context) {
      await context.goOffline();
      await showDetail('You’re offline')(context);
    },
  },
  {
    name: 'report-detail-resolved',
    seed: seedDelay({ state: 'resolved' }),
    show: showDetail('No longer current'),
  },
  {
    name: 'report-detail-offline-vote',
    seed: seedDelay({ stationId: null, pointLat: 52.511, pointLon: 13.416, denyCount: 1 }),
    async show(context) {
      await showDetail('Still true?')(context);
      await context.goOffline();
      await context.page.getByRole('button', { name: 'Confirm', exact: true }).click();
    },
  },
  {
    name: 'report-detail-flag',
    seed: seedDelay(),
    async show(context) {
      await showDetail('Still true?')(context);
      await context.page.getByRole('button', { name: 'Flag' }).click();
      await context.page.getByText('Flag this report?').waitFor();
    },
  },
  {
    name: 'report-detail-expired',
    seed: seedDelay({ ageMinutes: 60 }),
    show: showDetail('This report has expired'),
  },
  {
    name: 'report-detail-hidden',
    seed: seedDelay({ state: 'hidden' }),
    show: showDetail('This report is no longer available'),
  },
];
