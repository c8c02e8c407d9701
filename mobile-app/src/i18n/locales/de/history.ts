import type { Messages } from '../en';

export const history: Messages['history'] = {
  title: 'Bisherige Kontrollen',
  total: '%{count} bestätigte Meldungen in den letzten %{weekCount} Wochen',
  byHour: 'Nach Uhrzeit',
  byWeekday: 'Nach Wochentag',
  hourRange: '%{start}–%{end} Uhr',
  peak: '%{title}. Die meisten Meldungen: %{labels}, mit %{count}.',
  notEnoughData: {
    title: 'Nicht genug Daten',
    message:
      'Die Übersicht erscheint ab %{minCount} bestätigten Meldungen in %{weekCount} Wochen. Kontrollen sind jederzeit möglich.',
  },
  countsOnly: 'Nur Zahlen, aus anonymen Meldungen.',
  weekdays: {
    monday: {
      long: 'Montag',
      short: 'Mo',
    },
    tuesday: {
      long: 'Dienstag',
      short: 'Di',
    },
    wednesday: {
      long: 'Mittwoch',
      short: 'Mi',
    },
    thursday: {
      long: 'Donnerstag',
      short: 'Do',
    },
    friday: {
      long: 'Freitag',
      short: 'Fr',
    },
    saturday: {
      long: 'Samstag',
      short: 'Sa',
    },
    sunday: {
      long: 'Sonntag',
      short: 'So',
    },
  },
};
