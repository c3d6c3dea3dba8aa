import { toRomaji } from 'wanakana';

import type { Poem, PoemText } from '../domain/poem';
import { getPhrases } from '../domain/poem-text/phrases';
import { getRubyPhrases, joinSegmentTexts, parseRuby } from '../domain/poem-text/ruby';
import type { RubySegment } from '../domain/poem-text/ruby';
import { POEMS, PREFACE_POEM, getPoem, getPoemText } from './poems';

const ALL_TEXTS: PoemText[] = [PREFACE_POEM, ...POEMS];

function countPoemsBy(getKey: (poem: Poem) => string | number): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const key of POEMS.map(getKey)) {
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

function joinReadings(segments: RubySegment[]): string {
  return segments.map(({ text, ruby }) => ruby || text).join('');
}

/** Without macrons, Hepburn writes a long o or u as one letter, and いう as `iu`. */
function normalizeRomanization(text: string): string {
  return text
    .toLowerCase()
    .replace(/\biu/g, 'yu')
    .replace(/[ ']/g, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/u+/g, 'u');
}

describe('look-up', () => {
  test('orders the poems by number', () => {
    expect(ALL_TEXTS.filter((poem, index) => poem.number !== index)).toEqual([]);
  });

  test('returns the prefatory poem for number 0', () => {
    expect(getPoemText(0).author).toBe('王仁');
  });

  test.each([0, 101])('rejects poem number %i', (poemNumber) => {
    expect(() => getPoem(poemNumber)).toThrow(`received ${poemNumber}`);
  });

  test('names the clips by poem number', () => {
    for (const poem of ALL_TEXTS) {
      const prefix = `assets/audio/${String(poem.number).padStart(3, '0')}`;
      expect(poem).toMatchObject({
        audioUpper: `${prefix}-upper.m4a`,
        audioLower: `${prefix}-lower.m4a`,
      });
    }
  });
});

describe('counts', () => {
  test('has the known number of poems of each deciding length', () => {
    expect(countPoemsBy((poem) => poem.decidingLength)).toEqual({
      1: 7,
      2: 42,
      3: 37,
      4: 6,
      5: 2,
      6: 6,
    });
  });

  test('has 59 noblemen, 20 princesses, 13 monks, 7 emperors and 1 empress', () => {
    const flags = ['isPrincess', 'isMonk', 'isEmperor'] as const;
    expect(countPoemsBy((poem) => flags.filter((flag) => poem[flag]).join() || 'none')).toEqual({
      none: 59,
      isPrincess: 20,
      isMonk: 13,
      isEmperor: 7,
      'isPrincess,isEmperor': 1,
    });
  });

  test('has the known number of poems from each anthology section', () => {
    expect(countPoemsBy((poem) => poem.sourceSection)).toEqual({
      恋: 43,
      雑: 19,
      秋: 16,
      春: 6,
      冬: 6,
      夏: 4,
      羇旅: 4,
      離別: 1,
      雑秋: 1,
    });
  });

  test('has taking cards of 14, 15 and 16 kana', () => {
    expect(countPoemsBy((poem) => poem.takingCardText.length)).toEqual({ 14: 88, 15: 11, 16: 1 });
  });
});

describe('ruby', () => {
  test('spells the text of every poem with its bases', () => {
    for (const poem of ALL_TEXTS) {
      expect(getRubyPhrases(poem, 'both').map(joinSegmentTexts)).toEqual(getPhrases(poem, 'kanji'));
    }
  });

  test('spells the historical kana of every poem with its readings', () => {
    for (const poem of ALL_TEXTS) {
      expect(getRubyPhrases(poem, 'both').map(joinReadings)).toEqual(
        getPhrases(poem, 'historical'),
      );
    }
  });

  test('spells the name and the reading of every author', () => {
    for (const poem of ALL_TEXTS) {
      const segments = parseRuby(poem.authorRuby);
      expect([joinSegmentTexts(segments), joinReadings(segments)]).toEqual([
        poem.author,
        poem.authorKana,
      ]);
    }
  });

  test.each([
    [17, '竜[たつ]田[た]川[がは]'],
    [54, '今日[けふ]'],
    [35, '香[か]に匂[にほ]ひける'],
    [38, '人[ひと]の命[いのち]の'],
  ])('divides the reading in poem %i as %s', (poemNumber, expected) => {
    expect(getPoem(poemNumber).ruby).toContain(expected);
  });
});

test('romanizes every phrase as it is spoken', () => {
  for (const poem of ALL_TEXTS) {
    expect(getPhrases(poem, 'romanized').map(normalizeRomanization)).toEqual(
      getPhrases(poem, 'spoken').map((phrase) => normalizeRomanization(toRomaji(phrase))),
    );
  }
});

test('romanizes いう as iu', () => {
  const poems = POEMS.filter(({ romanization }) => /\biu/.test(romanization));
  expect(poems.map((poem) => poem.number)).toEqual([8, 22, 45, 63]);
});

describe('deciding syllables', () => {
  test('spells decidingUpper with decidingLength kana', () => {
    expect(POEMS.filter((poem) => poem.decidingUpper.length !== poem.decidingLength)).toEqual([]);
  });

  test('stores the shortest unique prefix of each taking card as decidingLower', () => {
    const findPoems = (prefix: string) =>
      POEMS.filter((poem) => poem.takingCardText.startsWith(prefix));
    for (const poem of POEMS) {
      expect(findPoems(poem.decidingLower)).toEqual([poem]);
      expect(findPoems(poem.decidingLower.slice(0, -1)).length).toBeGreaterThan(1);
    }
  });
});

describe('variants and aliases', () => {
  test('gives each variant a reading that agrees with the kana of its text', () => {
    for (const { text, kana } of POEMS.flatMap((poem) => poem.variants)) {
      expect(kana).toMatch(new RegExp(`^${text.replace(/[^ぁ-ん]+/g, '[ぁ-ん]+')}$`));
    }
  });

  test('lists the textbook variant of poem 85', () => {
    expect(getPoem(85).variants).toContainEqual({
      phraseIndex: 2,
      text: '明けやらぬ',
      kana: 'あけやらぬ',
    });
  });

  test.each([
    [73, '前中納言匡房'],
    [73, '大江匡房'],
    [24, '菅原道真'],
    [93, '源実朝'],
    [7, '阿倍仲麻呂'],
    [4, '山辺赤人'],
  ])('lists the author of poem %i as %s', (poemNumber, expected) => {
    expect(getPoem(poemNumber).authorAliases.map(({ name }) => name)).toContain(expected);
  });

  test('gives an alias to every poet who is named by office', () => {
    const poems = POEMS.filter(({ author }) => /納言.|大臣|参議|大夫.|公$|院$/.test(author));
    expect(poems.filter(({ authorAliases }) => authorAliases.length === 0)).toEqual([]);
  });

  test('gives each author a distinct English name', () => {
    expect(new Set(POEMS.map((poem) => poem.authorEnglish)).size).toBe(100);
  });
});
