import type { Language } from '../domain/language';
import { ALL_POEM_NUMBERS, POEM_COUNT } from '../domain/poem';
import { parseQuery } from '../domain/search/query';
import { rankEntries, type SearchResult } from '../domain/search/rank-entries';
import { buildSearchEntry, type SearchEntry } from '../domain/search/search-entry';
import { POEMS } from './poems';
import { getPoemReference } from './references';

const ALL_POEM_RESULTS = ALL_POEM_NUMBERS.map((poemNumber) => ({
  poemNumber,
  isTranslationMatch: false,
}));

const searchIndex: SearchEntry[] = [];

/** Indexes up to `poemCount` more poems, and returns the number of poems that remain. */
export function extendSearchIndex(poemCount: number): number {
  for (const poem of POEMS.slice(searchIndex.length, searchIndex.length + poemCount)) {
    searchIndex.push(buildSearchEntry(poem, getPoemReference(poem.number, 'en').translation));
  }
  return POEM_COUNT - searchIndex.length;
}

/** A blank `query` returns every poem and needs no index. Any other one completes the index. */
export function searchPoems(query: string, language: Language): readonly SearchResult[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return ALL_POEM_RESULTS;
  extendSearchIndex(POEM_COUNT);
  return rankEntries(searchIndex, parseQuery(trimmedQuery), language === 'en');
}
