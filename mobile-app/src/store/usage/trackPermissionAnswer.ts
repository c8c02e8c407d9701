import type { PermissionStatus } from '../../ports';
import type { UsageStore } from './createUsageStore';

/** Counts the result of a system prompt. Every `status` but `granted` counts as denied. */
export function trackPermissionAnswer(
  usage: UsageStore,
  permission: 'location' | 'notifications',
  status: PermissionStatus,
): void {
  const outcome = status === 'granted' ? 'granted' : 'denied';
  usage.getState().track({ name: 'permissionAnswered', permission, outcome });
}
