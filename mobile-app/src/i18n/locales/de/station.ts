import type { Messages } from '../en';

export const station: Messages['station'] = {
  reports: 'Von Fahrgästen gemeldet · inoffiziell',
  moreReports: {
    one: '%{count} weitere Meldung zeigen',
    other: '%{count} weitere Meldungen zeigen',
  },
  platforms: 'Bahnsteige und Haltestellen',
  morePlatforms: {
    one: '%{count} weiteren zeigen',
    other: '%{count} weitere zeigen',
  },
  noDepartures: 'Hier enden Linien nur. Einsteigen kannst du an einer Station in der Nähe.',
  boardingHint: 'Startet eine Fahrt mit dieser Linie',
  lines: 'Linien',
  walkingTransfers: 'Zu Fuß erreichbar',
  newReport: 'Melden',
  startTrip: 'Fahrt starten',
  unknown: {
    title: 'Station nicht gefunden',
    message:
      'Sie steht nicht im aktuellen Fahrplan. Vielleicht wurde sie umbenannt oder geschlossen.',
  },
};
