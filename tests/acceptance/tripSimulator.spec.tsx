import { postAsOtherRider } from '@gleisfunk/dev/simulation/postAsOtherRider';
import { TripSimulator } from '@gleisfunk/dev/tripSimulator/TripSimulator';
import { act, renderAsync } from '@testing-library/react-native';
import { View } from 'react-native';

import { createPrivateProject } from '../support/projects';
import { createOnlineRider } from '../support/reportData';
import { pressButton } from '../support/screenActions';
import { getPresented, getTrip, startTrip } from '../support/tripActions';
import { waitUntil } from '../support/waitUntil';

let rider;

beforeEach(async () => {
  const project = await createPrivateProject();
  rider = await createOnlineRider(project);
  await startTrip(rider);
  const target = { projectId: project.projectId, addresses: rider.network.addresses };
  const stores = Promise.resolve(rider.stores);
  const postReport = (content) => postAsOtherRider(target, content);
  await renderAsync(
    <View>
      <TripSimulator stores={stores} deviceClock={rider.clock} postReport={postReport} />
    </View>,
  );
  await pressButton('Simulate');
});

it('rides to the next stop', async () => {
  await pressButton('Ride one stop');
  const { leg, position } = getTrip(rider);
  expect(leg.stops[position.stopIndex].name).toBe('Jannowitzbrücke');
});

it('posts a report ahead that alerts the rider', async () => {
  await pressButton('Post a report ahead');
  const notification = await act(() => waitUntil(() => getPresented(rider, 'alerts')[0]));
  expect(notification.body).toBe('Heinrich-Heine-Str. · on your route');
});
