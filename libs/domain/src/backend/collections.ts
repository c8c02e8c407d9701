export const FUNCTIONS_REGION = 'europe-west3';

/** The `schemaVersion` field of every Firestore document. */
export const DOCUMENT_SCHEMA_VERSION = 1;

export const COLLECTIONS = {
  reports: 'reports',
  reportOwners: 'reportOwners',
  reportQuotas: 'reportQuotas',
  votes: 'votes',
  profiles: 'profiles',
  pushTokens: 'pushTokens',
  follows: 'follows',
  pushDispatches: 'pushDispatches',
  badgeProgress: 'badgeProgress',
  weeklyScores: 'weeklyScores',
  inspectionStats: 'inspectionStats',
  eventNotices: 'eventNotices',
  timetables: 'timetables',
  usageTotals: 'usageTotals',
  usageQuotas: 'usageQuotas',
  usageBatchKeys: 'usageBatchKeys',
  moderationLog: 'moderationLog',
  signInCodes: 'signInCodes',
  signInAttempts: 'signInAttempts',
  deletionTombstones: 'deletionTombstones',
} as const;
