import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport, seedReports } from '@gleisfunk/dev/seed/reports';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { setModeratorRole } from '@gleisfunk/tools/moderator/setModeratorRole';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRegisteredRider } from '../support/accounts';
import { signInAsModerator } from '../support/moderator';
import { acquireSharedProject, createPrivateProject } from '../support/projects';
import { launchApp, renderApp } from '../support/renderApp';
import { createOnlineRider, waitUntilOnline } from '../support/reportData';
import { enterText, openTab, pressButton, selectRadio } from '../support/screenActions';
import { waitUntil } from '../support/waitUntil';

const FLAGGED_REPORT = {
  stationId: STATIONS.alexanderplatz,
  reviewStatus: 'pending',
  flagCount: 1,
};

async function openAdmin(project) {
  const moderator = await launchApp(project);
  const credentials = await signInAsModerator(project, moderator);
  await openTab('Settings');
  fireEvent.press(await screen.findByText('Moderation'));
  await screen.findByRole('radio', { name: 'Flagged' });
  return { moderator, credentials };
}

function isListed(rider, reportId) {
  return rider.stores.reports.getState().reports.some((report) => report.id === reportId);
}

async function readReport(project, reportId) {
  return (await project.firestore.doc(`reports/${reportId}`).get()).data();
}

describe('the role', () => {
  it('shows a rider neither Moderation nor a Hide button', async () => {
    const project = await createPrivateProject();
    const report = await seedReport(project.firestore, FLAGGED_REPORT);
    await waitUntilOnline(await launchApp(project));

    await openTab('Settings');
    await screen.findByText('Appearance');
    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();

    navigationRef.navigate('ReportDetail', { reportId: report.id });
    await screen.findByText('Still true?');
    expect(screen.queryByText('Hide as moderator')).not.toBeOnTheScreen();
  });

  it('is refused by the server when a rider hides a report', async () => {
    const project = await acquireSharedProject();
    const report = await seedReport(project.firestore, FLAGGED_REPORT);
    const rider = await createOnlineRider(project);

    const failure = await rider.stores.moderation.getState().moderateReport(report.id, 'hide');

    expect(failure).toBe('admin.failures.moderatorRequired');
  });

  it('shows Moderation as soon as it is granted to a signed-in rider', async () => {
    const project = await createPrivateProject();
    const { rider, account } = await createRegisteredRider(project);
    await renderApp(rider);
    await openTab('Settings');

    await setModeratorRole(project, account.email, true);

    expect(await screen.findByText('Moderation')).toBeOnTheScreen();
  });

  it('closes Moderation and drops the queue when it is revoked', async () => {
    const project = await createPrivateProject();
    await seedReport(project.firestore, FLAGGED_REPORT);
    const { moderator, credentials } = await openAdmin(project);

    await setModeratorRole(project, credentials.email, false);

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Settings'));
    expect(moderator.stores.reviewQueue.getState().reports).toEqual([]);
  });
});

describe('the queue', () => {
  it('lists hidden reports first', async () => {
    const project = await createPrivateProject();
    await seedReports(project.firestore, [
      { ...FLAGGED_REPORT, id: 'visible', flagCount: 4 },
      { ...FLAGGED_REPORT, id: 'hidden', flagCount: 5, state: 'hidden', ageMinutes: 10 },
      { stationId: STATIONS.alexanderplatz, id: 'unflagged' },
    ]);

    await openAdmin(project);

    const testIds = screen.getAllByTestId(/^review-/).map((card) => card.props.testID);
    expect(testIds).toEqual(['review-hidden', 'review-visible']);
  });

  it('shows a new flag live with comment, location, age and counts, but no author', async () => {
    const project = await createPrivateProject();
    await openAdmin(project);
    await screen.findByText('No flagged reports');

    const { id } = await seedReport(project.firestore, {
      ...FLAGGED_REPORT,
      comment: 'Door is stuck',
      authorEmoji: '🐢',
      ageMinutes: 4.5,
      confirmCount: 2,
      denyCount: 1,
      flagCount: 3,
    });

    const card = await screen.findByTestId(`review-${id}`);
    expect(card).toHaveTextContent(
      /4 min ago.*Alexanderplatz.*Door is stuck.*3 flags.*2 confirmed.*1 no longer true/,
    );
    expect(card).not.toHaveTextContent(/🐢/);
  });

  it('says that it is offline instead of empty', async () => {
    const { moderator } = await openAdmin(await createPrivateProject());

    moderator.network.disconnect();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.queryByText('No flagged reports')).not.toBeOnTheScreen();
  });

  it('keeps a report listed and says why when Keep fails offline', async () => {
    const project = await createPrivateProject();
    const { id } = await seedReport(project.firestore, FLAGGED_REPORT);
    const { moderator } = await openAdmin(project);
    moderator.network.disconnect();

    await pressButton('Keep');

    expect(await screen.findByText(/The server can’t be reached/)).toBeOnTheScreen();
    expect(screen.getByTestId(`review-${id}`)).toBeOnTheScreen();
  });
});

