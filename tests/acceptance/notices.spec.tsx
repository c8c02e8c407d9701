import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedEventNotice } from '@gleisfunk/dev/seed/notices';
import { findLeg } from '@gleisfunk/domain';
import { createNoticeDraft } from '@gleisfunk/domain/src/testing/fixtures';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import { openTab } from '../support/screenActions';
import { advanceTime } from '../support/tripActions';
import { waitUntil } from '../support/waitUntil';

const TITLE = 'Cup match at Olympiastadion';

function createGermanTexts(title) {
  return createNoticeDraft({ texts: { de: { title, body: 'Es wird voll.' } } }).texts;
}

async function launchWithNotices(...notices) {
  const project = await createPrivateProject();
  const noticeIds = await Promise.all(
    notices.map((fields) => seedEventNotice(project.firestore, fields)),
  );
  const rider = await launchApp(project);
  await waitUntil(() => rider.stores.notices.getState().status === 'live');
  return { project, rider, noticeIds };
}

function setTime(rider, isoTime) {
  advanceTime(rider, Date.parse(isoTime) - rider.stores.clock.getState().getNow());
}

it('shows a banner with the ticket reminder on the map', async () => {
  await launchWithNotices({});

  expect(await screen.findByRole('button', { name: TITLE })).toHaveTextContent(/valid ticket/);
});

it('opens the notice with its text, its stations and the ticket reminder', async () => {
  await launchWithNotices({});

  fireEvent.press(await screen.findByText(TITLE));

  expect(await screen.findByText(/Expect crowds on the U2/)).toBeOnTheScreen();
  expect(screen.getByText('Berlin Hauptbahnhof')).toBeOnTheScreen();
  expect(screen.getByText('Always travel with a valid ticket.')).toBeOnTheScreen();
});

it('falls back to German without a translation', async () => {
  await launchWithNotices({ texts: createGermanTexts('Marathon in Mitte') });

  expect(await screen.findByText('Marathon in Mitte')).toBeOnTheScreen();
});

it('reaches every notice of a day with three', async () => {
  const titles = ['Event A', 'Event B', 'Event C'];
  await launchWithNotices(...titles.map((title) => ({ texts: createGermanTexts(title) })));

  fireEvent.press(await screen.findByLabelText('2 more notices'));

  await screen.findByText('Also today');
  expect(screen.getAllByText(/^Event [ABC]$/)).toHaveLength(3);
});

it.each([
  ['the change to summer time', '2040-03-24', '2040-03-23T23:00Z', '2040-03-25T02:00Z'],
  ['the change to winter time', '2040-10-27', '2040-10-26T22:00Z', '2040-10-28T03:00Z'],
])('shows from midnight to 04:00 across %s', async (_name, date, start, end) => {
  const { rider } = await launchWithNotices({ date });
  const getMinuteBefore = (isoTime) => new Date(Date.parse(isoTime) - 60_000).toISOString();

  for (const [isoTime, bannerCount] of [
    [getMinuteBefore(start), 0],
    [start, 1],
    [getMinuteBefore(end), 1],
    [end, 0],
  ]) {
    setTime(rider, isoTime);
    await waitFor(() => expect(screen.queryAllByText(TITLE)).toHaveLength(bannerCount));
  }
});

it.each([
  ['an affected station', 1, STATIONS.olympiastadion],
  ['another station', 0, STATIONS.alexanderplatz],
])('on %s, the banner count is %i', async (_name, bannerCount, stationId) => {
  await launchWithNotices({});

  navigationRef.navigate('Station', { stationId });

  await screen.findByText('Inspection history');
  expect(screen.queryAllByText(TITLE)).toHaveLength(bannerCount);
});

it('shows on a trip through an affected station, after a restart offline', async () => {
  const { rider } = await launchWithNotices(
    { stationIds: [STATIONS.moritzplatz] },
    { texts: createGermanTexts('Anderswo') },
  );
  const boarding = { ...U8_SOUTHBOUND, stationId: STATIONS.alexanderplatz };
  const leg = findLeg(boarding, rider.stores.timetable.getState().index);
  await rider.stores.trip.getState().startTrip({ leg, nextLeg: null }, 'station');

  await rider.restart(() => rider.network.disconnect());
  await renderApp(rider);
  await openTab('Trip');

  await screen.findByText('End trip');
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Anderswo')).not.toBeOnTheScreen();
});

it('says that an open notice has ended when it is deleted', async () => {
  const { project, noticeIds } = await launchWithNotices({});
  fireEvent.press(await screen.findByText(TITLE));
  await screen.findByText('Affected stations');

  await project.firestore.doc(`eventNotices/${noticeIds[0]}`).delete();

  expect(await screen.findByText('This notice has ended')).toBeOnTheScreen();
});
