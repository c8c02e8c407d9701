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
    title: 'Gerade los',
    live: 'Live',
    expand: 'Mehr Meldungen zeigen',
    collapse: 'Mehr Karte zeigen',
    filter: 'Nach Art filtern',
    removeFilter: 'Filter entfernen',
    allTypes: 'Alle',
    emptyMessage: 'Etwas gesehen? Sag den anderen Bescheid.',
    emptyFilterMessage: 'Dazu ist gerade nichts gemeldet.',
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
};
