import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParamList } from './routeParams';

export const Stack = createNativeStackNavigator<StackParamList>();
