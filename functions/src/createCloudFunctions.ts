import { FUNCTIONS_REGION } from '@gleisfunk/domain';
import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import type { PushSender } from './push/PushSender';
import { createUsageFunctions } from './usage';

export interface CloudFunctionDependencies {
  pushSender: PushSender;
}

/** Returns every function by its deployed name. An entry calls this once. */
export function createCloudFunctions(
  _dependencies: CloudFunctionDependencies,
): Record<string, object> {
  initializeApp();
  setGlobalOptions({ region: FUNCTIONS_REGION });
  return {
    getServerTime: onCall(() => ({ now: Date.now() })),
    ...createUsageFunctions(),
  };
}
