const INITIAL_DELAY_MS = 1000;

export interface RetryTimer {
  /** Schedules one call of `retry`. The delay doubles each time, up to `maxDelayMs`. */
  schedule(): void;
  /** Cancels a scheduled call and restores the initial delay. */
  reset(): void;
}

export function createRetryTimer(retry: () => void, maxDelayMs: number): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_DELAY_MS;

  return {
    schedule() {
      clearTimeout(timer);
      timer = setTimeout(retry, delayMs);
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    },
    reset() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
