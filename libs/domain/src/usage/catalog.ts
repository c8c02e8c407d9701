import { LOCALES } from '../profile';
import { REPORT_TYPES, VOTE_KINDS } from '../report';

export const USAGE_SCREENS = [
  'onboarding',
  'map',
  'search',
  'station',
  'line',
  'inspectionHistory',
  'pickReportLocation',
  'newReport',
  'reportDetail',
  'startTrip',
  'trip',
  'changeLine',
  'saved',
  'recentAlerts',
  'badges',
  'account',
  'signIn',
  'eventNotice',
  'settings',
  'notificationSettings',
  'usageStatistics',
  'usageCatalog',
  'about',
  'admin',
] as const;
export type UsageScreen = (typeof USAGE_SCREENS)[number];

/**
 * Every event that can be counted, with the allowed values of each property. Properties are
 * enumerations, so an event cannot hold a station, line, coordinate, text or id.
 */
export const USAGE_EVENT_CATALOG = {
  deviceActive: { language: LOCALES, platform: ['ios', 'android'] },
  screenViewed: { screen: USAGE_SCREENS },
  searchCompleted: { outcome: ['result', 'noResult'] },
  reportStarted: { source: ['map', 'station', 'line', 'trip'] },
  reportSubmitted: { type: REPORT_TYPES },
  reportRefused: { reason: ['rateLimited', 'tooOld', 'rejected'] },
  reportWithdrawn: {},
  voteSubmitted: { kind: VOTE_KINDS },
  outboxEntrySent: { entry: ['report', 'vote'], delivery: ['immediate', 'delayed'] },
  outboxEntryDropped: { entry: ['report', 'vote'] },
  tripStarted: { source: ['station', 'recent'], exit: ['chosen', 'open'] },
  tripBoarded: { source: ['location', 'tap'] },
  tripEnded: { reason: ['manual', 'arrived', 'timeout', 'replaced'] },
  lineChanged: { kind: ['planned', 'unplanned', 'replacementBus'] },
  alertRaised: { source: ['trip', 'follow'] },
  alertOpened: { source: ['trip', 'follow'] },
  permissionAnswered: {
    permission: ['location', 'notifications'],
    outcome: ['granted', 'denied'],
  },
  followChanged: { target: ['station', 'line'], action: ['followed', 'unfollowed'] },
  accountChanged: { action: ['created', 'signedIn', 'signedInWithCode', 'signedOut'] },
  tierReached: {},
  weeklyOptInChanged: { choice: ['on', 'off'] },
} as const satisfies Record<string, Record<string, readonly string[]>>;

type UsageEventCatalog = typeof USAGE_EVENT_CATALOG;
type AllowedValue<Values> = Values extends readonly (infer Value)[] ? Value : never;

export type UsageEventName = keyof UsageEventCatalog;

/** For example `{ name: 'tripEnded', reason: 'arrived' }`. */
export type UsageEvent = {
  [Name in UsageEventName]: { name: Name } & {
    [Property in keyof UsageEventCatalog[Name]]: AllowedValue<UsageEventCatalog[Name][Property]>;
  };
}[UsageEventName];

/** The shape of one language's labels. The compiler requires one for each event and value. */
export type UsageEventLabels = {
  [Name in UsageEventName]: { title: string } & {
    [Property in keyof UsageEventCatalog[Name]]: Record<
      AllowedValue<UsageEventCatalog[Name][Property]> & string,
      string
    >;
  };
};

export type UsagePropertyName = {
  [Name in UsageEventName]: keyof UsageEventCatalog[Name];
}[UsageEventName];
