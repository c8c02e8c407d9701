export const saved = {
  sections: {
    active: 'Active reports',
    unavailable: 'No longer available',
  },
  empty: {
    title: 'Follow a line or station to see it here.',
    message: 'You’ll get an alert when something is reported there.',
    signedOut: 'With a free account, you get an alert when something is reported there.',
    search: 'Find a station',
  },
  notSynchronized: 'Changes from your other phones didn’t load.',
  unavailable: {
    station: 'A station you followed',
    line: 'A line you followed',
    message: 'Not in the current timetable',
    remove: 'Remove %{name}',
  },
  follow: {
    action: 'Follow',
    active: 'Following',
    gateTitle: 'Follow with an account',
    notSaved: 'That change to Saved didn’t go through. Try again.',
  },
  recentAlerts: {
    title: 'Recent alerts',
    emptyTitle: 'No alerts yet',
    emptyMessage: 'Alerts for your trips and for what you follow stay here for a day.',
    settings: 'Alert settings',
    clear: 'Clear list',
    current: 'Still active',
    earlier: 'Earlier',
    sources: {
      trip: 'On your trip',
      follow: 'From Saved',
    },
  },
  alertSettings: {
    title: 'Lines and stations you follow',
    signedOut: 'Sign in to follow lines and stations',
    push: 'Push notifications',
    pushHint: 'Also when the app is closed',
    inAppOnly: 'On this phone, these alerts appear while the app is open.',
    quietHours: 'Quiet hours',
    quietHoursHint: 'Pauses these alerts (%{city} time)',
    startHour: 'From',
    endHour: 'Until',
  },
};
