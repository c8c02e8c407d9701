import { DEFAULT_FOLLOW_ALERT_PREFERENCES } from '../profile';
import { getFollowTargets } from './follow';
import { isFollowAlertAllowed, isQuietHour } from './followAlerts';

it.each([
  ['A', 'U1', ['A', 'U1']],
  ['A', null, ['A']],
  [null, 'U1', ['U1']],
  [null, null, []],
])('getFollowTargets of station %s and line %s is %j', (resolvedStationId, lineId, expected) => {
  const targets = getFollowTargets({ resolvedStationId, lineId });
  expect(targets.map(({ targetId }) => targetId)).toEqual(expected);
});

it.each([
  [13, 15, [13, 14]],
  [22, 2, [0, 1, 22, 23]],
  [7, 7, []],
])('quiet hours from %d to %d are %j', (startHour, endHour, expected) => {
  const hours = Array.from({ length: 24 }, (_, hour) => hour);
  expect(hours.filter((hour) => isQuietHour({ startHour, endHour }, hour))).toEqual(expected);
});

it.each([
  ['the defaults', {}, true],
  ['push off', { isPushEnabled: false }, true],
  ['the type off', { reportTypes: ['crowding' as const] }, false],
  ['a quiet hour', { quietHours: { startHour: 22, endHour: 6 } }, false],
])('isFollowAlertAllowed with %s', (_name, changes, expected) => {
  const preferences = { ...DEFAULT_FOLLOW_ALERT_PREFERENCES, ...changes };
  expect(isFollowAlertAllowed(preferences, 'delay', 23)).toBe(expected);
});
