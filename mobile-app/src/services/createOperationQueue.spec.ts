import { createOperationQueue } from './createOperationQueue';
import { logError } from './logError';

jest.mock('./logError');

it('starts an operation only after the previous one has ended', async () => {
  const enqueueOperation = createOperationQueue();
  const endedNames: string[] = [];

  void enqueueOperation('Starting', async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    endedNames.push('start');
  });
  await enqueueOperation('Stopping', async () => {
    endedNames.push('stop');
  });

  expect(endedNames).toEqual(['start', 'stop']);
});

it('logs a failure under its description instead of rejecting', async () => {
  const error = new Error('Location services are disabled');

  await createOperationQueue()('Starting', () => Promise.reject(error));

  expect(logError).toHaveBeenCalledWith('Starting', error);
});
