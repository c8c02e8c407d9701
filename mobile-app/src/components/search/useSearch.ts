import { searchLines, type Line, type Station } from '@gleisfunk/timetable';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore, useTimetable } from '../../store/hooks';

/** A search counts as completed once its text has not changed for this long. */
const DEBOUNCE_DELAY_MS = 1500;

export interface Search {
  query: string;
  hasQuery: boolean;
  stations: Station[];
  lines: Line[];
  setQuery(query: string): void;
  /** Call when the rider opens a result. */
  completeSearch(): void;
}

export function useSearch({ includesLines }: { includesLines: boolean }): Search {
  const allLines = useTimetable().timetable.lines;
  const searchStations = useAppStore('search', (state) => state.searchStations);
  const trackCompletedSearch = useAppStore('search', (state) => state.trackCompletedSearch);
  const [query, setQuery] = useState('');
  const trackedQueryRef = useRef('');
  // The field shows a keystroke at once; the results follow in a render that yields to the next one.
  const text = useDeferredValue(query.trim());

  const stations = useMemo(() => (text === '' ? [] : searchStations(text)), [searchStations, text]);
  const lines = useMemo(
    () => (includesLines && text !== '' ? searchLines(allLines, text) : []),
    [allLines, includesLines, text],
  );
  const resultCount = stations.length + lines.length;

  const trackQueryOnce = useCallback(() => {
    if (text !== '' && text !== trackedQueryRef.current) {
      trackCompletedSearch(resultCount);
    }
    trackedQueryRef.current = text;
  }, [resultCount, text, trackCompletedSearch]);

  useEffect(() => {
    const timer = setTimeout(trackQueryOnce, text === '' ? 0 : DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, trackQueryOnce]);

  const completeSearch = useCallback(() => {
    trackQueryOnce();
    Keyboard.dismiss();
  }, [trackQueryOnce]);

  return { query, hasQuery: text !== '', stations, lines, setQuery, completeSearch };
}
