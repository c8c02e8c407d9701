import type { FollowAlertPreferences } from '../profile';
import type { ReportType } from '../report';

/** `hour` is the city's hour. Equal start and end hours make an empty range. */
export function isQuietHour(
  quietHours: FollowAlertPreferences['quietHours'],
  hour: number,
): boolean {
  if (quietHours === null) {
    return false;
  }
  const { startHour, endHour } = quietHours;
  return startHour <= endHour
    ? hour >= startHour && hour < endHour
    : hour >= startHour || hour < endHour;
}

/** Applies the type toggles and the quiet hours, but not the push switch. */
export function isFollowAlertAllowed(
  preferences: FollowAlertPreferences,
  type: ReportType,
  hour: number,
): boolean {
  return preferences.reportTypes.includes(type) && !isQuietHour(preferences.quietHours, hour);
}
