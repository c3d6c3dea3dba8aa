import { LANGUAGES, type Language } from '../domain/language';
import { ALL_POEM_NUMBERS } from '../domain/poem';
import { getPhrases } from '../domain/poem-text/phrases';
import type { PoemReference } from '../domain/reference';
import { getPoem } from './poems';
import { getPoemReference } from './references';

const PROSE_FIELDS = ['translation', 'commentary', 'authorProfile'] as const;
const UNKNOWN_DATES_SENTENCE = '生没年未詳。';
const SENTENCE_BOUNDARIES = { ja: /(?<=。)/, en: /(?<=[.!?]"?) (?="?[A-Z])/ };

function getReferences(language: Language): PoemReference[] {
  return ALL_POEM_NUMBERS.map((poemNumber) => getPoemReference(poemNumber, language));
}

function findPoemNumbers(language: Language, predicate: (reference: PoemReference) => boolean) {
  return getReferences(language)
    .filter(predicate)
    .map((reference) => reference.number);
}

/** Counts characters in Japanese and words in English. */
function measureLength(text: string, language: Language): number {
  return language === 'ja' ? [...text].length : text.split(' ').length;
}

test.each([
  ['ja', 'translation', 30, 100],
  ['ja', 'commentary', 150, 300],
  ['ja', 'authorProfile', 80, 200],
  ['en', 'translation', 15, 45],
  ['en', 'commentary', 60, 130],
  ['en', 'authorProfile', 30, 90],
] as const)('keeps the length of each %s %s from %i to %i', (language, field, min, max) => {
  const isOutOfRange = (reference: PoemReference) => {
    const length = measureLength(reference[field], language);
    return length < min || length > max;
  };
  expect(findPoemNumbers(language, isOutOfRange)).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  test('stores each entry under its poem number', () => {
    const references = getReferences(language);
    expect(references.filter(({ number }, index) => number !== index + 1)).toEqual([]);
  });

  test('has 3 to 6 glosses for each poem', () => {
    expect(
      findPoemNumbers(language, ({ glosses }) => glosses.length < 3 || glosses.length > 6),
    ).toEqual([]);
  });

  test('glosses each word as it appears in the poem', () => {
    const hasAbsentWord = ({ number, glosses }: PoemReference) =>
      glosses.some(({ word }) => !getPhrases(getPoem(number), 'kanji').join('').includes(word));
    expect(findPoemNumbers(language, hasAbsentWord)).toEqual([]);
  });

  test('glosses no word of a poem twice', () => {
    const hasDuplicateWord = ({ glosses }: PoemReference) =>
      new Set(glosses.map(({ word }) => word)).size < glosses.length;
    expect(findPoemNumbers(language, hasDuplicateWord)).toEqual([]);
  });

  test('repeats no sentence, except the formula for unknown dates', () => {
    const sentences = getReferences(language)
      .flatMap((reference) => PROSE_FIELDS.map((field) => reference[field]))
      .flatMap((text) => text.split(SENTENCE_BOUNDARIES[language]))
      .filter((sentence) => sentence !== UNKNOWN_DATES_SENTENCE);
    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) < index)).toEqual([]);
  });
});
