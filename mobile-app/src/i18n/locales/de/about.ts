import type { Messages } from '../en';

export const about: Messages['about'] = {
  title: 'Über Gleisfunk',
  version: 'Version %{version}',
  publisher: 'Herausgeber',
  contact: 'Kontakt',
  linkHint: 'Öffnet eine andere App',
  linkFailure: 'Keine App auf diesem Handy kann den Link öffnen.',
  disclaimers: {
    ticket: {
      title: 'Kein Ticket',
      body: 'Nur Infos zur Lage. Fahr immer mit gültigem Ticket.',
    },
    independence: {
      title: 'Inoffiziell und unabhängig',
      body: 'Meldungen kommen von Fahrgästen, nicht von Verkehrsverbund oder Betreibern.',
    },
    account: {
      title: 'Kein Konto nötig',
      body: 'Deine GPS-Position bleibt auf deinem Handy.',
    },
  },
  timetable: {
    title: 'Fahrplandaten',
    source: 'Quelle',
    license: 'Lizenz',
    dataDate: 'Datenstand',
    modified: 'Verändert',
    modification:
      'Für Gleisfunk verändert: Namen sind gekürzt, Halte zusammengefasst und seltene Fahrwege weggelassen. Die Quelle steht in keiner Verbindung zu dieser App.',
  },
  licenses: {
    title: 'Open-Source-Lizenzen',
    introduction:
      'Gleisfunk baut auf %{packageCount} Open-Source-Paketen auf. Danke an alle, die sie pflegen.',
  },
  privacy: {
    title: 'Datenschutz',
    introduction: 'Kein Name, keine GPS-Position, keine Werbung. Das speichert Gleisfunk.',
    groups: {
      device: 'Nur auf deinem Handy',
      server: 'Auf unserem Server',
    },
    topics: {
      location: {
        title: 'Deine Position',
        body: 'GPS wird nur genutzt, wenn du es anforderst oder eine Fahrt gestartet hast. Eine Meldung enthält nur eine Station oder einen auf etwa 100 m gerundeten Kartenpunkt.',
        retention: 'Wird nie gespeichert oder gesendet',
      },
      localData: {
        title: 'Fahrten und Suchen',
        body: 'Deine aktuelle und deine letzten Fahrten, letzte Stationen, Mitteilungen und Fahrteinstellungen bleiben hier. Ebenso ungesendete Meldungen und eine Kopie der neuesten Meldungen für den Tunnel.',
        retention: 'Bis du deine Daten oder die App löschst',
      },
      reports: {
        title: 'Meldungen und Bewertungen',
        body: 'Alle sehen Inhalt, Zeit und Stimmenzahl einer Meldung und dein Emoji, das bei all deinen Meldungen gleich ist. Welche Zufalls-ID sie geschrieben, bewertet oder beanstandet hat, wird getrennt gespeichert. Das sehen weder Fahrgäste noch die Moderation.',
        retention: 'Gelöscht %{reportDays} Tage nach Ablauf der Meldung',
      },
      profile: {
        title: 'Deine Zufalls-ID',
        body: 'Auch ohne Konto bekommst du eine Zufalls-ID. Dazu gehören dein Emoji, deine Sprache, deine Auswahl zu Mitteilungen und Teilen, deine Punkte, deine letzte Anmeldung und für das Stundenlimit die Zeiten deiner letzten sechs Meldungen. Wenn du nur die App entfernst, bleibt das gespeichert.',
        retention: 'Bis du deine Daten löschst; Wochenpunkte %{weeklyScoreDays} Tage',
      },
      account: {
        title: 'Wenn du ein Konto erstellst',
        body: 'Zu deiner Zufalls-ID kommen deine E-Mail-Adresse, Hashes deines Passworts und eines Anmeldecodes, welchen Linien und Stationen du folgst, und eine Push-Adresse je Handy mit Push-Mitteilungen. Die Wochenliste zeigt Emoji und Punkte nur, wenn du mitmachst.',
        retention: 'Bis du dein Konto löschst',
      },
      inspections: {
        title: 'Bisherige Kontrollen',
        body: 'Anzahl bestätigter Kontrollmeldungen je Station und Stunde, ohne Bezug zu einer Person.',
        retention: 'Bleibt %{inspectionWeeks} Wochen',
      },
      usage: {
        title: 'Nutzungsstatistik',
        body: 'Nur mit deiner Zustimmung: Tagessummen aller Fahrgäste, etwa gestartete Fahrten. Sie enthalten keinen Ort, keine Linie, keinen Text und keine ID. Gegen Missbrauch wird zwei Tage lang getrennt gezählt, wie oft deine ID etwas sendet.',
        retention: 'Summen bleiben %{usageMonths} Monate',
      },
      moderation: {
        title: 'Moderationsprotokoll',
        body: 'Wer aus der Moderation wann eine Meldung ausgeblendet oder behalten oder eine Ankündigung bearbeitet hat. Weder Inhalt noch Urheber der Meldung stehen darin.',
        retention: 'Bleibt %{moderationLogDays} Tage',
      },
    },
    providers: {
      title: 'Wer noch beteiligt ist',
      body: 'Anmeldung, Datenbank und Server laufen bei Google Firebase, das beim Verbinden deine IP-Adresse und Softwareversionen sieht und die IP-Adresse von Serveraufrufen 30 Tage protokolliert. Die Karte kommt auf dem iPhone von Apple und auf Android von Google; sie sehen, welchen Ausschnitt du ansiehst, nach dem Orten also auch deine Umgebung.',
    },
    deletion: {
      title: 'Deine Daten löschen',
      body: 'Du kannst deine Daten jederzeit löschen, mit oder ohne Konto. Deine Meldungen bleiben bis zur regulären Löschung, mit neutralem Emoji und ohne Bezug zu dir. Deine ID bleibt noch einen Tag auf einer Sperrliste. Automatisches Löschen kann etwa einen Tag länger dauern als hier angegeben.',
      action: 'Zum Konto',
    },
  },
};
