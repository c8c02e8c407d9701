import type { Messages } from '../en';

export const search: Messages['search'] = {
  label: 'Station suchen',
  placeholder: 'Station oder Linie',
  clear: 'Suche leeren',
  stations: 'Stationen',
  lines: 'Linien',
  noResults: {
    title: 'Nichts gefunden',
    message: 'Prüfe die Schreibweise oder suche nach einem Teil des Namens.',
  },
  mainStations: 'Wichtige Stationen',
  recent: {
    title: 'Zuletzt gesucht',
    clear: 'Alle löschen',
    remove: '%{name} aus dem Verlauf entfernen',
  },
  nearby: {
    title: 'In deiner Nähe',
    action: 'Stationen in der Nähe zeigen',
    reason: 'Nutzt einmal deinen Standort. Er bleibt auf deinem Handy.',
    refresh: 'Standort aktualisieren',
  },
  location: {
    denied: {
      title: 'Standort ist aus',
      message: 'Du kannst eine Station nach Namen suchen oder auf der Karte antippen.',
    },
    unavailable: {
      title: 'Standort nicht gefunden',
      message:
        'Das passiert oft unter der Erde. Versuch es noch mal oder such die Station nach Namen.',
    },
    outsideNetwork: {
      title: 'Keine Stationen in deiner Nähe',
      message: 'Du bist wohl außerhalb des Netzes. Such die Station stattdessen nach Namen.',
    },
  },
  meters: '%{distance} m',
  kilometers: '%{distance} km',
};
