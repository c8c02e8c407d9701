/**
 * Runs `task` `intervalMs` after each previous run, and never settles. A failed run is logged,
 * since the functions may only be reloading.
 */
export async function repeatTask(
  name: string,
  intervalMs: number,
  task: () => Promise<void>,
): Promise<never> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
    await task().catch((error: unknown) => console.error(`[${name}] ${String(error)}`));
  }
}
