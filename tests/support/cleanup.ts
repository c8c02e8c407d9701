const cleanups: (() => unknown)[] = [];

/** Jest runs the registered functions after each test; other runners call `runCleanups`. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** Runs the registered functions in reverse order, and continues after one fails. */
export async function runCleanups(): Promise<void> {
  const cleanup = cleanups.pop();
  if (cleanup === undefined) {
    return;
  }
  try {
    await cleanup();
  } finally {
    await runCleanups();
  }
}