describe('a decision', () => {
  it('restores a report that five riders flagged, and a sixth flag changes nothing', async () => {
    const project = await acquireSharedProject();
    const { id } = await seedReport(project.firestore, { stationId: STATIONS.alexanderplatz });
    const [observer, sixthRider, ...flaggingRiders] = await Promise.all(
      Array.from({ length: 7 }, () => createOnlineRider(project)),
    );
    const flagReport = (rider) => rider.stores.outbox.getState().submitVote(id, 'flag');
    await Promise.all(flaggingRiders.map(flagReport));
    await waitUntil(() => !isListed(observer, id));
    await openAdmin(project);
    await screen.findByText('Hidden after 5 flags');

    await pressButton('Keep');
    await waitUntil(() => isListed(observer, id) && isListed(sixthRider, id));
    await flagReport(sixthRider);
    await waitUntil(async () => (await readReport(project, id)).flagCount === 6);

    expect(await readReport(project, id)).toMatchObject({ state: 'active' });
    expect(isListed(observer, id)).toBe(true);
    expect(await screen.findByText('No flagged reports')).toBeOnTheScreen();
  });

  it('does not restore an expired report', async () => {
    const project = await acquireSharedProject();
    const hiddenReport = { ...FLAGGED_REPORT, flagCount: 5, state: 'hidden', ageMinutes: 45 };
    const { id } = await seedReport(project.firestore, hiddenReport);
    await openAdmin(project);

    await pressButton('Keep');

    expect(await screen.findByText('Kept. The report had already ended.')).toBeOnTheScreen();
    expect(await readReport(project, id)).toMatchObject({ state: 'expired' });
  });

  it('removes a report from the queue and from riders after Hide is confirmed', async () => {
    const project = await acquireSharedProject();
    const { id } = await seedReport(project.firestore, FLAGGED_REPORT);
    const rider = await createOnlineRider(project);
    await openAdmin(project);

    await pressButton('Hide');
    await pressButton('Hide report');

    expect(await screen.findByText('No flagged reports')).toBeOnTheScreen();
    await waitFor(() => expect(isListed(rider, id)).toBe(false));
  });

  it('says so when another moderator has hidden the report just before Keep', async () => {
    const project = await acquireSharedProject();
    const { id } = await seedReport(project.firestore, FLAGGED_REPORT);
    const { moderator } = await openAdmin(project);
    await project.firestore
      .doc(`reports/${id}`)
      .update({ state: 'hidden', reviewStatus: 'removed' });
    await screen.findByText('No flagged reports');

    await moderator.stores.moderation.getState().moderateReport(id, 'keep');

    expect(
      await screen.findByText('Another moderator has already hidden this report.'),
    ).toBeOnTheScreen();
  });

  it('hides an unflagged report from its detail screen', async () => {
    const project = await acquireSharedProject();
    const { id } = await seedReport(project.firestore, { stationId: STATIONS.alexanderplatz });
    await openAdmin(project);
    navigationRef.navigate('ReportDetail', { reportId: id });

    await pressButton('Hide as moderator');
    await pressButton('Hide report');

    expect(await screen.findByText('Report hidden')).toBeOnTheScreen();
    expect(await readReport(project, id)).toMatchObject({ state: 'hidden' });
  });
});

it('check 12: sends no event from the moderator screens without consent', async () => {
  const { moderator } = await openAdmin(await createPrivateProject());

  await selectRadio('Notices');
  await pressButton('New notice');
  await pressButton('Add a station');
  await enterText('Search stations', 'olympiastadion');
  fireEvent.press((await screen.findAllByText('Olympiastadion'))[0]);
  await screen.findByRole('button', { name: 'Remove Olympiastadion' });

  expect(moderator.analytics.events).toEqual([]);
});
