export const alerts = {
  delayMinutes: '%{minutes} min delay',
  reasons: {
    platform: '%{event} at your platform',
    line: '%{event} on your line',
    nextLine: '%{event} on %{line}, your next line',
    stopAhead: '%{event} at a stop ahead',
    oppositeDirection: '%{event} in the other direction',
    nextLineOppositeDirection: '%{event} on %{line} in the other direction',
    transfer: '%{event} at a transfer',
    transferLine: '%{event} at the %{line} transfer',
  },
  locations: {
    onRoute: 'on your route',
    nearStop: 'a short walk from %{station}',
    elsewhere: 'elsewhere on the line',
  },
  groupTitle: {
    trip: '%{count} reports on your trip',
    follow: '%{count} new reports on what you follow',
  },
  more: 'and %{count} more',
  reminder: {
    exit: 'Get off at the next stop',
    change: 'Change at the next stop',
  },
  tracking: {
    title: 'Your trip is running',
    body: 'Your location stays on this phone.',
  },
  channels: {
    alerts: 'Reports on your trip',
    reminders: 'Get-off reminders',
  },
  dismiss: 'Dismiss alert',
  settings: {
    title: 'During a trip',
    footnote: 'One alert per report. Reports that you turn off here still show on your trip.',
    reminder: 'Get-off reminder',
    reminderHint: 'One stop before you get off or change',
  },
  permissions: {
    allow: {
      location: 'Allow location',
      notifications: 'Allow notifications',
    },
    notificationsTitle: 'Notifications are off',
    notifications:
      'You only get alerts inside the app. Allow notifications to get them on the lock screen.',
    keepOpenTitle: 'Keep the app open for alerts',
    location:
      'Without location, the app can’t run while your phone is locked. Your position is estimated.',
    trackingFailed: 'Location isn’t available. Check that location services are on.',
    foregroundOnly: 'This version of the app can’t run while your phone is locked.',
  },
};
