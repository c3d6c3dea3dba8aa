import { splitMoras } from '../../domain/moras';
import type { Poem } from '../../domain/poem';
import { splitUpperKana } from '../../domain/poem-text/deciding-syllables';
import { getPhrases, type Verse } from '../../domain/poem-text/phrases';

/** Returns the verse that the first `moraCount` moras of `poem` reach, as far as they reach. */
export function revealPhrases(poem: Poem, moraCount: number): { verse: Verse; phrases: string[] } {
  const upperMoraCount = splitMoras(getPhrases(poem, 'modern', 'upper').join('')).length;
  const verse = moraCount > upperMoraCount ? 'lower' : 'upper';
  let remainingCount = verse === 'lower' ? moraCount - upperMoraCount : moraCount;
  const phrases = getPhrases(poem, 'modern', verse).map((phrase) => {
    const moras = splitMoras(phrase).slice(0, remainingCount);
    remainingCount -= moras.length;
    return moras.join('');
  });
  return { verse, phrases };
}

/** Splits the first `minPhraseCount` phrases, or as many as the deciding syllables reach. */
export function splitOpening(poem: Poem, decidingLength: number, minPhraseCount: number) {
  const { deciding } = splitUpperKana(poem, decidingLength);
  const phraseCount = Math.max(minPhraseCount, deciding.split(' ').length);
  const joinPhrases = (spelling: 'modern' | 'romanized') =>
    getPhrases(poem, spelling).slice(0, phraseCount).join(' ');
  return {
    deciding,
    rest: joinPhrases('modern').slice(deciding.length),
    romanization: joinPhrases('romanized'),
  };
}
