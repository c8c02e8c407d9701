import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  account: 'Konto',
  withoutAccount: 'Du bist ohne Konto unterwegs',
  language: 'Sprache',
  appearance: 'Darstellung',
  appearances: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  preferences: 'Mitteilungen und Teilen',
  notifications: 'Mitteilungen',
  notificationsDetail: 'Für Fahrten und Gemerktes',
  usageStatistics: 'Nutzungsstatistik',
  on: 'An',
  off: 'Aus',
  aboutDetail: 'Kein Ticket. Inoffiziell und unabhängig.',
  privacyDetail: 'Was wie lange gespeichert wird',
};
