import type { Messages } from '../en';

export const admin: Messages['admin'] = {
  title: 'Moderation',
  detail: 'Beanstandungen und Ankündigungen',
  statistics: 'Statistik',
  offlineList: 'Offline – die Liste ist vielleicht veraltet',
  queue: {
    title: 'Beanstandet',
    count: {
      one: '%{count} Meldung zu prüfen',
      other: '%{count} Meldungen zu prüfen',
    },
    hiddenGroup: 'Nach %{flagCount} Beanstandungen ausgeblendet',
    visibleGroup: 'Für Fahrgäste noch sichtbar',
    flags: {
      one: '%{count} Beanstandung',
      other: '%{count} Beanstandungen',
    },
    denials: '%{count}× stimmt nicht mehr',
    hoursAgo: 'vor %{hours} Std.',
    daysAgo: {
      one: 'vor %{count} Tag',
      other: 'vor %{count} Tagen',
    },
    expired: 'Schon abgelaufen. Behalten zeigt sie Fahrgästen nicht wieder an.',
    hide: 'Ausblenden',
    keep: 'Behalten',
    empty: {
      title: 'Keine Beanstandungen',
      message: 'Beanstanden Fahrgäste eine Meldung, erscheint sie sofort hier.',
    },
  },
  hide: {
    title: 'Meldung ausblenden?',
    message:
      'Sie verschwindet sofort für alle und zählt nicht zu den bisherigen Kontrollen. Das lässt sich nicht rückgängig machen.',
    confirm: 'Meldung ausblenden',
    asModerator: 'Als Moderation ausblenden',
  },
  notices: {
    title: 'Ankündigungen',
    create: 'Neue Ankündigung',
    active: 'Jetzt sichtbar',
    upcoming: 'Geplant',
    mapOnly: 'Nur auf der Karte',
    empty: {
      title: 'Keine Ankündigungen',
      message:
        'Kündige ein Spiel, ein Konzert oder eine Demo an. Fahrgäste sehen das am Tag selbst auf der Karte.',
    },
  },
  editor: {
    editTitle: 'Ankündigung ändern',
    publish: 'Veröffentlichen',
    date: 'Tag der Veranstaltung',
    chooseDate: 'Tag wählen',
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
    dayWithNotice: 'Hat schon eine Ankündigung',
    text: 'Text',
    fields: {
      title: 'Titel',
      body: 'Details',
    },
    requiredLanguage: 'Deutsch ist Pflicht. Die Ticket-Erinnerung kommt automatisch dazu.',
    optionalLanguage: 'Optional. Bleiben beide Felder leer, sehen Fahrgäste den deutschen Text.',
    preview: 'Vorschau · %{language}',
    addStation: 'Station hinzufügen',
    removeStation: '%{name} entfernen',
    stationsHint:
      'Die Ankündigung erscheint auch an diesen Stationen und auf Fahrten, die dort halten.',
    errors: {
      invalidDate: 'Wähle einen Tag.',
      pastDate: 'Dieser Tag ist vorbei. Wähle einen anderen.',
      distantDate: 'Wähle einen Tag innerhalb eines Jahres.',
      required: 'Fülle dieses Feld aus.',
      tooLong: 'Kürze den Text auf %{maxCount} Zeichen.',
      tooManyStations: 'Eine Ankündigung kann bis zu %{maxCount} Stationen nennen.',
    },
    discard: {
      title: 'Änderungen verwerfen?',
      message: 'Deine Eingaben sind noch nicht gespeichert.',
    },
    delete: {
      label: 'Ankündigung löschen',
      title: 'Ankündigung löschen?',
      message: 'Fahrgäste sehen sie dann nicht mehr. Das lässt sich nicht rückgängig machen.',
    },
  },
  results: {
    hidden: 'Meldung ausgeblendet',
    kept: 'Behalten. Fahrgäste sehen sie.',
    keptEnded: 'Behalten. Die Meldung war schon beendet.',
    noticeSaved: 'Ankündigung gespeichert',
    noticeDeleted: 'Ankündigung gelöscht',
  },
  failures: {
    offline: 'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch mal.',
    moderatorRequired: 'Du gehörst nicht mehr zur Moderation.',
    reportNotFound: 'Diese Meldung gibt es nicht mehr.',
    alreadyReviewed: 'Jemand anderes hat diese Meldung schon ausgeblendet.',
    invalidNotice: 'Die Ankündigung wurde nicht angenommen. Prüfe den Tag und die Stationen.',
    unknown: 'Das hat nicht geklappt. Versuch es noch mal.',
  },
};
