import { splitMoras } from '../moras';
import type { Poem } from '../poem';
import { splitUpperKana } from './deciding-syllables';
import { getModernReading, getPhrases } from './phrases';

/** Returns the phrases of the verse that holds mora number `moraCount`, up to that mora. */
export function revealPhrases(poem: Poem, moraCount: number): string[] {
  const upperMoraCount = splitMoras(getModernReading(poem, 'upper')).length;
  const verse = moraCount > upperMoraCount ? 'lower' : 'upper';
  let remainingCount = verse === 'lower' ? moraCount - upperMoraCount : moraCount;
  return getPhrases(poem, 'modern', verse).flatMap((phrase) => {
    const moras = splitMoras(phrase).slice(0, remainingCount);
    remainingCount -= moras.length;
    return moras.length > 0 ? moras.join('') : [];
  });
}

/** Splits the first `minPhraseCount` phrases, or as many as the deciding syllables reach. */
export function splitOpening(poem: Poem, decidingLength: number, minPhraseCount: number) {
  const { deciding } = splitUpperKana(poem, decidingLength);
  const phraseCount = Math.max(minPhraseCount, deciding.split(' ').length);
  const joinPhrases = (spelling: 'modern' | 'romanized') =>
    getPhrases(poem, spelling).slice(0, phraseCount).join(' ');
  return {
    phraseCount,
    deciding,
    rest: joinPhrases('modern').slice(deciding.length),
    romanization: joinPhrases('romanized'),
  };
}
