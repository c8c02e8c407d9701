import type { FollowTarget } from '@gleisfunk/domain';

import { AccountScreen } from '../../screens/account/AccountScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { RecentAlertsScreen } from '../../screens/saved/RecentAlertsScreen';
import { Stack } from '../Stack';

export type AccountParamList = {
  Account: { sheet: 'delete' } | undefined;
  /** `followTarget` is followed once the rider has signed in. */
  SignIn: { mode?: 'signIn' | 'createAccount'; followTarget?: FollowTarget } | undefined;
  RecentAlerts: undefined;
};

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="RecentAlerts" component={RecentAlertsScreen} />
  </Stack.Group>
);
