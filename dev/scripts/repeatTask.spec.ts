import { MINUTE_MS } from '@gleisfunk/domain';

import { repeatTask } from './repeatTask';

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('runs the task once per interval', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  void repeatTask('schedule', MINUTE_MS, task);

  await jest.advanceTimersByTimeAsync(3.5 * MINUTE_MS);

  expect(task).toHaveBeenCalledTimes(3);
});

it('logs a failed run and continues', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const task = jest.fn().mockResolvedValue(undefined).mockRejectedValueOnce(new Error('refused'));
  void repeatTask('schedule', MINUTE_MS, task);

  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  expect(logError.mock.calls).toEqual([['[schedule] Error: refused']]);
  expect(task).toHaveBeenCalledTimes(2);
});
