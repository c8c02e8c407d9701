import type { Messages } from '../en';

export const map: Messages['map'] = {
  locateMe: 'Mein Standort',
  report: 'Melden',
  markers: {
    cluster: 'Rund um %{name}',
    platform: '%{name}, Einstieg für %{lines}',
  },
  signInRefused: {
    title: 'Anmeldung fehlgeschlagen',
    message: 'Du kannst Meldungen lesen, aber gerade keine senden oder bestätigen.',
  },
  sheet: {
    title: 'Aktuell',
    live: 'Live',
    pending: 'Noch nicht gesendet',
    expand: 'Mehr Meldungen zeigen',
    collapse: 'Mehr Karte zeigen',
    filter: 'Nach Art filtern',
    removeFilter: 'Filter entfernen',
    allTypes: 'Alle',
    emptyFilterMessage: 'Dazu ist gerade nichts gemeldet.',
    distanceFrom: '%{distance} von %{name}',
  },
  pickLocation: {
    title: 'Wo ist es?',
    pickOnMap: 'Punkt auf der Karte wählen',
    pickOnMapDetail: 'Für alles zwischen zwei Stationen',
    instruction: 'Karte verschieben',
    rounding: 'Gesendet wird nur ein auf etwa 100 m gerundeter Punkt.',
    outsideNetwork: 'Dieser Punkt liegt außerhalb des Netzes.',
    confirm: 'Diesen Punkt nehmen',
  },
  noReportsMessage: 'Etwas gesehen? Sag den anderen Bescheid.',
};
