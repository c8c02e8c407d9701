import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedEventNotice } from '@gleisfunk/dev/seed/notices';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { signInAsModerator } from '../support/moderator';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { readDocuments } from '../support/reportData';
import { openTab, pressButton, selectRadio } from '../support/screenActions';

async function openNoticeList(project) {
  const moderator = await launchApp(project);
  await signInAsModerator(project, moderator);
  await openTab('Settings');
  fireEvent.press(await screen.findByText('Moderation'));
  await selectRadio('Notices');
  return moderator;
}

async function openNewNotice(project) {
  const moderator = await openNoticeList(project);
  await pressButton('New notice');
  await screen.findByLabelText('Title');
  return moderator;
}

function enterNoticeText(title, body) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Details'), body);
}

it('publishes a notice with a searched station', async () => {
  const project = await acquireSharedProject();
  await openNewNotice(project);
  enterNoticeText('Marathon', 'Viele Busse fahren anders.');
  await pressButton('Add a station');
  fireEvent.changeText(await screen.findByLabelText('Search stations'), 'moritzplatz');
  fireEvent.press(await screen.findByText('Moritzplatz'));

  await pressButton('Publish notice');

  await screen.findByText('Showing now');
  expect(await readDocuments(project, 'eventNotices')).toMatchObject([
    {
      texts: { de: { title: 'Marathon', body: 'Viele Busse fahren anders.' } },
      stationIds: [STATIONS.moritzplatz],
    },
  ]);
});

it('lists a notice for a day of the next month as upcoming', async () => {
  await openNewNotice(await acquireSharedProject());
  enterNoticeText('Marathon', 'Viele Busse fahren anders.');
  await pressButton(/All day/);
  await pressButton('Next month');
  await selectRadio(/ 15, /);

  await pressButton('Publish notice');

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
});

it('edits a notice in place', async () => {
  const project = await acquireSharedProject();
  await seedEventNotice(project.firestore);
  await openNoticeList(project);
  await pressButton(/Cup match/);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Finale');
  await pressButton('Remove Berlin Hauptbahnhof');

  await pressButton('Save');

  await screen.findByText('Notice saved');
  expect(await readDocuments(project, 'eventNotices')).toMatchObject([
    { texts: { de: { title: 'Finale' } }, stationIds: [STATIONS.olympiastadion] },
  ]);
});

it('deletes a notice after a confirmation', async () => {
  const project = await acquireSharedProject();
  await seedEventNotice(project.firestore);
  await openNoticeList(project);
  await pressButton(/Cup match/);

  await pressButton('Delete notice');
  await pressButton('Delete');

  expect(await screen.findByText('No event notices')).toBeOnTheScreen();
});

it('previews the text while it is typed', async () => {
  await openNewNotice(await createPrivateProject());

  enterNoticeText('Marathon', 'Viele Busse fahren anders.');

  const preview = within(screen.getByTestId('notice-preview'));
  expect(preview.getByRole('heading', { name: 'Marathon' })).toBeOnTheScreen();
  expect(preview.getByText('Viele Busse fahren anders.')).toBeOnTheScreen();
});

it('returns to the German fields when only English is filled in', async () => {
  await openNewNotice(await createPrivateProject());
  await selectRadio('English');
  enterNoticeText('Marathon', 'Many buses are diverted.');

  await pressButton('Publish notice');

  expect(await screen.findAllByText('Fill in this field.')).toHaveLength(2);
  expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

it('names the limit of a title that is too long', async () => {
  await openNewNotice(await createPrivateProject());
  enterNoticeText('x'.repeat(81), 'Text');

  await pressButton('Publish notice');

  expect(await screen.findByText('Shorten this to 80 characters.')).toBeOnTheScreen();
});

it('keeps the input when saving fails offline', async () => {
  const moderator = await openNewNotice(await createPrivateProject());
  enterNoticeText('Marathon', 'Viele Busse fahren anders.');
  moderator.network.disconnect();

  await pressButton('Publish notice');

  expect(await screen.findByText(/The server can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Marathon');
});

it('asks before unsaved input is discarded', async () => {
  await openNewNotice(await createPrivateProject());
  enterNoticeText('Marathon', '');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('NoticeEditor');
});
