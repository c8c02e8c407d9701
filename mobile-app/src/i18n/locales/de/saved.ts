import type { Messages } from '../en';

export const saved: Messages['saved'] = {
  sections: {
    active: 'Aktuelle Meldungen',
    unavailable: 'Nicht mehr verfügbar',
  },
  empty: {
    title: 'Folge einer Linie oder Station, um sie hier zu sehen.',
    message: 'Du bekommst einen Hinweis, wenn dort etwas gemeldet wird.',
    signedOut:
      'Mit einem kostenlosen Konto bekommst du einen Hinweis, wenn dort etwas gemeldet wird.',
    search: 'Station suchen',
  },
  notSynchronized: 'Änderungen von deinen anderen Handys wurden nicht geladen.',
  unavailable: {
    station: 'Eine gemerkte Station',
    line: 'Eine gemerkte Linie',
    message: 'Nicht im aktuellen Fahrplan',
    remove: '%{name} entfernen',
  },
  follow: {
    action: 'Folgen',
    active: 'Folge ich',
    gateTitle: 'Mit Konto folgen',
    notSaved: 'Die Änderung wurde nicht gespeichert. Versuch es noch mal.',
  },
  recentAlerts: {
    title: 'Letzte Hinweise',
    emptyTitle: 'Noch keine Hinweise',
    emptyMessage: 'Hinweise zu deinen Fahrten und zu Gemerktem bleiben einen Tag lang hier.',
    settings: 'Hinweise einstellen',
    clear: 'Liste leeren',
    current: 'Noch aktuell',
    earlier: 'Früher',
    sources: {
      trip: 'Auf deiner Fahrt',
      follow: 'Zu Gemerktem',
    },
  },
  alertSettings: {
    title: 'Linien und Stationen, denen du folgst',
    signedOut: 'Melde dich an, um Linien und Stationen zu folgen',
    push: 'Push-Mitteilungen',
    pushHint: 'Auch wenn die App geschlossen ist',
    inAppOnly: 'Auf diesem Handy erscheinen diese Hinweise, solange die App offen ist.',
    quietHours: 'Ruhezeit',
    quietHoursHint: 'Pausiert diese Hinweise (Ortszeit %{city})',
    startHour: 'Von',
    endHour: 'Bis',
  },
};
