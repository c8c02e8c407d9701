import type { Messages } from '../en';

export const alerts: Messages['alerts'] = {
  delayMinutes: '%{minutes} Min. Verspätung',
  reasons: {
    platform: '%{event} an deinem Halt',
    line: '%{event} auf deiner Linie',
    nextLine: '%{event} bei deinem Anschluss %{line}',
    stopAhead: '%{event} an einem Halt vor dir',
    oppositeDirection: '%{event} in der Gegenrichtung',
    nextLineOppositeDirection: '%{event} auf Linie %{line} in der Gegenrichtung',
    transfer: '%{event} an einem Umstieg',
    transferLine: '%{event} am Umstieg zu %{line}',
  },
  locations: {
    onRoute: 'auf deiner Strecke',
    nearStop: 'nahe %{station}',
    elsewhere: 'anderswo auf der Linie',
  },
  groupTitle: {
    trip: '%{count} Meldungen zu deiner Fahrt',
    follow: '%{count} neue Meldungen zu Gemerktem',
  },
  more: 'und %{count} weitere',
  reminder: {
    exit: 'Am nächsten Halt aussteigen',
    change: 'Am nächsten Halt umsteigen',
  },
  tracking: {
    title: 'Deine Fahrt läuft',
    body: 'Dein Standort bleibt auf diesem Handy.',
  },
  channels: {
    alerts: 'Meldungen zu deiner Fahrt',
    reminders: 'Erinnerungen zum Aussteigen',
  },
  dismiss: 'Hinweis schließen',
  settings: {
    title: 'Während der Fahrt',
    footnote:
      'Ein Hinweis pro Meldung. Was du hier ausschaltest, siehst du trotzdem in deiner Fahrt.',
    reminder: 'Erinnerung zum Aussteigen',
    reminderHint: 'Einen Halt vor dem Aus- oder Umstieg',
  },
  permissions: {
    allow: {
      location: 'Standort erlauben',
      notifications: 'Mitteilungen erlauben',
    },
    notificationsTitle: 'Mitteilungen sind aus',
    notifications:
      'Hinweise kommen nur in der App. Erlaube Mitteilungen, um sie auf dem Sperrbildschirm zu sehen.',
    keepOpenTitle: 'Lass die App für Hinweise offen',
    location:
      'Ohne Standort läuft die App bei gesperrtem Handy nicht weiter. Deine Position wird geschätzt.',
    trackingFailed: 'Der Standort ist nicht verfügbar. Prüfe, ob die Ortungsdienste an sind.',
    foregroundOnly: 'Diese Version der App läuft bei gesperrtem Handy nicht weiter.',
  },
};
