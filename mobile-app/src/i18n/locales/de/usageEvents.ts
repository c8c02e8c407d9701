import type { UsageEventLabels } from '@gleisfunk/domain';

import { transit } from './transit';

export const usageEvents: UsageEventLabels = {
  deviceActive: {
    title: 'Erster Start am Tag',
    language: {
      de: 'Deutsch',
      en: 'Englisch',
      es: 'Spanisch',
      tr: 'Türkisch',
    },
    platform: { ios: 'iOS', android: 'Android' },
  },
  screenViewed: {
    title: 'Ansicht geöffnet',
    screen: {
      onboarding: 'Willkommen',
      map: 'Karte',
      search: 'Suche',
      station: 'Stationsseite',
      line: 'Linienseite',
      inspectionHistory: 'Bisherige Kontrollen',
      pickReportLocation: 'Ort einer Meldung',
      newReport: 'Neue Meldung',
      reportDetail: 'Meldung',
      startTrip: 'Fahrt starten',
      trip: 'Fahrt',
      changeLine: 'Linie wechseln',
      saved: 'Gemerkt',
      recentAlerts: 'Letzte Hinweise',
      badges: 'Abzeichen',
      account: 'Konto',
      signIn: 'Anmelden',
      eventNotice: 'Veranstaltung',
      settings: 'Einstellungen',
      notificationSettings: 'Mitteilungen',
      usageStatistics: 'Nutzungsstatistik',
      usageCatalog: 'Was gezählt wird',
      about: 'Info und Rechtliches',
      admin: 'Moderation',
    },
  },
  searchCompleted: {
    title: 'Suche ausgeführt',
    outcome: { result: 'Mit Treffer', noResult: 'Ohne Treffer' },
  },
  reportStarted: {
    title: 'Meldung begonnen',
    source: {
      map: 'Karte',
      station: 'Stationsseite',
      line: 'Linienseite',
      trip: 'Fahrt',
    },
  },
  reportSubmitted: { title: 'Meldung abgeschickt', type: transit.reportTypes },
  reportRefused: {
    title: 'Meldung nicht angenommen',
    reason: {
      rateLimited: 'Stundenlimit',
      tooOld: 'Zu alt',
      rejected: 'Anderer Grund',
    },
  },
  reportWithdrawn: { title: 'Meldung zurückgezogen' },
  voteSubmitted: {
    title: 'Stimme zu einer Meldung',
    kind: {
      confirm: 'Bestätigt',
      deny: 'Stimmt nicht mehr',
      flag: 'Beanstandet',
    },
  },
  outboxEntrySent: {
    title: 'Meldung oder Stimme zugestellt',
    entry: { report: 'Meldung', vote: 'Stimme' },
    delivery: { immediate: 'Sofort', delayed: 'Später' },
  },
  outboxEntryDropped: {
    title: 'Meldung oder Stimme nicht zugestellt',
    entry: { report: 'Meldung', vote: 'Stimme' },
  },
  tripStarted: {
    title: 'Fahrt gestartet',
    source: { station: 'Stationsseite', recent: 'Letzte Fahrt' },
    exit: { chosen: 'Mit Ziel', open: 'Ohne Ziel' },
  },
  tripBoarded: {
    title: 'Eingestiegen',
    source: { location: 'Erkannt', tap: 'Angetippt' },
  },
  tripEnded: {
    title: 'Fahrt beendet',
    reason: {
      manual: 'Selbst beendet',
      arrived: 'Angekommen',
      timeout: 'Zeit abgelaufen',
      replaced: 'Neue Fahrt gestartet',
    },
  },
  lineChanged: {
    title: 'Linie gewechselt',
    kind: {
      planned: 'Geplant',
      unplanned: 'Spontan',
      replacementBus: 'Ersatzverkehr',
    },
  },
  alertRaised: {
    title: 'Hinweis angezeigt',
    source: { trip: 'Fahrt', follow: 'Gemerkt' },
  },
  alertOpened: {
    title: 'Hinweis geöffnet',
    source: { trip: 'Fahrt', follow: 'Gemerkt' },
  },
  permissionAnswered: {
    title: 'Berechtigung beantwortet',
    permission: { location: 'Standort', notifications: 'Mitteilungen' },
    outcome: { granted: 'Erlaubt', denied: 'Nicht erlaubt' },
  },
  followChanged: {
    title: 'Gemerktes geändert',
    target: { station: 'Eine Station', line: 'Eine Linie' },
    action: { followed: 'Gemerkt', unfollowed: 'Entfernt' },
  },
  accountChanged: {
    title: 'Konto genutzt',
    action: {
      created: 'Erstellt',
      signedIn: 'Angemeldet',
      signedInWithCode: 'Mit Code angemeldet',
      signedOut: 'Abgemeldet',
    },
  },
  tierReached: { title: 'Abzeichen verdient' },
  weeklyOptInChanged: {
    title: 'Wochenliste',
    choice: { on: 'Beigetreten', off: 'Verlassen' },
  },
};
