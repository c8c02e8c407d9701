import type { Timetable } from '../model';
import { foldText, splitWords } from './splitWords';

/** All words are in the folded spelling of `splitWords`. */
export interface NameRules {
  /** Expands an abbreviation that is the whole word ("hbf") or its end ("kantstr"). */
  expandWord(word: string): string;
  /** Expands only what a period marks as abbreviated, because "Buch" also ends in "ch". */
  splitStationName(name: string): string[];
  /** Drops words such as "S", "Bhf", "UBahn" or "U8", unless no other word remains. */
  dropIgnoredWords(words: string[]): string[];
}

export function createNameRules({ metadata, lines }: Timetable): NameRules {
  const abbreviations = Object.entries(metadata.searchRules.abbreviations)
    .map(([short, long]) => ({ short: foldText(short), long: foldText(long) }))
    .sort((first, second) => second.short.length - first.short.length);
  // A line name without a letter stays, because station names contain numbers too.
  const lineNames = lines.map((line) => line.shortName).filter((name) => /^\D+\d/.test(name));
  const cityWords = metadata.searchRules.ignoredWords;
  const compoundWords = cityWords.flatMap((first) => cityWords.map((second) => first + second));
  const ignoredWords = new Set([...cityWords, ...compoundWords, ...lineNames].map(foldText));

  function expandWord(word: string): string {
    const match = abbreviations.find(({ short }) => word.endsWith(short));
    return match ? foldText(word.slice(0, -match.short.length) + match.long) : word;
  }

  return {
    expandWord,
    splitStationName: (name) =>
      splitWords(name.replace(/(\p{L}+)\./gu, (word) => `${expandWord(foldText(word))} `)),
    dropIgnoredWords(words) {
      const remainingWords = words.filter((word) => !ignoredWords.has(expandWord(word)));
      return remainingWords.length > 0 ? remainingWords : words;
    },
  };
}
