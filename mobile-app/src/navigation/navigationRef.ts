import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from './routeParams';

/** For views outside the navigators, such as the alert banner. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
