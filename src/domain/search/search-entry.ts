import type { Poem } from '../poem';
import { getPhrases } from '../poem-text/phrases';
import { addKanji, addReading, addSpelling } from './phrase-spellings';
import { normalizeText, splitWords, toSearchKey } from './search-key';
import { addPath, makeLabelOptional, type SpellingGraph } from './spelling-graph';

const READINGS = ['historical', 'modern', 'spoken'] as const;
/** The search key of の. */
const PARTICLE_KEY = 'no';
const KANJI_LABEL = /[^a-z]/;
const ANY_LABEL = /./;

export interface SearchEntry {
  poemNumber: number;
  text: SpellingGraph;
  authorNames: SpellingGraph[];
  /** The normalized words of the English translation, each preceded by a space. */
  translationWords: string;
}

function buildTextGraph(poem: Poem): SpellingGraph {
  const graph: SpellingGraph = new Map();
  for (const reading of READINGS) {
    getPhrases(poem, reading).forEach((kana, index) => addReading(graph, index, kana));
  }
  getPhrases(poem, 'rubyNotation').forEach((notation, index) => addKanji(graph, index, notation));
  for (const { phraseIndex, text, kana } of poem.variants) {
    addSpelling(graph, phraseIndex, text, kana);
  }
  // Place names are also written without their の: 天香具山, 逢坂関.
  makeLabelOptional(graph, PARTICLE_KEY, KANJI_LABEL);
  return graph;
}

function buildCardNameGraph({ authorKana, authorRuby }: Poem): SpellingGraph {
  const graph: SpellingGraph = new Map();
  addReading(graph, 0, authorKana);
  addReading(graph, 0, authorKana.replace('あそん', 'のあそん'));
  addKanji(graph, 0, authorRuby);
  // People also type the の that a name has only in its reading: 小野の小町.
  addKanji(graph, 0, authorRuby.replaceAll('の]', ']の'));
  return graph;
}

function buildAliasGraph({ name, kana }: Poem['authorAliases'][number]): SpellingGraph {
  const graph: SpellingGraph = new Map();
  addSpelling(graph, 0, name, kana);
  return graph;
}

function buildEnglishNameGraph({ authorEnglish }: Poem): SpellingGraph {
  const graph: SpellingGraph = new Map();
  const wordKeys = splitWords(normalizeText(authorEnglish)).map(toSearchKey);
  addPath(graph, 0, wordKeys.length, wordKeys);
  return graph;
}

export function buildSearchEntry(poem: Poem, englishTranslation: string): SearchEntry {
  const authorNames = [
    buildCardNameGraph(poem),
    buildEnglishNameGraph(poem),
    ...poem.authorAliases.map(buildAliasGraph),
  ];
  // People also read a name without its unwritten の: ふじわらていか.
  for (const graph of authorNames) makeLabelOptional(graph, PARTICLE_KEY, ANY_LABEL);
  return {
    poemNumber: poem.number,
    text: buildTextGraph(poem),
    authorNames,
    translationWords: ` ${splitWords(normalizeText(englishTranslation)).join(' ')}`,
  };
}
