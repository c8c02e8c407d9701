/**
 * Records a failure that the app recovers from. `operation` names what failed and must hold no
 * coordinate or other personal data.
 */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}

/** Logs the rejection of a promise whose result no caller awaits. */
export function runInBackground(operation: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logError(operation, error));
}
