import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './routes/accountRoutes';
import type { AdminParamList } from './routes/adminRoutes';
import type { MapParamList } from './routes/mapRoutes';
import type { ReportParamList } from './routes/reportRoutes';
import type { SettingsParamList } from './routes/settingsRoutes';
import type { TripParamList } from './routes/tripRoutes';
import type { UsageParamList } from './routes/usageRoutes';

export type TabParamList = {
  Map: undefined;
  Trip: undefined;
  Saved: undefined;
  Badges: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AdminParamList &
  MapParamList &
  ReportParamList &
  SettingsParamList &
  TripParamList &
  UsageParamList;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
