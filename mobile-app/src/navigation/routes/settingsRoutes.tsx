import { EventNoticeScreen } from '../../screens/notices/EventNoticeScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { LicenseScreen } from '../../screens/settings/LicenseScreen';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import { NotificationSettingsScreen } from '../../screens/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { Stack } from '../Stack';

export type SettingsParamList = {
  NotificationSettings: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
  License: { packageName: string };
  EventNotice: { noticeId: string };
};

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Screen name="License" component={LicenseScreen} />
    <Stack.Screen name="EventNotice" component={EventNoticeScreen} />
  </Stack.Group>
);
