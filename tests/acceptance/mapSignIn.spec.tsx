import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { screen, waitFor } from '@testing-library/react-native';

import { startRefusingAuthServer } from '../stores/testing/refusingAuthServer';
import { addCleanup } from '../support/cleanup';
import { createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

async function launchWithRefusingAuth() {
  const onRequest = jest.fn();
  const auth = await startRefusingAuthServer(onRequest);
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  addCleanup(() => warn.mockRestore());

  const project = await createPrivateProject();
  await seedReport(project.firestore, { stationId: STATIONS.alexanderplatz });
  await launchApp(project, { addresses: { auth } });
  await screen.findByText('Couldn’t sign you in');
  return onRequest;
}

it('shows a refused sign-in on a map that still lists reports', async () => {
  await launchWithRefusingAuth();

  expect(await screen.findByRole('button', { name: 'Alexanderplatz, 1 report' })).toBeOnTheScreen();
});

it('repeats the sign-in on "Try again"', async () => {
  const onRequest = await launchWithRefusingAuth();
  onRequest.mockClear();

  await pressButton('Try again');

  await waitFor(() => expect(onRequest).toHaveBeenCalledTimes(1));
});
