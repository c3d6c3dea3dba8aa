import { array, assert, boolean, constantFrom, gen, nat, property } from 'fast-check';
import { toKatakana, toRomaji } from 'wanakana';

import { createRange, getItemAt } from '../domain/arrays';
import type { Poem } from '../domain/poem';
import { formatKanjiNumeral } from '../domain/poem-text/kanji-numerals';
import { getPhrases } from '../domain/poem-text/phrases';
import { getRubyPhrases } from '../domain/poem-text/ruby';
import { parseQuery } from '../domain/search/query';
import { rankEntries } from '../domain/search/rank-entries';
import { buildSearchEntry } from '../domain/search/search-entry';
import { POEMS } from './poems';
import { getPoemReference } from './references';
import { searchPoems } from './search';

const PROPERTY_OPTIONS = { seed: 1235, numRuns: 300 };
const HALF_WIDTH_KANA = createRange(58).map((index) => String.fromCharCode(0xff66 + index));
const KUNREI_SPELLINGS = {
  shi: 'si',
  sh: 'sy',
  chi: 'ti',
  ch: 'ty',
  tsu: 'tu',
  fu: 'hu',
  ji: 'zi',
  j: 'zy',
};

function toHalfWidth(kana: string): string {
  return [...toKatakana(kana).normalize('NFD')]
    .map((full) => HALF_WIDTH_KANA.find((half) => half.normalize('NFKC') === full) ?? full)
    .join('');
}

function toKunrei(hepburn: string): string {
  return Object.entries(KUNREI_SPELLINGS).reduce(
    (text, [from, to]) => text.replaceAll(from, to),
    hepburn.toLowerCase(),
  );
}

function convertPhrases(
  spelling: Parameters<typeof getPhrases>[1],
  convert = (text: string) => text,
) {
  return (poem: Poem) => getPhrases(poem, spelling).map((phrase) => convert(phrase));
}

const SPELLINGS = {
  kanji: convertPhrases('kanji'),
  'historical kana': convertPhrases('historical'),
  'modern kana': convertPhrases('modern'),
  'spoken kana': convertPhrases('spoken'),
  'unvoiced historical kana': convertPhrases('historical', (kana) =>
    kana.normalize('NFD').replace(/\p{Mark}/gu, ''),
  ),
  'unvoiced modern kana': convertPhrases('modern', (kana) =>
    kana.normalize('NFD').replace(/\p{Mark}/gu, ''),
  ),
  katakana: convertPhrases('historical', toKatakana),
  'half-width katakana': convertPhrases('modern', toHalfWidth),
  Hepburn: convertPhrases('romanized'),
  'uppercase Hepburn without spaces': convertPhrases('romanized', (text) =>
    text.toUpperCase().replaceAll(' ', ''),
  ),
  'Hepburn with macrons': convertPhrases('spoken', (kana) =>
    toRomaji(kana).replace(/o[ou]/g, 'ō').replaceAll('uu', 'ū'),
  ),
  'romanized historical kana': convertPhrases('historical', toRomaji),
  Kunrei: convertPhrases('romanized', toKunrei),
};

/** Returns the queries that miss their poem. An index of that poem alone keeps this quick. */
function findFailingQueries(getQueries: (poem: Poem) => string[]): string[] {
  return POEMS.flatMap((poem) => {
    const entries = [buildSearchEntry(poem, '')];
    return getQueries(poem).filter(
      (query) => rankEntries(entries, parseQuery(query), false).length === 0,
    );
  });
}

function findQueriesNotRankedFirst(getQueries: (poem: Poem) => string[]): string[] {
  return POEMS.flatMap((poem) =>
    getQueries(poem).filter((query) => searchPoems(query, 'en')[0]?.poemNumber !== poem.number),
  );
}

function expectPoemFound(query: string, poem: Poem): void {
  expect(searchPoems(query, 'ja').map(({ poemNumber }) => poemNumber)).toContain(poem.number);
}

