/** How long the server keeps data, in days. */
export const RETENTION_DAYS = {
  /** From `expiresAt`; includes the owner record and the votes. */
  report: 7,
  /** From the last point of the week. */
  weeklyScore: 14,
  moderationLog: 365,
  /** Outlasts the retries of a trigger. */
  pushDispatch: 2,
  /** Outlasts an ID token, which is valid for an hour. */
  deletionTombstone: 1,
} as const;
