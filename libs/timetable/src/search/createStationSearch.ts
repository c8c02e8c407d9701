import MiniSearch, { type Query } from 'minisearch';

import { getElement } from '../collections';
import type { Station, Timetable } from '../model';
import { createNameRules } from './createNameRules';
import { rankStations } from './rankStations';
import { foldText, splitWords } from './splitWords';

/** Further characters of a query are ignored. */
export const MAX_QUERY_LENGTH = 80;
const MAX_RESULT_COUNT = 20;
/** A word tolerates one typo from 4 letters and two from 5. A swap of two letters counts as two. */
const MIN_FUZZY_WORD_LENGTH = 3;
/** MiniSearch matches a prefix or a typo, not both, so the start of each name is indexed too. */
const NAME_START_LENGTH = 7;

export type StationSearch = (query: string) => Station[];

interface StationDocument {
  id: number;
  station: Station;
  words: string;
  /** The name without separators and ignored words, so that "Mehring Damm" finds Mehringdamm. */
  joinedName: string;
  nameStart: string;
  importance: number;
}

/** `spellings` holds the joined query as typed and with its abbreviations expanded. */
function getScore({ joinedName, importance }: StationDocument, spellings: string[]): number {
  const spelling = getElement(spellings, 0);
  const lengths = [spelling.length, joinedName.length];
  const lengthRatio = Math.min(...lengths) / Math.max(...lengths);
  const exactMatchBonus = spellings.includes(joinedName) ? 2 : 0;
  const sameStartBonus = joinedName.startsWith(spelling.slice(0, 3)) ? 0.3 : 0;
  return exactMatchBonus + sameStartBonus + lengthRatio ** 2 + Math.log1p(importance) / 3;
}

function buildSearch(timetable: Timetable): StationSearch {
  const { expandWord, splitStationName, dropIgnoredWords } = createNameRules(timetable);
  const documents = rankStations(timetable).map(({ station, importance }, id): StationDocument => {
    const expandedWords = splitStationName(station.name);
    const words = [...new Set([...splitWords(station.name), ...expandedWords])].join(' ');
    const joinedName = foldText(dropIgnoredWords(expandedWords).join(''));
    const nameStart = joinedName.slice(0, NAME_START_LENGTH);
    return { id, station, words, joinedName, nameStart, importance };
  });
  const index = new MiniSearch<StationDocument>({
    fields: ['words', 'joinedName', 'nameStart'],
    tokenize: (text) => text.split(' '),
  });
  index.addAll(documents);

  /** Returns queries from strict to tolerant. Only the first one with a result is used. */
  function createQueries(words: string[], spellings: string[]): Query[] {
    const createQuery = (typoCount: number): Query => ({
      prefix: true,
      fuzzy: (word) => word.length >= MIN_FUZZY_WORD_LENGTH + typoCount && typoCount,
      queries: [
        { fields: ['joinedName'], queries: spellings },
        {
          fields: ['words'],
          combineWith: 'AND',
          queries: words.map((word) => ({ combineWith: 'OR', queries: [word, expandWord(word)] })),
        },
      ],
    });
    const nameStartQuery: Query = {
      fields: ['nameStart'],
      fuzzy: (word) => word.length === NAME_START_LENGTH && 2,
      queries: [getElement(spellings, 0).slice(0, NAME_START_LENGTH)],
    };
    return [createQuery(0), createQuery(1), createQuery(2), nameStartQuery];
  }

  return (text) => {
    const words = dropIgnoredWords(splitWords(text.slice(0, MAX_QUERY_LENGTH)));
    const spellings = [words, words.map(expandWord)].map((variant) => foldText(variant.join('')));
    for (const query of createQueries(words, spellings)) {
      const matches = index.search(query).map(({ id }) => getElement(documents, Number(id)));
      if (matches.length > 0) {
        return matches
          .map((match) => ({ station: match.station, score: getScore(match, spellings) }))
          .sort((first, second) => second.score - first.score)
          .slice(0, MAX_RESULT_COUNT)
          .map(({ station }) => station);
      }
    }
    return [];
  };
}

/** Returns the best match first. The index is built on the first call, which may have no query. */
export function createStationSearch(timetable: Timetable): StationSearch {
  let search: StationSearch | undefined;
  return (query) => (search ??= buildSearch(timetable))(query);
}
