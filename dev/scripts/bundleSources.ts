const APP_ENTRY_SOURCE = '/mobile-app/src/main.tsx';
const NON_PRODUCTION_PATTERN = /^\/(dev|tests|benchmarks)\/|^\/(libs|mobile-app)\/.*\/testing\//;

/** `sources` are the paths in a source map, which start with a slash at the repository root. */
export function findNonProductionSources(sources: readonly string[]): string[] {
  // Without this, a change in Metro's path format would make every bundle pass.
  if (!sources.includes(APP_ENTRY_SOURCE)) {
    throw new Error(`sources lacks ${APP_ENTRY_SOURCE}; its last element is ${sources.at(-1)}`);
  }
  return sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
}
