import { POEMS, getPoem } from '../../content/poems';
import {
  calculateDecidingLength,
  spellDecidingSyllables,
  splitLowerText,
  splitUpperKana,
} from './deciding-syllables';

describe('calculateDecidingLength', () => {
  test('computes the stored decidingLength of every poem from the spoken text', () => {
    const mismatches = POEMS.filter(
      (poem) => calculateDecidingLength(poem, POEMS) !== poem.decidingLength,
    );
    expect(mismatches).toEqual([]);
  });

  test('shortens あさぼらけあ to あさぼ once poem 64 is read', () => {
    const unreadPoems = POEMS.filter((poem) => poem.number !== 64);
    expect(calculateDecidingLength(getPoem(31), unreadPoems)).toBe(3);
  });

  test('compares あふこと with おほえやま by sound', () => {
    expect(calculateDecidingLength(getPoem(44), [getPoem(60)])).toBe(3);
  });

  test('returns 1 for the last unread poem', () => {
    expect(calculateDecidingLength(getPoem(31), [getPoem(31)])).toBe(1);
  });
});

describe('spellDecidingSyllables', () => {
  test.each([
    [44, 'おおこ'],
    [26, 'おぐ'],
    [50, 'きみがためお'],
    [35, 'ひとは'],
  ])('spells poem %i as %s', (poemNumber, expected) => {
    const poem = getPoem(poemNumber);
    expect(spellDecidingSyllables(poem, poem.decidingLength)).toBe(expected);
  });

  test('keeps the conventional spelling in a shortened prefix', () => {
    expect(spellDecidingSyllables(getPoem(44), 2)).toBe('おお');
  });
});

describe('splitUpperKana', () => {
  test.each([
    [19, 'なにわが', 'た みじかきあしの ふしのまも'],
    [31, 'あさぼらけ あ', 'りあけのつきと みるまでに'],
    [83, 'よのなかよ', ' みちこそなけれ おもいいる'],
  ])('splits poem %i after %s', (poemNumber, deciding, rest) => {
    expect(splitUpperKana(getPoem(poemNumber))).toEqual({ deciding, rest });
  });

  test('splits at a shortened length', () => {
    expect(splitUpperKana(getPoem(31), 3).deciding).toBe('あさぼ');
  });
});

describe('splitLowerText', () => {
  test.each([
    [9, 'わが身世', 'にふる ながめせしまに'],
    [21, '有', '明の月を 待ち出でつるかな'],
    [56, '今ひとたびの 逢', 'ふこともがな'],
  ])('splits poem %i after %s', (poemNumber, deciding, rest) => {
    expect(splitLowerText(getPoem(poemNumber))).toEqual({ deciding, rest });
  });
});
