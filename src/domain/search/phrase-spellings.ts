import { splitMoras } from '../moras';
import { parseRuby } from '../poem-text/ruby';
import { normalizeText, toSearchKey } from './search-key';
import { addEdge, addPath, type SpellingGraph } from './spelling-graph';

/** Mora `m` of phrase `p` starts at node `p * NODES_PER_PHRASE + m`. */
const NODES_PER_PHRASE = 100;

const KANJI_RUN = /[^ぁ-ん]+/g;
/** The keys of the moras whose romanization depends on the next mora. */
const CONTEXTUAL_MORA_KEYS: Record<string, string[]> = {
  ん: ['n', 'nn', 'm'],
  っ: ['k', 's', 't', 'h', 'tu'],
};

const keysByMora = new Map(Object.entries(CONTEXTUAL_MORA_KEYS));

function getMoraKeys(mora: string): string[] {
  const keys = keysByMora.get(mora) ?? [toSearchKey(normalizeText(mora))];
  keysByMora.set(mora, keys);
  return keys;
}

/** Returns the keys of two moras that form a long vowel, as in `Osaka`, おおさか and おうさか. */
function getLongVowelKeys(key: string, nextMora: string | undefined): string[] {
  if (key.endsWith('o') && (nextMora === 'お' || nextMora === 'う')) {
    return [key, `${key}o`, `${key}u`];
  }
  return key.endsWith('u') && nextMora === 'う' ? [key] : [];
}

/** The readings of a phrase differ in length, but all end where the next phrase starts. */
function getNode(phraseIndex: number, moraIndex: number, moraCount: number): number {
  return phraseIndex * NODES_PER_PHRASE + (moraIndex < moraCount ? moraIndex : NODES_PER_PHRASE);
}

/** Returns the index of the phrase that starts at `node`, or null for a node inside a phrase. */
export function getStartedPhraseIndex(node: number): number | null {
  return node % NODES_PER_PHRASE === 0 ? node / NODES_PER_PHRASE : null;
}

export function addReading(graph: SpellingGraph, phraseIndex: number, kana: string): void {
  const moras = splitMoras(kana);
  const getMoraNode = (moraIndex: number) => getNode(phraseIndex, moraIndex, moras.length);
  moras.forEach((mora, index) => {
    for (const key of getMoraKeys(mora)) {
      addEdge(graph, getMoraNode(index), getMoraNode(index + 1), key);
      for (const longVowelKey of getLongVowelKeys(key, moras[index + 1])) {
        addEdge(graph, getMoraNode(index), getMoraNode(index + 2), longVowelKey);
      }
    }
  });
}

/** Adds each kanji of `rubyNotation` in parallel with the moras of its reading. */
export function addKanji(graph: SpellingGraph, phraseIndex: number, rubyNotation: string): void {
  let moraCount = 0;
  const spans = parseRuby(rubyNotation).map(({ text, ruby }) => {
    const startIndex = moraCount;
    moraCount += splitMoras(ruby || text).length;
    return { kanji: ruby ? [...text] : [], startIndex, endIndex: moraCount };
  });
  for (const { kanji, startIndex, endIndex } of spans) {
    const startNode = getNode(phraseIndex, startIndex, moraCount);
    addPath(graph, startNode, getNode(phraseIndex, endIndex, moraCount), kanji);
  }
}

/** Adds a spelling without ruby. Each run of kanji reads as what the kana around it leave over. */
export function addSpelling(
  graph: SpellingGraph,
  phraseIndex: number,
  text: string,
  kana: string,
): void {
  const match = new RegExp(`^${text.replace(KANJI_RUN, '(.+)')}$`).exec(kana);
  if (!match) throw new Error(`kana must be a reading of text ${text}, received ${kana}`);
  const readings = match.slice(1);
  const rubyNotation = text.replace(KANJI_RUN, (kanji) => `${kanji}[${readings.shift()}]`);
  addReading(graph, phraseIndex, kana);
  addKanji(graph, phraseIndex, rubyNotation);
}
