import type { Messages } from '../en';

export const report: Messages['report'] = {
  inspection: 'Ticketkontrolle',
  delay: '%{minutes} Min. Verspätung',
  age: {
    justNow: 'Gerade eben',
    minutesAgo: 'vor %{minutes} Min.',
    unit: 'Min. her',
    posted: 'gemeldet',
  },
  confirmed: {
    one: '%{count}×\u00a0bestätigt',
    other: '%{count}×\u00a0bestätigt',
  },
  notConfirmed: 'Unbestätigt',
  origin: {
    station: 'Station',
    mapPoint: 'Kartenpunkt',
    label: 'Herkunft',
  },
  location: {
    wholeStation: 'Ganze Station',
    nearTheStation: 'Nahe der Station',
    near: 'Nahe %{name}',
    point: 'Punkt auf der Karte',
    unknownStation: 'Unbekannte Station',
  },
  headline: {
    atLocation: '%{title} · %{location}',
    onLine: '%{title}: %{line}',
  },
  feed: {
    offline: 'Offline – zuletzt aktualisiert %{time}',
    offlineWithoutData: 'Offline – Meldungen laden, sobald du Netz hast',
    error: 'Meldungen konnten nicht aktualisiert werden.',
  },
  pending: {
    title: 'Wartet auf Versand',
    message: 'Geht raus, wenn du innerhalb von %{minutes} Minuten Netz hast.',
    withdrawMessage:
      'Sie wird nicht gesendet. Falls sie schon angekommen ist, entfernen wir sie, sobald die App wieder online ist.',
    withdrawDelayed:
      'Deine zurückgezogene Meldung war schon raus und ist noch sichtbar. Wir versuchen weiter, sie zu entfernen.',
  },
  overdue: {
    title: 'Versand unklar',
    message:
      'Nach %{minutes} Minuten wird sie nicht mehr gesendet. Sobald du Netz hast, prüfen wir, ob sie angekommen ist.',
  },
  form: {
    title: 'Was ist los?',
    typeLabel: 'Art der Meldung',
    typeMissing: 'Wähle aus, was los ist.',
    where: 'Wo',
    chooseLocation: 'Station oder Punkt wählen',
    locationMissing: 'Wähle aus, wo es passiert.',
    line: 'Linie und Richtung · optional',
    direction: 'Richtung',
    delay: 'Verspätung in Minuten · optional',
    otherDelay: 'Andere',
    delayField: 'Minuten',
    delayInvalid: 'Gib eine ganze Zahl von %{min} bis %{max} ein.',
    comment: 'Kommentar hinzufügen',
    commentTooLong: 'Kürze deinen Kommentar auf %{max} Zeichen.',
    privacy: 'Erscheint als %{emoji}, ohne Name und Standort',
    send: 'Meldung senden',
    sendAnyway: 'Trotzdem senden',
    equalTitle: 'Schon gemeldet: %{title}',
    equalQueued: 'Das hast du schon gemeldet. Die Meldung geht raus, sobald du Netz hast.',
    equalConfirm: 'Bestätigen',
    discardTitle: 'Meldung verwerfen?',
    discardMessage: 'Dein Kommentar geht verloren.',
    sent: 'Meldung gesendet. Danke!',
    queued: 'Gespeichert. Geht raus, sobald du Netz hast.',
  },
  detail: {
    title: 'Meldung',
    confirmations: {
      one: 'Bestätigung',
      other: 'Bestätigungen',
    },
    remaining: {
      one: 'Noch 1 Minute sichtbar',
      other: 'Noch %{count} Minuten sichtbar',
    },
    extension: 'Jede Bestätigung verlängert um %{minutes} Minuten.',
    maxLifetime: 'Keine Meldung bleibt länger als %{minutes} Minuten.',
    denials: {
      one: '1 Person sagt: stimmt nicht mehr.',
      other: '%{count} Personen sagen: stimmt nicht mehr.',
    },
    author: 'Gemeldet von einem Fahrgast mit dem Emoji %{emoji}',
    question: 'Stimmt das noch?',
    confirm: 'Bestätigen',
    deny: 'Nicht mehr',
    flag: 'Beanstanden',
    own: 'Das ist deine Meldung',
    confirmedByYou: 'Du hast das bestätigt. Danke!',
    deniedByYou: 'Du sagst: stimmt nicht mehr',
    votePending: 'Deine Antwort geht raus, sobald du Netz hast.',
    flagTitle: 'Meldung beanstanden?',
    flagMessage:
      'Beanstande Meldungen, die beleidigend oder erfunden sind. Du siehst sie dann nicht mehr, und die Moderation prüft sie.',
    withdraw: 'Meldung zurückziehen',
    withdrawTitle: 'Meldung zurückziehen?',
    withdrawMessage: 'Sie verschwindet sofort für alle.',
    withdrawFailed: 'Das hat nicht geklappt. Prüfe deine Verbindung und versuch es noch mal.',
  },
  ended: {
    expired: {
      title: 'Diese Meldung ist abgelaufen',
      message: 'Meldungen verschwinden, wenn sie eine Weile niemand bestätigt.',
    },
    resolved: {
      title: 'Nicht mehr aktuell',
      message: 'Laut Fahrgästen ist das vorbei.',
    },
    removed: {
      title: 'Diese Meldung ist nicht mehr verfügbar',
      message: 'Sie wurde entfernt oder wird gerade geprüft.',
    },
    flagged: {
      title: 'Danke für den Hinweis',
      message: 'Du siehst diese Meldung nicht mehr.',
    },
    withdrawn: {
      title: 'Meldung zurückgezogen',
      message: 'Andere Fahrgäste sehen sie nicht mehr.',
    },
  },
  refusals: {
    rateLimited: 'Bitte warte, bevor du wieder etwas meldest',
    tooOld: 'Deine Meldung ließ sich 15 Minuten lang nicht senden und wurde verworfen.',
    voteTooOld: 'Deine Antwort ließ sich 15 Minuten lang nicht senden und wurde verworfen.',
    rejected: 'Deine Meldung wurde nicht angenommen. Versuch es noch mal.',
    alreadyVoted: 'Du hast diese Meldung schon bewertet.',
    ownReport: 'Du kannst deine eigene Meldung nicht bewerten.',
    reportEnded: 'Diese Meldung ist schon beendet.',
    accountChanged:
      'Du hast das Konto gewechselt. Eine wartende Meldung oder Antwort wurde vielleicht nicht gesendet.',
    unconfirmed:
      'Eine Meldung oder Antwort von vor über einer Woche wurde vielleicht nicht gesendet.',
    notSaved: 'Speichern hat nicht geklappt. Gib Speicherplatz frei und versuch es noch mal.',
  },
};
