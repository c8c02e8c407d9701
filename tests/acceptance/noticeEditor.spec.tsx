import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedEventNotice } from '@gleisfunk/dev/seed/notices';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { signInAsModerator } from '../support/moderator';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { readDocuments } from '../support/reportData';

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openNoticeList(project) {
  const moderator = await launchApp(project);
  await signInAsModerator(project, moderator);
  fireEvent.press(await screen.findByTestId('tab-Settings'));
  fireEvent.press(await screen.findByText('Moderation'));
  await press('Notices', 'radio');
  return moderator;
}

async function openNewNotice(project) {
  const moderator = await openNoticeList(project);
  await press('New notice');
  await screen.findByLabelText('Title');
  return moderator;
}

function enterText(title, body) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent.changeText(screen.getByLabelText('Details'), body);
}

it('publishes a notice with a searched station', async () => {
  const project = await acquireSharedProject();
  await openNewNotice(project);
  enterText('Marathon', 'Viele Busse fahren anders.');
  await press('Add a station');
  fireEvent.changeText(await screen.findByLabelText('Search stations'), 'moritzplatz');
  fireEvent.press(await screen.findByText('Moritzplatz'));

  await press('Publish notice');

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
  enterText('Marathon', 'Viele Busse fahren anders.');
  await press(/All day/);
  await press('Next month');
  await press(/ 15, /, 'radio');

  await press('Publish notice');

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
});

it('edits a notice in place', async () => {
  const project = await acquireSharedProject();
  await seedEventNotice(project.firestore);
  await openNoticeList(project);
  await press(/Cup match/);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Finale');
  await press('Remove Berlin Hauptbahnhof');

  await press('Save');

  await screen.findByText('Notice saved');
  expect(await readDocuments(project, 'eventNotices')).toMatchObject([
    { texts: { de: { title: 'Finale' } }, stationIds: [STATIONS.olympiastadion] },
  ]);
});

it('deletes a notice after a confirmation', async () => {
  const project = await acquireSharedProject();
  await seedEventNotice(project.firestore);
  await openNoticeList(project);
  await press(/Cup match/);

  await press('Delete notice');
  await press('Delete');

  expect(await screen.findByText('No event notices')).toBeOnTheScreen();
});

it('previews the text while it is typed', async () => {
  await openNewNotice(await createPrivateProject());

  enterText('Marathon', 'Viele Busse fahren anders.');

  const preview = within(screen.getByTestId('notice-preview'));
  expect(preview.getByRole('heading', { name: 'Marathon' })).toBeOnTheScreen();
  expect(preview.getByText('Viele Busse fahren anders.')).toBeOnTheScreen();
});

it('returns to the German fields when only English is filled in', async () => {
  await openNewNotice(await createPrivateProject());
  await press('English', 'radio');
  enterText('Marathon', 'Many buses are diverted.');

  await press('Publish notice');

  expect(await screen.findAllByText('Fill in this field.')).toHaveLength(2);
  expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

it('names the limit of a title that is too long', async () => {
  await openNewNotice(await createPrivateProject());
  enterText('x'.repeat(81), 'Text');

  await press('Publish notice');

  expect(await screen.findByText('Shorten this to 80 characters.')).toBeOnTheScreen();
});

it('keeps the input when saving fails offline', async () => {
  const moderator = await openNewNotice(await createPrivateProject());
  enterText('Marathon', 'Viele Busse fahren anders.');
  moderator.network.disconnect();

  await press('Publish notice');

  expect(await screen.findByText(/The server can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Marathon');
});

it('asks before unsaved input is discarded', async () => {
  await openNewNotice(await createPrivateProject());
  enterText('Marathon', '');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('NoticeEditor');
});
