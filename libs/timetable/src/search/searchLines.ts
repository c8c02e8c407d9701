import type { Line } from '../model';
import { foldText, splitWords } from './splitWords';

const MAX_RESULT_COUNT = 6;

/**
 * Finds lines by short name, also with a space or another word ("u 8", "Bus M29"). An exact match
 * comes first; otherwise the order of `lines` is kept.
 */
export function searchLines(lines: readonly Line[], query: string): Line[] {
  const name = foldText(query);
  const words = splitWords(query);
  const isExactMatch = (line: Line): boolean => foldText(line.shortName) === name;
  // Without a digit, "s" would list every suburban line above the stations.
  const isPrefixMatch = (line: Line): boolean =>
    /\d/.test(name) && foldText(line.shortName).startsWith(name);

  const matches = new Set([...lines.filter(isExactMatch), ...lines.filter(isPrefixMatch)]);
  const results =
    matches.size > 0
      ? [...matches]
      : lines.filter((line) => words.includes(foldText(line.shortName)));
  return results.slice(0, MAX_RESULT_COUNT);
}
