import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@gleisfunk/domain';

import { createPrivateProject } from '../support/projects';
import { waitUntilOnline } from '../support/reportData';
import { createRider } from '../support/rider';

/** The SDK declares itself offline if a stream that it started has not answered by then. */
const SDK_ONLINE_STATE_TIMEOUT_MS = 10 * SECOND_MS;

it('stays live after reconnecting from minutes offline', async () => {
  const rider = await createRider(await createPrivateProject());
  await waitUntilOnline(rider);
  rider.network.disconnect();
  rider.clock.advance(2 * MINUTE_MS);
  rider.network.connect();
  await waitUntilOnline(rider);
  const statuses = new Set();
  rider.stores.feed.subscribe(({ status }) => statuses.add(status));

  await sleep(SDK_ONLINE_STATE_TIMEOUT_MS + SECOND_MS);

  expect(statuses).not.toContain('offline');
});
