import type { PermissionStatus } from '../../ports';

/** The part of Expo's `PermissionResponse` that the app uses. */
interface PermissionResponse {
  status: 'undetermined' | 'granted' | 'denied';
  canAskAgain: boolean;
}

export function getPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
