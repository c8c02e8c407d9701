import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { MINUTE_MS } from '@gleisfunk/domain';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { ALEXANDERPLATZ_ID, createReportContent, readDocuments } from '../support/reportData';
import { pressButton, selectRadio } from '../support/screenActions';
import { advanceTime } from '../support/tripActions';
import { waitUntil } from '../support/waitUntil';
import { launchOnlineApp } from './testing/launchOnlineApp';
import { publishReport, waitForDocument } from './testing/reportSteps';

let project;
let rider;

beforeEach(async () => {
  ({ project, rider } = await launchOnlineApp());
  navigationRef.navigate('Station', { stationId: ALEXANDERPLATZ_ID });
  await pressButton('New report');
});

async function sendAndReadReport() {
  await pressButton('Send report');
  return waitForDocument(project, 'reports');
}

async function typeDelay(text) {
  await selectRadio('Delay');
  await selectRadio('Other');
  fireEvent.changeText(await screen.findByLabelText('Minutes'), text);
}

async function exhaustReportQuota() {
  for (let reportCount = 0; reportCount < 6; reportCount++) {
    await publishReport(rider);
  }
}

function waitForStationScreen() {
  return waitUntil(() => navigationRef.getCurrentRoute().name === 'Station');
}

it('check 9: publishes an offline report with its original time after a reconnect', async () => {
  rider.network.disconnect();
  await selectRadio('Crowding');
  await pressButton('Send report');
  await waitForStationScreen();
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

  rider.clock.advance(9.2 * MINUTE_MS);
  rider.network.connect();

  expect(await screen.findByRole('button', { name: /^Crowding, 9 min ago/ })).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

describe('a report that has waited offline for 16 minutes', () => {
  beforeEach(async () => {
    rider.network.disconnect();
    await selectRadio('Crowding');
    await pressButton('Send report');
    await waitForStationScreen();
    await act(() => advanceTime(rider, 16 * MINUTE_MS));
  });

  it('is shown with an unknown delivery', async () => {
    expect(await screen.findByText('Delivery unknown')).toBeOnTheScreen();
  });

  it('does not block an equal report', async () => {
    await pressButton('New report');
    await selectRadio('Crowding');

    await pressButton('Send report');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });
});

describe('the withdrawal of a report that is waiting to be sent', () => {
  beforeEach(async () => {
    rider.network.disconnect();
    await selectRadio('Crowding');
    await pressButton('Send report');
    await waitForStationScreen();
    await pressButton('Withdraw report');
    await screen.findByText('Withdraw your report?');
  });

  it('removes the report', async () => {
    await pressButton('Withdraw report');

    expect(screen.queryByText('Waiting to send')).toBeNull();
    expect(rider.stores.outbox.getState().entries).toEqual([]);
  });

  it('can still be confirmed after the report has gone out', async () => {
    rider.network.connect();

    await waitFor(() => expect(screen.queryByText('Waiting to send')).toBeNull());

    expect(screen.getByText('Withdraw your report?')).toBeOnTheScreen();
  });
});

it('does not read "No reports" below a report that is waiting to be sent', async () => {
  rider.network.disconnect();
  await selectRadio('Crowding');

  await pressButton('Send report');

  await waitForStationScreen();
  await screen.findByText('Waiting to send');
  expect(screen.queryByText('No reports')).toBeNull();
});

it('stores every input', async () => {
  await selectRadio('Delay');
  await selectRadio('U-Bahn U8');
  await selectRadio('Hermannstr.');
  await selectRadio('10');
  fireEvent.changeText(screen.getByLabelText('Add a comment'), ' Door stuck ');

  expect(await sendAndReadReport()).toMatchObject({
    type: 'delay',
    stationId: ALEXANDERPLATZ_ID,
    lineId: 'subway:U8',
    direction: STATIONS.hermannstrasse,
    delayMin: 10,
    comment: 'Door stuck',
  });
});

it('returns to the station after sending', async () => {
  await selectRadio('Crowding');

  await pressButton('Send report');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Station'));
});

it('reads a delay typed as " 05 " as 5 minutes', async () => {
  await typeDelay(' 05 ');

  expect(await sendAndReadReport()).toMatchObject({ delayMin: 5 });
});

it('names the allowed range for a delay typed as "2,5"', async () => {
  await typeDelay('2,5');

  expect(await screen.findByText('Enter a whole number from 1 to 180.')).toBeOnTheScreen();
});

it('asks for the type if none is chosen', async () => {
  await pressButton('Send report');

  expect(await screen.findByText('Choose what’s happening.')).toBeOnTheScreen();
});

it('keeps the form and asks the rider to wait at the 7th report in an hour', async () => {
  await exhaustReportQuota();

  await selectRadio('Crowding');
  await pressButton('Send report');

  expect(await screen.findByText('Please wait before reporting again')).toBeOnTheScreen();
  expect(await readDocuments(project, 'reports')).toHaveLength(6);
});

it('shows the refusal of a report whose form was closed while sending', async () => {
  await exhaustReportQuota();
  await selectRadio('Crowding');
  const closeButton = screen.getByRole('button', { name: 'Close' });

  await pressButton('Send report');
  fireEvent.press(closeButton);

  await waitForStationScreen();
  expect(await screen.findByText('Please wait before reporting again')).toBeOnTheScreen();
});

it('shows the pending report at its station after the location was changed', async () => {
  rider.network.disconnect();
  await selectRadio('Crowding');
  await pressButton(/Change/);
  fireEvent.changeText(await screen.findByLabelText('Search stations'), 'stadtmitte');
  fireEvent.press(await screen.findByTestId(`station-row-${STATIONS.stadtmitte}`));

  await pressButton('Send report');

  await waitForStationScreen();
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

it('offers to confirm an equal report instead of sending a second one', async () => {
  const report = await seedReport(project.firestore, {
    type: 'crowding',
    stationId: ALEXANDERPLATZ_ID,
  });
  await selectRadio('Crowding');

  await pressButton('Confirm it');

  const vote = await waitForDocument(project, 'votes');
  expect(vote).toMatchObject({ reportId: report.id, kind: 'confirm' });
});

it('warns of an equal report that is still waiting to be sent', async () => {
  rider.network.disconnect();
  const content = createReportContent({ type: 'crowding' });
  await rider.stores.outbox.getState().submitReport(randomUUID(), content);

  await selectRadio('Crowding');

  expect(await screen.findByText(/^You’ve already reported this/)).toBeOnTheScreen();
});

it('opens the point picker at the location of the report', async () => {
  navigationRef.setParams({ location: { stationId: STATIONS.hermannplatz } });
  await pressButton(/Hermannplatz/);

  await pressButton(/^Pick a point on the map/);

  expect(await screen.findByText('Near Hermannplatz')).toBeOnTheScreen();
});

it('asks before it discards a comment', async () => {
  fireEvent.changeText(await screen.findByLabelText('Add a comment'), 'Door stuck');
  await screen.findByText('10/200');

  await pressButton('Close');

  expect(await screen.findByText('Discard this report?')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('NewReport');
});
