import type { Messages } from '../en';

export const trip: Messages['trip'] = {
  minutes: '%{minutes} Min.',
  aboutMinutes: 'ca. %{minutes} Min.',
  estimated: 'geschätzt',
  fromStation: 'Ab %{station}',
  walk: '%{distance} zu Fuß bis %{station}',
  replacementBus: 'Ersatzverkehr',
  quickReport: 'Melden: %{type}',
  home: {
    subtitle: 'Wo steigst du ein?',
    featuresTitle: 'Während der Fahrt',
    features: {
      reports: {
        title: 'Hinweise für deine Strecke',
        message: 'Erfahre von Meldungen auf deiner Linie, an den nächsten Halten und Umstiegen.',
      },
      reminder: {
        title: 'Keinen Ausstieg verpassen',
        message: 'Wir erinnern dich einen Halt vorher, auch im Tunnel.',
      },
      privacy: {
        title: 'Dein Standort bleibt bei dir',
        message: 'Er wird nie gespeichert oder gesendet.',
      },
    },
  },
  recent: {
    title: 'Letzte Fahrten',
    footnote: 'Nur auf diesem Handy gespeichert. Eine Fahrt nutzt Standort und Mitteilungen.',
    then: 'dann %{line}',
    clear: 'Leeren',
    clearTitle: 'Letzte Fahrten löschen?',
    clearMessage: 'Sie werden von diesem Handy entfernt.',
    clearAction: 'Fahrten löschen',
  },
  start: {
    title: 'Fahrt starten',
    pickPlatform: 'Wähle Linie und Richtung',
    pickExit: 'Starte gleich oder wähle deinen Ausstieg',
    permissions:
      'Der Standort erkennt deine Halte, nur auf diesem Handy. Mitteilungen zeigen Hinweise auf dem Sperrbildschirm.',
    empty: {
      title: 'Hier fährt nichts ab',
      message: 'Laut Fahrplan fährt an dieser Station keine Linie ab.',
      action: 'Andere Station suchen',
    },
  },
  plan: {
    impaired: 'Probleme gemeldet',
    editLine: 'Andere Linie wählen',
    exit: 'Ausstieg',
    exitHint: 'Wähle einen Halt für die Erinnerung',
    editExit: 'Anderen Halt wählen',
    noExit: 'Später entscheiden',
    change: 'Umstieg',
    addChange: 'Anschluss hinzufügen',
    addChangeHint: 'Hinweise dazu schon vor dem Umstieg',
    noChange: 'Nicht umsteigen',
  },
  replace: {
    title: 'Laufende Fahrt ersetzen?',
    message: 'Deine Fahrt mit %{line} endet dann.',
    action: 'Neue Fahrt starten',
    cancel: 'Fahrt behalten',
  },
  hero: {
    next: 'Nächster Halt',
    exit: 'Hier aussteigen',
    change: 'Hier umsteigen',
    passed: 'Ausstieg verpasst',
    estimated: 'geschätzt, kein GPS',
  },
  bar: {
    label: 'Deine Fahrt',
    next: 'Nächster Halt: %{station}',
    exit: 'Aussteigen: %{station}',
    change: 'Umsteigen: %{station}',
    passed: 'Verpasst: %{station}',
  },
  prompt: {
    waiting: 'Einstieg: %{station}',
    waitingHint: 'Tippe bei der Abfahrt',
    board: 'Bin drin',
    change: 'Umsteigen in %{line}',
    arrivalHint: 'Noch nicht da? Tippe auf deinen aktuellen Halt.',
  },
  deviation: {
    action: 'Fahrt anpassen',
    offRoute: {
      title: 'Nicht auf dieser Strecke?',
      message: 'Dein Standort liegt woanders. Falsche Richtung oder eine Umleitung?',
    },
    pastExit: {
      title: 'Du bist an %{station} vorbei',
      message: 'Steig am nächsten Halt aus und fahr zurück.',
    },
  },
  arrival: {
    title: '%{station} erreicht?',
    message: 'Damit endet deine Fahrt. Standort und Hinweise werden gestoppt.',
    action: 'Ich bin da',
    cancel: 'Noch nicht',
  },
  question: {
    skip: 'Weiß ich nicht',
    thanks: 'Danke, das hilft anderen.',
  },
  timeline: {
    passed: {
      one: '%{count} Halt hinter dir',
      other: '%{count} Halte hinter dir',
    },
    now: 'jetzt',
    exit: 'aussteigen',
    change: 'umsteigen',
    stopHint: 'Setzt diesen Halt als deine Position',
    footnote:
      'Die Zeiten sind Richtwerte. Tippe auf einen Halt, um deine Position zu korrigieren. Ein roter Punkt zeigt Störungen oder Verspätungen einer Linie.',
  },
  sections: {
    nextLeg: 'Nach dem Umstieg',
    elsewhere: 'Anderswo auf deiner Linie',
  },
  actions: {
    station: 'Infos zur Station',
    alerts: 'Hinweise einstellen',
  },
  change: {
    title: 'Linie wechseln',
    currentStation: 'Du bist hier',
    estimatedStation: 'Geschätzte Position',
    correctStation: 'Aktuelle Station ändern',
    whereAreYou: 'Wo bist du?',
    planned: 'Geplanter Umstieg: %{station}',
    replacementBus: 'Weiter mit Ersatzverkehr',
    replacementBusHint: 'Gleiche Halte, mit Busfahrzeiten',
    findLine: 'Linie suchen',
    unavailable: 'Hier nicht möglich',
    doesNotServe: 'Hält nicht an der Station %{station}',
    endsHere: 'Endet an der Station %{station}',
    noLine: {
      title: 'Keine Linie gefunden',
      message: 'Versuch es mit einem Namen wie U2, S41 oder M29.',
    },
    ended: {
      title: 'Deine Fahrt ist beendet',
      message: 'Starte eine neue Fahrt, um mit einer anderen Linie weiterzufahren.',
      action: 'Fahrt planen',
    },
  },
  end: {
    action: 'Fahrt beenden',
    actionShort: 'Beenden',
    title: 'Fahrt beenden?',
    message: 'Standort und Hinweise für diese Fahrt werden gestoppt.',
    cancel: 'Weiterfahren',
  },
  summary: {
    arrived: 'Du bist da',
    manual: 'Fahrt beendet',
    timeout: 'Fahrt nach 3 Stunden beendet',
    stopped: 'Standort und Fahrthinweise sind aus.',
    minutes: {
      one: 'Minute',
      other: 'Minuten',
    },
    stops: {
      one: 'Halt',
      other: 'Halte',
    },
    alerts: {
      one: 'Hinweis',
      other: 'Hinweise',
    },
  },
};
