import { ChangeLineScreen } from '../../screens/trip/ChangeLineScreen';
import { StartTripScreen } from '../../screens/trip/StartTripScreen';
import { Stack } from '../Stack';

export type TripParamList = {
  /** `lineId` narrows the list; together with `direction` it preselects a platform. */
  StartTrip: { stationId: string; lineId?: string; direction?: string };
  ChangeLine: undefined;
};

export const tripRoutes = (
  <Stack.Group>
    <Stack.Screen name="StartTrip" component={StartTripScreen} />
    <Stack.Screen name="ChangeLine" component={ChangeLineScreen} />
  </Stack.Group>
);
