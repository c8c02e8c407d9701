import type { Scene } from '../Scene';
import { showRoute } from '../sceneActions';

export const scenes: Scene[] = [
  {
    name: 'onboarding',
    isOnboarded: false,
    show: ({ page }) => page.getByText('Open the map').waitFor(),
  },
  { name: 'settings', show: showRoute('Tabs', 'Appearance', { screen: 'Settings' }) },
  { name: 'notification-settings', show: showRoute('NotificationSettings', 'Notifications') },
  { name: 'about', show: showRoute('About', 'Timetable data') },
  { name: 'privacy', show: showRoute('Privacy', 'Only on your phone') },
  { name: 'licenses', show: showRoute('Licenses', '@date-fns/tz') },
  { name: 'license', show: showRoute('License', 'Copyright', { packageName: 'zustand' }) },
  {
    name: 'toast',
    async show({ page, preview, navigate }) {
      await navigate('Tabs', { screen: 'Settings' });
      await preview.evaluate(({ stores }) =>
        stores.toasts
          .getState()
          .showToast({ messageKey: 'report.refusals.tooOld', tone: 'error', isPersistent: true }),
      );
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'recovery',
    allowedConsoleErrors: [/unknown-package/],
    show: showRoute('License', 'Something went wrong', { packageName: 'unknown-package' }),
  },
];
