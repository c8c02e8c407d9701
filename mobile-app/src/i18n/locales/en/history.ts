export const history = {
  title: 'Inspection history',
  total: '%{count} confirmed reports in the last %{weekCount} weeks',
  byHour: 'By hour of day',
  byWeekday: 'By weekday',
  hourRange: '%{start}:00–%{end}:00',
  peak: '%{title}. Most reports: %{labels}, with %{count}.',
  notEnoughData: {
    title: 'Not enough data',
    message:
      'The history appears once there are %{minCount} confirmed reports within %{weekCount} weeks. Inspections can happen at any time.',
  },
  countsOnly: 'Counts only, from anonymous reports.',
  weekdays: {
    monday: {
      long: 'Monday',
      short: 'Mon',
    },
    tuesday: {
      long: 'Tuesday',
      short: 'Tue',
    },
    wednesday: {
      long: 'Wednesday',
      short: 'Wed',
    },
    thursday: {
      long: 'Thursday',
      short: 'Thu',
    },
    friday: {
      long: 'Friday',
      short: 'Fri',
    },
    saturday: {
      long: 'Saturday',
      short: 'Sat',
    },
    sunday: {
      long: 'Sunday',
      short: 'Sun',
    },
  },
};
