import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  account: 'Konto',
  withoutAccount: 'Ohne Konto unterwegs',
  language: 'Sprache',
  appearance: 'Darstellung',
  appearances: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  preferences: 'Mitteilungen und Teilen',
  notifications: 'Mitteilungen',
  notificationsDetail: 'Für Fahrten, Linien und Stationen',
  usageStatistics: 'Nutzungsstatistik',
  on: 'An',
  off: 'Aus',
  aboutDetail: 'Inoffiziell und kein Ticket',
  privacyDetail: 'Was wie lange gespeichert wird',
};
