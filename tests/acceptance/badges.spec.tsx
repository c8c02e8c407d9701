import { seedBadgeProgress, seedProfile, seedWeeklyScore } from '@gleisfunk/dev/seed/accounts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCredentials, createRegisteredRider } from '../support/accounts';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import { createOnlineRider, waitForEmptyOutbox } from '../support/reportData';
import { enterText, openTab, pressButton } from '../support/screenActions';
import { waitUntil } from '../support/waitUntil';
import { publishReport } from './testing/reportSteps';

const OPT_IN_SWITCH = { name: 'Show me in the weekly list' };

async function openBadges(project, reliablePoints) {
  const { rider, account } = await createRegisteredRider(project);
  await seedBadgeProgress(project.firestore, account.userId, reliablePoints);
  await waitUntil(() => rider.stores.badges.getState().progress.reliablePoints === reliablePoints);
  rider.stores.badges.getState().dismissCelebration();
  await renderApp(rider);
  await openTab('Badges');
  await screen.findByText('Your tier');
  return { rider, account };
}

async function confirmAsNewRider(project, reportId) {
  const voter = await createOnlineRider(project);
  await voter.stores.outbox.getState().submitVote(reportId, 'confirm');
  await waitForEmptyOutbox(voter);
}

function getRankingLabels() {
  return screen.queryAllByLabelText(/^Rank /).map((row) => row.props['aria-label']);
}

it('check 5: two confirmations give the author a point, and 5 points show the Anchor tier', async () => {
  const project = await acquireSharedProject();
  const { rider } = await openBadges(project, 4);
  expect(screen.getByText('4 reliable reports')).toBeOnTheScreen();
  expect(screen.getByLabelText('Anchor, unlocks at 5 points')).toBeOnTheScreen();
  const reportId = await publishReport(rider);

  await confirmAsNewRider(project, reportId);
  await confirmAsNewRider(project, reportId);

  expect(await screen.findByText('New badge!')).toBeOnTheScreen();
  await pressButton('Continue');
  expect(await screen.findByText('5 reliable reports')).toBeOnTheScreen();
  expect(screen.getByTestId('current-tier')).toHaveTextContent('Anchor');
  expect(screen.getByLabelText(/^Anchor, earned on \w+ \d+$/)).toBeOnTheScreen();
});

it('shows the progress to the next tier and how points are earned', async () => {
  await openBadges(await createPrivateProject(), 40);

  expect(screen.getByTestId('current-tier')).toHaveTextContent('Buoy');
  expect(
    screen.getByRole('progressbar', { name: '60 more to Harbor Crane' }),
  ).toHaveAccessibilityValue({ now: 20 });
  expect(screen.getByText('2 riders confirm it')).toBeOnTheScreen();
});

it('names no next tier at 300 points', async () => {
  await openBadges(await createPrivateProject(), 300);

  expect(screen.getByTestId('current-tier')).toHaveTextContent('Landmark Hall');
  expect(screen.getByText(/^You’ve reached the highest tier/)).toBeOnTheScreen();
});

it('tells an anonymous rider what an account adds, then shows the points earned before', async () => {
  const project = await createPrivateProject();
  const rider = await launchApp(project);
  await seedBadgeProgress(project.firestore, await rider.getUserId(), 3);
  const { email, password } = createCredentials();

  await openTab('Badges');
  await screen.findByText('What an account adds');
  await pressButton('Create account');
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Create account');

  expect(await screen.findByText('3 reliable reports')).toBeOnTheScreen();
});

it('marks the rider in the weekly list after an opt-in, and removes them on an opt-out', async () => {
  const project = await acquireSharedProject();
  await seedProfile(project.firestore, 'other-rider', { emoji: '🐙', weeklyOptIn: true });
  await seedWeeklyScore(project.firestore, 'other-rider', 7);
  const { account } = await openBadges(project, 1);
  await seedWeeklyScore(project.firestore, account.userId, 1);
  await waitFor(() => expect(getRankingLabels()).toEqual(['Rank 1, 🐙, 7 points']));

  fireEvent.press(screen.getByRole('switch', OPT_IN_SWITCH));
  expect(await screen.findByLabelText('Rank 2, You, 1 point')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('switch', OPT_IN_SWITCH));
  await waitFor(() => expect(getRankingLabels()).toEqual(['Rank 1, 🐙, 7 points']));
});

it('offers a retry if the weekly list cannot be loaded', async () => {
  const { rider } = await createRegisteredRider(await acquireSharedProject());
  rider.network.proxies.functions.setMode('refuse');
  await renderApp(rider);
  await openTab('Badges');
  await screen.findByText('You’re offline');

  rider.network.proxies.functions.setMode('forward');
  await pressButton('Try again');

  expect(await screen.findByText('Nobody here yet')).toBeOnTheScreen();
});

it('check 12: creating an account, reaching a tier and signing out count nothing without consent', async () => {
  const { rider } = await openBadges(await createPrivateProject(), 5);

  await rider.stores.account.getState().signOut();

  expect(rider.analytics.events).toEqual([]);
});
