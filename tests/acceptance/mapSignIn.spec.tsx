import { STATIONS } from '@gleisfunk/dev/seed/berlin';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { addCleanup } from '../support/cleanup';
import { createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

/** Answers as Firebase Authentication does when anonymous sign-in is disabled. */
async function launchWithRefusingAuth() {
  const onRequest = jest.fn();
  const server = createServer((_request, response) => {
    onRequest();
    response.writeHead(400, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify({ error: { code: 400, message: 'ADMIN_ONLY_OPERATION' } }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  addCleanup(() => {
    server.close();
    warn.mockRestore();
  });

  const project = await createPrivateProject();
  await seedReport(project.firestore, { stationId: STATIONS.alexanderplatz });
  const { port } = server.address() as AddressInfo;
  await launchApp(project, { addresses: { auth: { host: '127.0.0.1', port } } });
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
