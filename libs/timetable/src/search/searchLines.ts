import type { Line } from '../model';
import { foldText, splitWords } from './splitWords';

const MAX_RESULT_COUNT = 6;

/**
 * Finds lines by short name, also with a space or another word ("u 8", "Bus M29"). An exact match
 * comes first; otherwise the order of `lines` is kept.
 */
export function searchLines(lines: readonly Line[], query: string): Line[] {
  const queryName = foldText(query);
  const words = splitWords(query);
  const entries = lines.map((line) => ({ line, name: foldText(line.shortName) }));
  const findLines = (isMatch: (name: string) => boolean): Line[] =>
    entries.filter(({ name }) => isMatch(name)).map(({ line }) => line);

  const exactMatches = findLines((name) => name === queryName);
  // Without a digit, "s" would list every suburban line above the stations.
  const prefixMatches = /\d/.test(queryName) ? findLines((name) => name.startsWith(queryName)) : [];
  const matches = [...new Set([...exactMatches, ...prefixMatches])];
  const results = matches.length > 0 ? matches : findLines((name) => words.includes(name));
  return results.slice(0, MAX_RESULT_COUNT);
}
