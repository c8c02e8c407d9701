import { createPrivateProject } from '../support/projects';
import { waitUntilOnline } from '../support/reportData';
import { startRequestRecorder } from '../support/requestRecorder';
import { createRider } from '../support/rider';

it('sends no Firebase SDK heartbeat header to Auth, Firestore or Functions', async () => {
  const recorder = await startRequestRecorder();
  const rider = await createRider(await createPrivateProject(), { addresses: recorder.addresses });

  await waitUntilOnline(rider);

  const sentText = recorder.getSentBytes().toString();
  expect(sentText).toContain('accounts:signUp');
  expect(sentText.match(/x-firebase-client:.*/gi)).toBeNull();
});
