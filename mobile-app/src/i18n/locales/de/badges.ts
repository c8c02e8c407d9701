import type { Messages } from '../en';

export const badges: Messages['badges'] = {
  title: 'Meine Abzeichen',
  tiers: {
    anchor: 'Anker',
    buoy: 'Boje',
    harbor_crane: 'Hafenkran',
    landmark_hall: 'Wahrzeichen',
  },
  currentTier: 'Deine Stufe',
  noTier: 'Am Start',
  points: {
    one: '%{count} verlässliche Meldung',
    other: '%{count} verlässliche Meldungen',
  },
  remaining: {
    one: 'Noch %{count} bis zur Stufe %{tier}',
    other: 'Noch %{count} bis zur Stufe %{tier}',
  },
  highestTier: 'Du hast die höchste Stufe erreicht. Danke!',
  threshold: '%{points} Punkte',
  earnedLabel: '%{tier}, erreicht am %{date}',
  lockedLabel: '%{tier}, ab %{points} Punkten',
  signedOut: {
    title: 'Gute Meldungen zählen',
    message: 'Mit einem Konto siehst du deine Punkte und sammelst Abzeichen.',
  },
  offline: 'Offline – deine Punkte sind vielleicht nicht aktuell.',
  notUpdated: 'Deine Punkte konnten nicht aktualisiert werden.',
  rules: {
    title: 'So bekommst du Punkte',
    report: {
      title: 'Melde, was du siehst',
      message: 'Jede Art von Meldung zählt gleich.',
    },
    confirm: {
      title: '%{confirmCount} Fahrgäste bestätigen es',
      message: 'Bevor andere sie als überholt markieren.',
    },
    point: {
      title: 'Du bekommst einen Punkt',
      message: 'Einmal pro Meldung. Punkte verfallen nie.',
    },
  },
  celebration: {
    title: 'Neues Abzeichen!',
    message: '%{points} deiner Meldungen wurden von anderen bestätigt. Danke für deine Hilfe!',
  },
  weekly: {
    title: 'Diese Woche am hilfreichsten',
    footnote: 'Punkte seit Montag. Hier steht nur, wer mitmachen möchte.',
    you: 'Du',
    entry: {
      one: 'Platz %{rank}, %{rider}, %{count} Punkt',
      other: 'Platz %{rank}, %{rider}, %{count} Punkte',
    },
    emptyTitle: 'Noch niemand dabei',
    emptyMessage: 'Die Liste beginnt jeden Montag neu.',
    optIn: 'In der Wochenliste zeigen',
    optInHint: 'Nur dein Emoji und deine Punkte',
    optInSignedOut: 'Nur mit Konto',
  },
};
