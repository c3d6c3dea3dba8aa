import { getPoem, getPoemText } from '../../src/content/poems';
import { getItemAt } from '../../src/domain/arrays';
import { splitMoras } from '../../src/domain/moras';
import { PREFACE_POEM_NUMBER } from '../../src/domain/poem';
import type { Verse } from '../../src/domain/poem-text/phrases';
import { FOURTH_PHRASE_BREAKS } from './fourth-phrase-breaks';
import { CONSONANT_DURATIONS_MS, convertToPhonemes } from './phonemes';
import type { MoraPhonemes, Phoneme } from './phonemes';

export const LEADING_SILENCE_MS = 100;
const TRAILING_SILENCE_MS = 50;
const WORD_BREAK_HOLD_MS = 700;
const MIN_HOLD_MS = 700;
const FOURTH_PHRASE_INDEX = 3;

/** `endingMs` holds the durations of the last moras of the phrase. */
const PHRASE_RHYTHMS = [
  { verse: 'upper', moraMs: 200, endingMs: [750], startsLow: true },
  { verse: 'upper', moraMs: 220, endingMs: [960], startsLow: false },
  { verse: 'upper', moraMs: 220, endingMs: [850, 2100], startsLow: true },
  { verse: 'lower', moraMs: 250, endingMs: [900], startsLow: true },
  { verse: 'lower', moraMs: 250, endingMs: [1250, 350, 3000], startsLow: true },
];

export interface Mora extends MoraPhonemes {
  phraseIndex: number;
  indexInPhrase: number;
  phraseLength: number;
  startMs: number;
  vowelStartMs: number;
  /** Where the mora would end if it were not held. */
  normalEndMs: number;
  endMs: number;
  isLow: boolean;
  isHeld: boolean;
}

export interface Phone {
  phoneme: Phoneme;
  durationMs: number;
  /** Absent for silence. */
  mora?: Mora;
}

export interface Timeline {
  poemNumber: number;
  verse: Verse;
  moras: Mora[];
  /** 0 for a lower verse and for the prefatory poem. */
  decidingLength: number;
  durationMs: number;
}

/** Returns the index of the mora that is held inside `phrase`, the fourth of the poem. */
function getHoldIndex(poemNumber: number, phrase: string): number {
  const markedPhrase = FOURTH_PHRASE_BREAKS[poemNumber];
  if (markedPhrase?.replace('|', '') !== phrase) {
    throw new Error(
      `FOURTH_PHRASE_BREAKS[${poemNumber}] must spell ${phrase}, received ${markedPhrase}`,
    );
  }
  return splitMoras(markedPhrase).indexOf('|') - 1;
}

function getDecidingLength(poemNumber: number): number {
  return poemNumber === PREFACE_POEM_NUMBER ? 0 : getPoem(poemNumber).decidingLength;
}

function getMoraDurationsMs(poemNumber: number, phraseIndex: number, phrase: string): number[] {
  const { moraMs, endingMs } = getItemAt(PHRASE_RHYTHMS, phraseIndex);
  const normalDurationsMs = splitMoras(phrase).map(() => moraMs);
  // A reader does not pause inside the deciding syllables.
  if (phraseIndex === 0 && getDecidingLength(poemNumber) > normalDurationsMs.length) {
    return normalDurationsMs;
  }
  const durationsMs = [...normalDurationsMs.slice(endingMs.length), ...endingMs];
  if (phraseIndex !== FOURTH_PHRASE_INDEX) return durationsMs;
  return durationsMs.with(getHoldIndex(poemNumber, phrase), WORD_BREAK_HOLD_MS);
}

export function buildTimeline(poemNumber: number, verse: Verse): Timeline {
  const phrases = getPoemText(poemNumber).spokenReading.split(' ');
  const moras: Mora[] = [];
  let timeMs = LEADING_SILENCE_MS;
  for (const [phraseIndex, rhythm] of PHRASE_RHYTHMS.entries()) {
    if (rhythm.verse !== verse) continue;
    const phrase = getItemAt(phrases, phraseIndex);
    const durationsMs = getMoraDurationsMs(poemNumber, phraseIndex, phrase);
    for (const [indexInPhrase, { consonant, vowel }] of convertToPhonemes(phrase).entries()) {
      const durationMs = getItemAt(durationsMs, indexInPhrase);
      moras.push({
        consonant,
        vowel,
        phraseIndex,
        indexInPhrase,
        phraseLength: durationsMs.length,
        startMs: timeMs,
        vowelStartMs: timeMs + (consonant ? CONSONANT_DURATIONS_MS[consonant] : 0),
        normalEndMs: timeMs + rhythm.moraMs,
        endMs: timeMs + durationMs,
        isLow: indexInPhrase === 0 && rhythm.startsLow,
        isHeld: durationMs >= MIN_HOLD_MS,
      });
      timeMs += durationMs;
    }
  }
  const decidingLength = verse === 'upper' ? getDecidingLength(poemNumber) : 0;
  return { poemNumber, verse, moras, decidingLength, durationMs: timeMs + TRAILING_SILENCE_MS };
}

export function getLastMora({ moras }: Timeline): Mora {
  return getItemAt(moras, moras.length - 1);
}

/** Lists the phones of `moras`, between the leading and the trailing silence. */
export function listPhones(moras: readonly Mora[]): Phone[] {
  const spokenPhones = moras.flatMap((mora): Phone[] => {
    const vowelPhone = { phoneme: mora.vowel, durationMs: mora.endMs - mora.vowelStartMs, mora };
    if (!mora.consonant) return [vowelPhone];
    const durationMs = mora.vowelStartMs - mora.startMs;
    return [{ phoneme: mora.consonant, durationMs, mora }, vowelPhone];
  });
  return [
    { phoneme: 'sil', durationMs: LEADING_SILENCE_MS },
    ...spokenPhones,
    { phoneme: 'sil', durationMs: TRAILING_SILENCE_MS },
  ];
}

/** Returns `undefined` during the leading and the trailing silence. */
export function findMoraAt({ moras }: Timeline, timeMs: number): Mora | undefined {
  return moras.find((mora) => mora.startMs <= timeMs && timeMs < mora.endMs);
}
