import type { Messages } from '../en';

export const admin: Messages['admin'] = {
  title: 'Moderation',
  detail: 'Beanstandungen und Hinweise',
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
    title: 'Hinweise',
    create: 'Neuer Hinweis',
    active: 'Jetzt sichtbar',
    upcoming: 'Geplant',
    mapOnly: 'Nur auf der Karte',
    empty: {
      title: 'Keine Hinweise',
      message:
        'Weise auf ein Spiel, ein Konzert oder eine Demo hin. Der Hinweis erscheint am Tag selbst auf der Karte.',
    },
  },
  editor: {
    editTitle: 'Hinweis bearbeiten',
    publish: 'Veröffentlichen',
    date: 'Tag der Veranstaltung',
    chooseDate: 'Tag wählen',
    previousMonth: 'Vorheriger Monat',
    nextMonth: 'Nächster Monat',
    dayWithNotice: 'Hat schon einen Hinweis',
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
      'Der Hinweis erscheint auch an diesen Stationen und auf Fahrten, die dort halten.',
    errors: {
      invalidDate: 'Wähl einen Tag.',
      pastDate: 'Dieser Tag ist vorbei. Wähl einen anderen.',
      distantDate: 'Wähl einen Tag innerhalb eines Jahres.',
      required: 'Füll dieses Feld aus.',
      tooLong: 'Kürz den Text auf %{maxCount} Zeichen.',
      tooManyStations: 'Ein Hinweis kann bis zu %{maxCount} Stationen nennen.',
    },
    discard: {
      title: 'Änderungen verwerfen?',
      message: 'Deine Eingaben sind noch nicht gespeichert.',
    },
    delete: {
      label: 'Hinweis löschen',
      title: 'Hinweis löschen?',
      message: 'Fahrgäste sehen ihn dann nicht mehr. Das lässt sich nicht rückgängig machen.',
    },
  },
  results: {
    hidden: 'Meldung ausgeblendet',
    kept: 'Behalten. Fahrgäste sehen sie.',
    keptEnded: 'Behalten. Die Meldung war schon beendet.',
    noticeSaved: 'Hinweis gespeichert',
    noticeDeleted: 'Hinweis gelöscht',
  },
  failures: {
    offline: 'Der Server ist nicht erreichbar. Prüf deine Verbindung und versuch es noch mal.',
    moderatorRequired: 'Du gehörst nicht mehr zur Moderation.',
    reportNotFound: 'Diese Meldung gibt es nicht mehr.',
    alreadyReviewed: 'Jemand anderes hat diese Meldung schon ausgeblendet.',
    invalidNotice: 'Der Hinweis wurde nicht angenommen. Prüf den Tag und die Stationen.',
    unknown: 'Das hat nicht geklappt. Versuch es noch mal.',
  },
};
