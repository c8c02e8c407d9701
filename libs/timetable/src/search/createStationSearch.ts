import type { Query } from 'minisearch';

import { getElement } from '../collections';
import { memoizeValue } from '../memoizeValue';
import type { Station, Timetable } from '../model';
import { createNameRules, type NameRules } from './createNameRules';
import {
  createStationIndex,
  NAME_START_LENGTH,
  type StationDocument,
  type StationIndex,
} from './createStationIndex';
import { foldText, splitWords } from './splitWords';

/** Further characters of a query are ignored. */
export const MAX_QUERY_LENGTH = 80;
const MAX_RESULT_COUNT = 20;
/** A word tolerates one typo from 4 letters and two from 5. A swap of two letters counts as two. */
const MIN_FUZZY_WORD_LENGTH = 3;

/** Returns the best match first. */
export type StationSearch = (query: string) => Station[];

export interface IncrementalStationSearch {
  /** Indexes all remaining stations first, so its result never depends on `indexStations`. */
  searchStations: StationSearch;
  /** Indexes up to `maxCount` further stations. Returns whether all stations are indexed. */
  indexStations(maxCount: number): boolean;
}

interface ParsedQuery {
  /** Each word as typed and with its abbreviation expanded. Ignored words are dropped. */
  wordSpellings: string[][];
  /** The joined words as typed and with their abbreviations expanded. */
  spellings: string[];
  /** With the ignored words, which can be part of a name: "Ost Bahnhof". */
  fullSpelling: string;
}

function parseQuery(text: string, { expandWord, dropIgnoredWords }: NameRules): ParsedQuery {
  const allWords = splitWords(text.slice(0, MAX_QUERY_LENGTH));
  const words = dropIgnoredWords(allWords);
  // In "Friedrich Str.", the first word only ends like the abbreviation "Ch.".
  const withLastWordExpanded = [...words.slice(0, -1), ...words.slice(-1).map(expandWord)];
  const variants = [words, words.map(expandWord), withLastWordExpanded];
  return {
    wordSpellings: words.map((word) => [word, expandWord(word)]),
    spellings: [...new Set(variants.map((variant) => foldText(variant.join(''))))],
    fullSpelling: foldText(allWords.map(expandWord).join('')),
  };
}

/** Returns queries from strict to tolerant. Only the first one with a result is used. */
function createIndexQueries({ wordSpellings, spellings }: ParsedQuery): Query[] {
  const createQuery = (typoCount: number): Query => ({
    prefix: true,
    fuzzy: (word) => word.length >= MIN_FUZZY_WORD_LENGTH + typoCount && typoCount,
    queries: [
      { fields: ['joinedName'], queries: spellings },
      {
        fields: ['words'],
        combineWith: 'AND',
        queries: wordSpellings.map((queries) => ({ combineWith: 'OR', queries })),
      },
    ],
  });
  const nameAmongWordsQuery: Query = { fields: ['joinedName'], queries: wordSpellings.flat() };
  const nameStartQuery: Query = {
    fields: ['nameStart'],
    fuzzy: (word) => word.length === NAME_START_LENGTH && 2,
    queries: [getElement(spellings, 0).slice(0, NAME_START_LENGTH)],
  };
  return [createQuery(0), createQuery(1), createQuery(2), nameAmongWordsQuery, nameStartQuery];
}

function getScore({ joinedName, importance }: StationDocument, query: ParsedQuery): number {
  const spelling = getElement(query.spellings, 0);
  const lengths = [spelling.length, joinedName.length];
  const lengthRatio = Math.min(...lengths) / Math.max(...lengths);
  const isExactMatch = query.spellings.includes(joinedName) || query.fullSpelling === joinedName;
  const exactMatchBonus = isExactMatch ? 2 : 0;
  const sameStartBonus = joinedName.startsWith(spelling.slice(0, 3)) ? 0.3 : 0;
  return exactMatchBonus + sameStartBonus + lengthRatio ** 2 + Math.log1p(importance) / 3;
}

function findStations(query: ParsedQuery, index: StationIndex): Station[] {
  for (const indexQuery of createIndexQueries(query)) {
    const matches = index.findDocuments(indexQuery);
    if (matches.length > 0) {
      return matches
        .map((match) => ({ station: match.station, score: getScore(match, query) }))
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_RESULT_COUNT)
        .map(({ station }) => station);
    }
  }
  return [];
}

/** Does no work until it is used. An app spreads the indexing over several frames with it. */
export function createIncrementalStationSearch(timetable: Timetable): IncrementalStationSearch {
  const getNameRules = memoizeValue(() => createNameRules(timetable));
  const getIndex = memoizeValue(() => createStationIndex(timetable, getNameRules()));

  return {
    indexStations: (maxCount) => getIndex().addStations(maxCount),
    searchStations(text) {
      getIndex().addStations(Infinity);
      return findStations(parseQuery(text, getNameRules()), getIndex());
    },
  };
}

/** The index is built on the first call. */
export function createStationSearch(timetable: Timetable): StationSearch {
  return createIncrementalStationSearch(timetable).searchStations;
}
