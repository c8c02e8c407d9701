import { usageEvents } from './usageEvents';

export const usage = {
  title: 'Usage statistics',
  share: 'Share usage statistics',
  seeCatalog: 'See what is counted',
  onSince: 'On since %{date}',
  off: 'Off. Nothing is counted.',
  purpose:
    'If you like, Gleisfunk counts how often its features are used, so that we know what to improve. The app works the same either way.',
  footnote:
    'We keep daily totals only. Turning this off stops counting at once and deletes what is waiting.',
  saveFailed: 'Your choice couldn’t be saved on this phone. Check it after the next start.',
  neverIncluded: {
    title: 'Never included',
    location: 'Location',
    stations: 'Stations',
    lines: 'Lines',
    searchText: 'Search text',
    comments: 'Comments',
    deviceId: 'Device ID',
  },
  pending: { title: 'Waiting on this phone', empty: 'Nothing is waiting to be sent.' },
  catalog: {
    link: 'Everything that can be counted',
    title: 'What is counted',
    handling:
      'Your phone adds up these counts per day and sends them with your sign-in, which we use only to limit abuse. We store the daily totals of all riders together, without your account, and delete them after %{monthCount} months.',
  },
  prompt: {
    title: 'Keep sharing usage statistics?',
    message:
      'What Gleisfunk counts has changed since you agreed. Nothing is counted unless you agree again.',
    accept: 'Share',
    decline: 'Don’t share',
  },
  properties: {
    language: 'App language',
    platform: 'System',
    screen: 'Which screen, never what it shows',
    outcome: 'Outcome',
    source: 'From',
    type: 'Type',
    reason: 'Reason',
    kind: 'Kind',
    entry: 'What',
    delivery: 'When',
    exit: 'Only whether there is a destination',
    permission: 'Permission',
    target: 'Only the kind, never the name',
    action: 'Action',
    choice: 'Choice',
  },
  events: usageEvents,
};
