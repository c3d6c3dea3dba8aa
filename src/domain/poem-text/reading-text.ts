import { splitMoras } from '../moras';
import type { Poem } from '../poem';
import { splitUpperKana } from './deciding-syllables';
import { getModernReading, getPhrases } from './phrases';

/** Spells the deciding syllables by sound, or おう (44) would differ from おお (60, 95) too early. */
function spellUpperPhrases(poem: Poem): string[] {
  const [firstPhrase = '', ...otherPhrases] = getPhrases(poem, 'modern', 'upper');
  const opening = poem.decidingUpper.slice(0, firstPhrase.length);
  return [opening + firstPhrase.slice(opening.length), ...otherPhrases];
}

/** Returns the phrases of the verse that holds mora number `moraCount`, up to that mora. */
export function revealPhrases(poem: Poem, moraCount: number): string[] {
  const upperMoraCount = splitMoras(getModernReading(poem, 'upper')).length;
  const verse = moraCount > upperMoraCount ? 'lower' : 'upper';
  let remainingCount = verse === 'lower' ? moraCount - upperMoraCount : moraCount;
  const phrases = verse === 'upper' ? spellUpperPhrases(poem) : getPhrases(poem, 'modern', verse);
  return phrases.flatMap((phrase) => {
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
