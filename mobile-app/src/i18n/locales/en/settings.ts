export const settings = {
  account: 'Account',
  withoutAccount: 'You’re riding without an account',
  language: 'Language',
  appearance: 'Appearance',
  appearances: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  preferences: 'Alerts and sharing',
  notifications: 'Notifications',
  notificationsDetail: 'For trips and what you follow',
  usageStatistics: 'Usage statistics',
  on: 'On',
  off: 'Off',
  aboutDetail: 'Unofficial, and not a ticket',
  privacyDetail: 'What is stored, and for how long',
};
