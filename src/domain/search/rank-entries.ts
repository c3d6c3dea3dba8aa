import { PHRASE_INDEXES } from '../poem-text/phrases';
import { getStartedPhraseIndex } from './phrase-spellings';
import { joinTerms, type SearchTerm } from './query';
import type { SearchEntry } from './search-entry';
import { findStartNodes } from './spelling-graph';

/** A lower rank comes first. */
const RANKS = {
  number: 0,
  upperVerseStart: 1,
  lowerVerseStart: 2,
  phraseStart: 3,
  insidePhrase: 4,
  author: 5,
  translation: 6,
};
/** For a term that ends inside a mora or a name, as `chihay` does. */
const PREFIX_MATCH_PENALTY = 10;
const SEPARATE_TERMS_PENALTY = 20;
const NO_MATCH = Infinity;
/** The key of a の between two kanji, which people add to a name: 藤原の定家. */
const NAME_PARTICLE = /([^a-z])no(?=[^a-z])/g;

export interface SearchResult {
  poemNumber: number;
  /** A term occurs only in the translation. */
  isTranslationMatch: boolean;
}

function rankStartNode(node: number): number {
  const phraseIndex = getStartedPhraseIndex(node);
  if (phraseIndex === PHRASE_INDEXES.upper[0]) return RANKS.upperVerseStart;
  if (phraseIndex === PHRASE_INDEXES.lower[0]) return RANKS.lowerVerseStart;
  return phraseIndex === null ? RANKS.insidePhrase : RANKS.phraseStart;
}

function rankKey({ text, authorNames }: SearchEntry, key: string, isPrefix: boolean): number {
  const startNodes = findStartNodes(text, key, isPrefix);
  if (startNodes.length > 0) return Math.min(...startNodes.map(rankStartNode));
  const nameKeys = [...new Set([key, key.replace(NAME_PARTICLE, '$1')])];
  const isAuthorMatch = nameKeys.some((nameKey) =>
    authorNames.some((name) => findStartNodes(name, nameKey, isPrefix).length > 0),
  );
  return isAuthorMatch ? RANKS.author : NO_MATCH;
}

function rankTerm(entry: SearchEntry, term: SearchTerm, includesTranslation: boolean): number {
  if (term.poemNumber === entry.poemNumber) return RANKS.number;
  const rank = rankKey(entry, term.key, false);
  if (rank !== NO_MATCH) return rank;
  if (!/[a-z]$/.test(term.text)) return NO_MATCH;
  if (includesTranslation && entry.translationWords.includes(` ${term.text}`)) {
    return RANKS.translation;
  }
  return PREFIX_MATCH_PENALTY + rankKey(entry, term.key, true);
}

/** Returns the entries that contain all of `terms`, best match first and otherwise in order. */
export function rankEntries(
  entries: readonly SearchEntry[],
  terms: readonly SearchTerm[],
  includesTranslation: boolean,
): SearchResult[] {
  if (terms.length === 0) return [];
  const joinedTerm = joinTerms(terms);
  const distinctTerms = [...new Map(terms.map((term) => [term.text, term])).values()];

  function matchEntry(entry: SearchEntry, requiredTerms: readonly SearchTerm[], penalty: number) {
    const ranks: number[] = [];
    for (const term of requiredTerms) {
      const rank = rankTerm(entry, term, includesTranslation);
      if (rank === NO_MATCH) return null;
      ranks.push(rank);
    }
    const isTranslationMatch = ranks.includes(RANKS.translation);
    const result = { poemNumber: entry.poemNumber, isTranslationMatch };
    return { result, rank: penalty + Math.max(...ranks) };
  }

  return entries
    .map((entry) => {
      const joinedMatch = matchEntry(entry, [joinedTerm], 0);
      if (joinedMatch || terms.length === 1) return joinedMatch;
      return matchEntry(entry, distinctTerms, SEPARATE_TERMS_PENALTY);
    })
    .filter((match) => match !== null)
    .sort((first, second) => first.rank - second.rank)
    .map(({ result }) => result);
}
