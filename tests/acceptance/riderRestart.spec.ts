import { createPrivateProject } from '../support/projects';
import { createRider } from '../support/rider';

// Guards the harness: with the earlier stores, every test of a restart would pass vacuously.
it('replaces the stores and clients of a rider on a restart', async () => {
  const rider = await createRider(await createPrivateProject());
  const { stores, firebase } = rider;

  await rider.restart();

  expect(rider.stores === stores).toBe(false);
  expect(rider.firebase === firebase).toBe(false);
});
