import type { Messages } from '../en';

export const common: Messages['common'] = {
  appName: 'Gleisfunk',
  dismiss: 'Ausblenden',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  retry: 'Erneut versuchen',
  done: 'Fertig',
  save: 'Speichern',
  delete: 'Löschen',
  change: 'Ändern',
  continue: 'Weiter',
  openSettings: 'Einstellungen öffnen',
  loading: 'Wird geladen',
  outdatedList: 'Die Liste konnte nicht aktualisiert werden.',
  optional: 'optional',
  discard: 'Verwerfen',
  keepEditing: 'Weiter bearbeiten',
  showValues: 'Werte anzeigen',
  hideValues: 'Werte ausblenden',
  tabs: {
    Map: 'Karte',
    Trip: 'Fahrt',
    Saved: 'Gemerkt',
    Badges: 'Abzeichen',
    Settings: 'Einstellungen',
  },
  error: {
    title: 'Laden hat nicht geklappt',
    message: 'Versuch es gleich noch mal.',
  },
  offline: {
    title: 'Du bist offline',
    message: 'Prüfe deine Verbindung und versuch es noch mal.',
  },
  recovery: {
    title: 'Da ist etwas schiefgelaufen',
    message:
      'Gleisfunk konnte diese Seite nicht anzeigen. Deine Fahrt und ungesendete Meldungen bleiben gespeichert.',
  },
  ticketReminder: 'Fahr immer mit gültigem Ticket.',
  noReports: 'Keine Meldungen',
  hasReports: 'mit Meldungen',
  reportCount: {
    one: '%{count} Meldung',
    other: '%{count} Meldungen',
  },
  moreLines: {
    one: '%{count} weitere Linie',
    other: '%{count} weitere Linien',
  },
};
