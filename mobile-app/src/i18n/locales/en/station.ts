export const station = {
  reports: 'Reported by riders · unofficial',
  moreReports: {
    one: 'Show %{count} more report',
    other: 'Show %{count} more reports',
  },
  platforms: 'Platforms',
  morePlatforms: {
    one: 'Show %{count} more platform',
    other: 'Show %{count} more platforms',
  },
  noDepartures: 'Lines only end here. You can board at a station nearby.',
  boardingHint: 'Starts a trip on this line',
  lines: 'Lines',
  walkingTransfers: 'A short walk away',
  newReport: 'New report',
  startTrip: 'Start trip',
  unknown: {
    title: 'Station not found',
    message: 'It isn’t in the current timetable. It may have been renamed or closed.',
  },
};