test.each(Object.entries(SPELLINGS))('finds every phrase and whole poem in %s', (_, spell) => {
  expect(findFailingQueries((poem) => [...spell(poem), spell(poem).join('')])).toEqual([]);
});

test('finds a poem from consecutive phrases in any spellings, with any spaces or none', async () => {
  await assert(
    property(
      constantFrom(...POEMS),
      nat(4),
      array(constantFrom(...Object.values(SPELLINGS)), { minLength: 1, maxLength: 3 }),
      constantFrom('', ' ', '\u3000', '  '),
      (poem, firstPhraseIndex, spellings, separator) => {
        const phrases = spellings.map((spell, index) => spell(poem)[firstPhraseIndex + index]);
        expectPoemFound(phrases.join(separator), poem);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('finds a poem from a phrase with any of its kanji written in kana', async () => {
  await assert(
    property(constantFrom(...POEMS), nat(4), gen(), (poem, phraseIndex, generate) => {
      const texts = getItemAt(getRubyPhrases(poem, 'both'), phraseIndex).map(({ text, ruby }) =>
        ruby && generate(boolean) ? ruby : text,
      );
      expectPoemFound(texts.join(''), poem);
    }),
    PROPERTY_OPTIONS,
  );
});

test('finds every poem after each keystroke of its romanized upper verse', () => {
  const getPrefixes = (poem: Poem) => {
    const text = getPhrases(poem, 'romanized', 'upper').join(' ');
    return createRange(text.length).map((index) => text.slice(0, index + 1));
  };
  expect(findFailingQueries(getPrefixes)).toEqual([]);
});

test('finds every variant, also between the other phrases', () => {
  const getVariantQueries = (poem: Poem) =>
    poem.variants.flatMap(({ phraseIndex, text, kana }) => [
      text,
      kana,
      getPhrases(poem, 'kanji').with(phraseIndex, text).join(''),
    ]);
  expect(findFailingQueries(getVariantQueries)).toEqual([]);
});

test('finds every poem by its deciding syllables and by the text of its taking card', () => {
  expect(findFailingQueries((poem) => [poem.decidingUpper, poem.takingCardText])).toEqual([]);
});

test('finds every poem by each name of its author, its reading and its romanization', () => {
  const getNames = ({ author, authorKana, authorEnglish, authorAliases }: Poem) =>
    [{ name: author, kana: authorKana }, ...authorAliases]
      .flatMap(({ name, kana }) => [name, kana, toRomaji(kana), toKunrei(toRomaji(kana))])
      .concat(authorEnglish);
  expect(findFailingQueries(getNames)).toEqual([]);
});

test('finds every author with a の dropped from a reading or added to a name', () => {
  const getNames = ({ author, authorKana, authorAliases }: Poem) =>
    [{ name: author, kana: authorKana }, ...authorAliases].flatMap(({ name, kana }) => [
      kana.replace('の', ''),
      kana.replace('あそん', 'のあそん'),
      name.replace(/^(.原|大江|大伴|源|平|紀)/, '$1の'),
    ]);
  expect(findFailingQueries(getNames)).toEqual([]);
});

test('ranks every poem first for its number in each notation', () => {
  const getNumerals = ({ number }: Poem) => [
    String(number),
    String(number).replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit))),
    `${number}番`,
    formatKanjiNumeral(number),
  ];
  expect(findQueriesNotRankedFirst(getNumerals)).toEqual([]);
});

test('ranks every poem first for its author and its verses in reverse order', () => {
  expect(
    findQueriesNotRankedFirst(({ author, upper, lower }) => [`${author} ${lower} ${upper}`]),
  ).toEqual([]);
});

test('ranks every poem first for its English translation', () => {
  expect(
    findQueriesNotRankedFirst(({ number }) => [getPoemReference(number, 'en').translation]),
  ).toEqual([]);
});
