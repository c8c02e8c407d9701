/** How the Firebase SDKs reject the requests that are in flight when their app is deleted. */
const SHUTDOWN_ERROR_PATTERN =
  /instance was deleted|already deleted|already been terminated|Firestore shutting down|Call cancelled/;

/** A real process ends with its requests, so a stopped rider must not log their failure. */
export function ignoreShutdownWarnings(): void {
  const { warn } = console;
  console.warn = (...values: unknown[]) => {
    if (!values.some((value) => SHUTDOWN_ERROR_PATTERN.test(String(value)))) {
      warn(...values);
    }
  };
}
