import type { UsageEventLabels } from '@gleisfunk/domain';

import { transit } from './transit';

export const usageEvents: UsageEventLabels = {
  deviceActive: {
    title: 'First open of the day',
    language: {
      de: 'German',
      en: 'English',
      es: 'Spanish',
      tr: 'Turkish',
    },
    platform: { ios: 'iOS', android: 'Android' },
  },
  screenViewed: {
    title: 'Screen opened',
    screen: {
      onboarding: 'Welcome',
      map: 'Map',
      search: 'Search',
      station: 'Station page',
      line: 'Line page',
      inspectionHistory: 'Inspection history',
      pickReportLocation: 'Place of a report',
      newReport: 'New report',
      reportDetail: 'Report',
      startTrip: 'Start trip',
      trip: 'Trip',
      changeLine: 'Change line',
      saved: 'Saved',
      recentAlerts: 'Recent alerts',
      badges: 'Badges',
      account: 'Account',
      signIn: 'Sign in',
      eventNotice: 'Event notice',
      settings: 'Settings',
      notificationSettings: 'Notifications',
      usageStatistics: 'Usage statistics',
      usageCatalog: 'What is counted',
      about: 'About and legal',
      admin: 'Moderation',
    },
  },
  searchCompleted: {
    title: 'Search made',
    outcome: { result: 'With a result', noResult: 'No result' },
  },
  reportStarted: {
    title: 'Report started',
    source: {
      map: 'Map',
      station: 'Station page',
      line: 'Line page',
      trip: 'Trip',
    },
  },
  reportSubmitted: { title: 'Report sent', type: transit.reportTypes },
  reportRefused: {
    title: 'Report not accepted',
    reason: {
      rateLimited: 'Hourly limit',
      tooOld: 'Too old',
      rejected: 'Other reason',
    },
  },
  reportWithdrawn: { title: 'Report withdrawn' },
  voteSubmitted: {
    title: 'Vote on a report',
    kind: {
      confirm: 'Confirmed',
      deny: 'No longer true',
      flag: 'Flagged',
    },
  },
  outboxEntrySent: {
    title: 'Report or vote delivered',
    entry: { report: 'Report', vote: 'Vote' },
    delivery: { immediate: 'At once', delayed: 'Later' },
  },
  outboxEntryDropped: {
    title: 'Report or vote not delivered',
    entry: { report: 'Report', vote: 'Vote' },
  },
  tripStarted: {
    title: 'Trip started',
    source: { station: 'Station page', recent: 'Recent trip' },
    exit: { chosen: 'With a destination', open: 'Without a destination' },
  },
  tripBoarded: {
    title: 'Boarded',
    source: { location: 'Detected', tap: 'Tapped' },
  },
  tripEnded: {
    title: 'Trip ended',
    reason: {
      manual: 'Ended by hand',
      arrived: 'Arrived',
      timeout: 'Timed out',
      replaced: 'New trip started',
    },
  },
  lineChanged: {
    title: 'Line changed',
    kind: {
      planned: 'Planned',
      unplanned: 'Unplanned',
      replacementBus: 'Replacement bus',
    },
  },
  alertRaised: {
    title: 'Alert shown',
    source: { trip: 'Trip', follow: 'Saved' },
  },
  alertOpened: {
    title: 'Alert opened',
    source: { trip: 'Trip', follow: 'Saved' },
  },
  permissionAnswered: {
    title: 'Permission answered',
    permission: { location: 'Location', notifications: 'Notifications' },
    outcome: { granted: 'Allowed', denied: 'Not allowed' },
  },
  followChanged: {
    title: 'Following changed',
    target: { station: 'A station', line: 'A line' },
    action: { followed: 'Followed', unfollowed: 'Unfollowed' },
  },
  accountChanged: {
    title: 'Account used',
    action: {
      created: 'Created',
      signedIn: 'Signed in',
      signedInWithCode: 'Signed in with a code',
      signedOut: 'Signed out',
    },
  },
  tierReached: { title: 'Badge earned' },
  weeklyOptInChanged: {
    title: 'Weekly list',
    choice: { on: 'Joined', off: 'Left' },
  },
};
