import MiniSearch, { type Query } from 'minisearch';

import { getElement } from '../collections';
import type { Station, Timetable } from '../model';
import type { NameRules } from './createNameRules';
import { rankStations } from './rankStations';
import { foldText, splitWords } from './splitWords';

/** MiniSearch matches a prefix or a typo, not both, so the start of each name is indexed too. */
export const NAME_START_LENGTH = 7;

export interface StationDocument {
  id: number;
  station: Station;
  words: string;
  /** The name without separators and ignored words, so that "Mehring Damm" finds Mehringdamm. */
  joinedName: string;
  nameStart: string;
  importance: number;
}

export interface StationIndex {
  /** Indexes up to `maxCount` further stations. Returns whether all stations are indexed. */
  addStations(maxCount: number): boolean;
  findDocuments(query: Query): StationDocument[];
}

/** Returns an empty index, which `addStations` fills. */
export function createStationIndex(timetable: Timetable, nameRules: NameRules): StationIndex {
  const pendingStations = rankStations(timetable);
  const documents: StationDocument[] = [];
  const miniSearch = new MiniSearch<StationDocument>({
    fields: ['words', 'joinedName', 'nameStart'],
    tokenize: (text) => text.split(' '),
  });

  function addStation(station: Station, importance: number): void {
    const expandedWords = nameRules.splitStationName(station.name);
    const words = [...new Set([...splitWords(station.name), ...expandedWords])].join(' ');
    const joinedName = foldText(nameRules.dropIgnoredWords(expandedWords).join(''));
    const nameStart = joinedName.slice(0, NAME_START_LENGTH);
    const document = { id: documents.length, station, words, joinedName, nameStart, importance };
    documents.push(document);
    miniSearch.add(document);
  }

  return {
    addStations(maxCount) {
      for (const { station, importance } of pendingStations.splice(0, maxCount)) {
        addStation(station, importance);
      }
      return pendingStations.length === 0;
    },
    findDocuments: (query) =>
      miniSearch.search(query).map(({ id }) => getElement(documents, Number(id))),
  };
}
