import type { Messages } from '../en';
import { usageEvents } from './usageEvents';

export const usage: Messages['usage'] = {
  title: 'Nutzungsstatistik',
  share: 'Nutzungsstatistik teilen',
  seeCatalog: 'Was gezählt wird',
  onSince: 'Aktiv seit %{date}',
  off: 'Aus. Es wird nichts gezählt.',
  purpose:
    'Wenn du magst, zählt Gleisfunk, wie oft Funktionen genutzt werden. So wissen wir, was wir verbessern sollten. Die App funktioniert so oder so.',
  footnote:
    'Wir speichern nur Tagessummen. Wenn du das ausschaltest, wird sofort nichts mehr gezählt und noch nicht Gesendetes gelöscht.',
  saveFailed:
    'Deine Auswahl ließ sich auf diesem Handy nicht speichern. Prüfe sie nach dem nächsten Start.',
  neverIncluded: {
    title: 'Nie enthalten',
    location: 'Standort',
    stations: 'Stationen',
    lines: 'Linien',
    searchText: 'Suchtext',
    comments: 'Kommentare',
    deviceId: 'Geräte-ID',
  },
  pending: { title: 'Wartet auf diesem Handy', empty: 'Nichts wartet aufs Senden.' },
  catalog: {
    link: 'Alles, was gezählt werden kann',
    title: 'Was gezählt wird',
    handling:
      'Dein Handy zählt pro Tag und sendet die Zahlen mit deiner Anmeldung, die wir nur gegen Missbrauch nutzen. Wir speichern die Tagessummen aller Fahrgäste zusammen, ohne dein Konto, und löschen sie nach %{monthCount} Monaten.',
  },
  prompt: {
    title: 'Statistik weiter teilen?',
    message:
      'Seit deiner Zustimmung hat sich geändert, was Gleisfunk zählt. Ohne neue Zustimmung wird nichts gezählt.',
    accept: 'Teilen',
    decline: 'Nicht teilen',
  },
  properties: {
    language: 'App-Sprache',
    platform: 'System',
    screen: 'Welche Ansicht, nie ihr Inhalt',
    outcome: 'Ergebnis',
    source: 'Über',
    type: 'Art',
    reason: 'Grund',
    kind: 'Art',
    entry: 'Was',
    delivery: 'Wann',
    exit: 'Nur ob es ein Ziel gibt',
    permission: 'Berechtigung',
    target: 'Nur die Art, nie der Name',
    action: 'Aktion',
    choice: 'Auswahl',
  },
  events: usageEvents,
};
