import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import type { ScheduleFunction } from 'firebase-functions/v2/scheduler';

/** The only function whose schedule is every minute. */
const DEFAULT_FUNCTION_NAME = 'expireReports';

/** Runs the scheduled function in the query parameter `name`; no emulator fires `onSchedule`. */
export function createScheduleTrigger(cloudFunctions: Record<string, object>): HttpsFunction {
  return onRequest(async (request, response) => {
    const name =
      typeof request.query.name === 'string' ? request.query.name : DEFAULT_FUNCTION_NAME;
    const scheduleFunction = cloudFunctions[name] as ScheduleFunction | undefined;
    if (scheduleFunction === undefined) {
      response.status(404).send(`name ${name} is not one of ${Object.keys(cloudFunctions).join()}`);
      return;
    }
    await scheduleFunction.run({ scheduleTime: new Date().toISOString() });
    response.sendStatus(204);
  });
}
