import { STATIONS, U8_SOUTHBOUND } from '@gleisfunk/dev/seed/berlin';
import { seedInspectionStats } from '@gleisfunk/dev/seed/inspectionStats';
import { seedEventNotice } from '@gleisfunk/dev/seed/notices';
import { seedReport } from '@gleisfunk/dev/seed/reports';
import { navigationRef } from '@gleisfunk/mobile-app/src/navigation/navigationRef';
import { act, render, screen } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';

import { followTargets } from '../support/accounts';
import { findAccessibilityViolations } from '../support/findAccessibilityViolations';
import { signInAsModerator } from '../support/moderator';
import { createPrivateProject } from '../support/projects';
import { launchApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { DELAY_AHEAD, startTrip } from '../support/tripActions';

const stationId = STATIONS.alexanderplatz;

it('gives every control of the screens a role and an accessible name', async () => {
  const project = await createPrivateProject();
  const flags = { reviewStatus: 'pending', flagCount: 1 };
  const report = await seedReport(project.firestore, { ...DELAY_AHEAD, ...flags, stationId });
  const noticeId = await seedEventNotice(project.firestore);
  await seedInspectionStats(project.firestore, stationId, 20);
  const rider = await launchApp(project, { isOnboarded: false });
  const violations = [];

  /** `expectedText` appears once the screen has loaded its content. */
  async function checkScreen(name, expectedText) {
    await screen.findAllByText(expectedText);
    violations.push(...findAccessibilityViolations().map((violation) => `${name}: ${violation}`));
  }

  async function checkRoute(name, expectedText, params = undefined) {
    act(() => navigationRef.navigate(name, params));
    await checkScreen(name, expectedText);
    act(() => navigationRef.goBack());
  }

  async function checkTab(name, expectedText) {
    act(() => navigationRef.navigate('Tabs', { screen: name }));
    await checkScreen(name, expectedText);
  }

  await checkScreen('Onboarding', 'Open the map');
  await pressButton('Open the map');
  await checkScreen('Map', /Cup match/);
  await checkRoute('Search', /nearby/i);
  await checkRoute('Station', 'Inspection history', { stationId });
  await checkRoute('Line', /Hermannstr/, { lineId: U8_SOUTHBOUND.lineId });
  await checkRoute('InspectionHistory', 'Show values', { stationId });
  await checkRoute('NewReport', 'Send report', { source: 'station', location: { stationId } });
  await checkRoute('PickReportLocation', 'Pick a point on the map', { mode: 'start' });
  await checkRoute('ReportDetail', 'Still true?', { reportId: report.id });
  await checkRoute('EventNotice', 'Affected stations', { noticeId });
  await checkRoute('StartTrip', 'Kottbusser Tor', { stationId, ...U8_SOUTHBOUND });
  await checkRoute('SignIn', /password/i);
  await checkTab('Trip', /trip/);

  await signInAsModerator(project, rider);
  await followTargets(rider, { targetType: 'station', targetId: stationId });
  await startTrip(rider);
  await checkTab('Trip', 'End trip');
  await checkRoute('ChangeLine', /replacement bus/);
  await checkTab('Saved', 'Alexanderplatz');
  await checkTab('Badges', /Anchor/);
  await checkTab('Settings', 'Appearance');
  await checkRoute('Account', 'Delete account');
  await checkRoute('NotificationSettings', /Quiet hours/);
  await checkRoute('UsageStatistics', 'Share usage statistics');
  await checkRoute('UsageCatalog', 'First open of the day');
  await checkRoute('RecentAlerts', 'Recent alerts');
  await checkRoute('Licenses', /open-source packages/);
  await checkRoute('License', /Copyright/, { packageName: 'zustand' });
  await checkRoute('About', 'Timetable data');
  await checkRoute('Privacy', 'Only on your phone');
  await checkRoute('Admin', 'Keep');
  await checkRoute('NoticeEditor', 'Edit notice', { noticeId });
  await checkRoute('NoticeStationSearch', 'Add a station', { stationIds: [] });

  expect(violations).toEqual([]);
});

describe('findAccessibilityViolations', () => {
  it.each([
    ['a pressable without a role', <Pressable key="" aria-label="Close" />, 'no role'],
    ['a pressable without a name', <Pressable key="" role="button" />, 'no accessible name'],
    ['a switch without a name', <Switch key="" />, 'no accessible name'],
    [
      'a text field with only a placeholder',
      <TextInput key="" placeholder="Email" />,
      'no accessible name',
    ],
    [
      'a pressable whose only text is hidden',
      <Pressable key="" role="button">
        <Text aria-hidden>x</Text>
      </Pressable>,
      'no accessible name',
    ],
    [
      'a pressable that its container hides from VoiceOver',
      <View key="" accessible>
        <Pressable role="button" aria-label="Close" />
      </View>,
      'inside an accessible element',
    ],
  ])('finds %s', (_name, element, expectedViolation) => {
    render(element);

    expect(findAccessibilityViolations()).toEqual([expect.stringContaining(expectedViolation)]);
  });
});
