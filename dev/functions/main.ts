import { createCloudFunctions } from '@gleisfunk/functions/src/createCloudFunctions';

import { fakePushSender } from './fakePushSender';
import { createScheduleTrigger } from './scheduleTrigger';

const cloudFunctions = createCloudFunctions({ pushSender: fakePushSender });

export = { ...cloudFunctions, runSchedule: createScheduleTrigger(cloudFunctions) };
