import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 60_000;
const POLLING_DELAY_MS = 25;

type Falsy = false | 0 | '' | null | undefined;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLLING_DELAY_MS);
  } while (Date.now() < deadline);
  throw new Error(`Condition is still falsy after timeoutMs ${timeoutMs}: ${getValue.toString()}`);
}
