import * as z from 'zod/mini';

import { REPORT_TYPES } from '../report/report';
import { LOCALES } from './locale';

const hourSchema = z.int().check(z.minimum(0), z.maximum(23));

export const followAlertPreferencesSchema = z.object({
  isPushEnabled: z.boolean(),
  /** Report types that raise a follow alert. */
  reportTypes: z.array(z.enum(REPORT_TYPES)),
  /** Hours in the city's time zone; the range excludes `endHour` and can span midnight. */
  quietHours: z.nullable(z.object({ startHour: hourSchema, endHour: hourSchema })),
});
export type FollowAlertPreferences = z.infer<typeof followAlertPreferencesSchema>;

export const DEFAULT_FOLLOW_ALERT_PREFERENCES: FollowAlertPreferences = {
  isPushEnabled: true,
  reportTypes: [...REPORT_TYPES],
  quietHours: null,
};

/** The document `profiles/{uid}`, without `schemaVersion`. */
export const profileSchema = z.object({
  isAnonymous: z.boolean(),
  emoji: z.string(),
  weeklyOptIn: z.boolean(),
  /** Mirrors the latest choice on any device. It never enables counting on a device. */
  analyticsConsent: z.boolean(),
  /** Mirrors the custom claim. Only the server changes it. */
  isModerator: z.boolean(),
  locale: z.enum(LOCALES),
  followAlerts: followAlertPreferencesSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The fields that the owner can update. */
export type ProfilePreferences = Omit<Profile, 'emoji' | 'isModerator'>;

/** Returns a new rider's profile: no role, no opt-in, and the default follow alerts. */
export function createProfile(fields: Pick<Profile, 'isAnonymous' | 'emoji' | 'locale'>): Profile {
  return {
    ...fields,
    weeklyOptIn: false,
    analyticsConsent: false,
    isModerator: false,
    followAlerts: DEFAULT_FOLLOW_ALERT_PREFERENCES,
  };
}
