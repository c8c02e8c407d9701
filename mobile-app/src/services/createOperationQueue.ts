import { logError } from './logError';

/** Resolves when `operation` has ended. A failure is logged under `description`. */
type EnqueueOperation = (description: string, operation: () => Promise<void>) => Promise<void>;

/** Returns a function that runs operations one at a time, in the order of its calls. */
export function createOperationQueue(): EnqueueOperation {
  let lastOperation = Promise.resolve();
  return (description, operation) => {
    lastOperation = lastOperation
      .then(operation)
      .catch((error: unknown) => logError(description, error));
    return lastOperation;
  };
}
