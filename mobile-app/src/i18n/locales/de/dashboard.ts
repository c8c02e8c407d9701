import type { Messages } from '../en';

export const dashboard: Messages['dashboard'] = {
  title: 'Nutzung',
  refresh: 'Aktualisieren',
  period: 'Zeitraum',
  days: '%{dayCount} Tage',
  consentNote:
    'Gezählt werden nur Fahrgäste, die zugestimmt haben. Werte unter %{minimum} erscheinen als „<%{minimum}“.',
  reloadFailed: 'Aktualisieren hat nicht geklappt. Du siehst die zuletzt geladenen Zahlen.',
  empty: {
    title: 'Keine Zahlen in diesem Zeitraum',
    message: 'Zahlen erscheinen wenige Minuten, nachdem jemand mit Zustimmung die App nutzt.',
  },
  denied: {
    title: 'Nur für die Moderation',
    message: 'Dieses Konto kann keine Nutzungszahlen sehen.',
  },
  series: {
    activeDevices: 'Aktive Geräte',
    trips: 'Fahrten',
    reports: 'Meldungen',
  },
  dailyAverage: 'pro Tag im Schnitt',
  total: 'insgesamt',
  today: 'Heute',
  todaySoFar: 'heute bisher',
  change: '%{change} gegenüber dem Zeitraum davor',
  changeNote:
    'Trends vergleichen volle Tage mit dem Zeitraum davor. Berühre ein Diagramm für einzelne Tage.',
  countOfTotal: '%{part} von %{total}',
  noRatio: 'zu wenige Daten',
  sections: {
    funnels: 'Abläufe',
    engagement: 'Hinweise, Suche und Berechtigungen',
    audience: 'Fahrgäste',
  },
  tripFunnel: {
    title: 'Ablauf einer Fahrt',
    started: 'Start',
    boarded: 'Einstieg',
    arrived: 'Ankunft',
  },
  reportFunnel: {
    title: 'Ablauf einer Meldung',
    started: 'Begonnen',
    submitted: 'Gesendet',
    published: 'Sichtbar',
  },
  alerts: {
    title: 'Öffnungsrate der Hinweise',
    trip: 'Zur Fahrt',
    follow: 'Zu Gemerktem',
  },
  successRates: {
    search: 'Suchen mit Treffer',
    location: 'Standort erlaubt',
    notifications: 'Mitteilungen erlaubt',
  },
  breakdowns: {
    tripEndings: 'Wie Fahrten endeten',
    reportRefusals: 'Gründe für Ablehnungen',
    languages: 'Sprachen',
    platforms: 'Plattformen',
    screens: 'Häufigste Ansichten',
  },
};
