import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../../ports';

export function getPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
