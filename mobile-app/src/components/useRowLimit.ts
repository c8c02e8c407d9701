import { useDeferredValue } from 'react';

/** More rows than a phone shows at once. */
const INITIAL_ROW_LIMIT = 15;

/**
 * For a list that is not virtualized: limits the rows of the first render, so that a line with 80
 * stops does not delay its screen. The rest follows in a render that yields to input.
 */
export function useRowLimit(): number {
  return useDeferredValue(Infinity, INITIAL_ROW_LIMIT);
}
