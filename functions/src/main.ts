import { createCloudFunctions } from './createCloudFunctions';
import { unconfiguredPushSender } from './push/unconfiguredPushSender';

// Firebase deploys each property of the CommonJS export as a function of that name.
export = createCloudFunctions({ pushSender: unconfiguredPushSender });
