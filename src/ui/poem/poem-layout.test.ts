import { POEMS, PREFACE_POEM, getPoem } from '../../content/poems';
import type { PoemText } from '../../domain/poem';
import { getRubyPhrases, parseRuby } from '../../domain/poem-text/ruby';
import { layOutAuthorName } from './author-name-layout';
import { calculateRubyOffsets } from './ruby-layout';
import { fitRubyVerseFontSize, layOutRubyPhrase } from './ruby-verse-layout';
import { layOutVerticalPoem } from './vertical-poem-layout';

const ALL_TEXTS: PoemText[] = [PREFACE_POEM, ...POEMS];
const TOLERANCE = 1e-6;

function layOutPoem(
  poem: PoemText,
  options: Partial<Parameters<typeof layOutVerticalPoem>[1]> = {},
) {
  return layOutVerticalPoem(getRubyPhrases(poem, 'both'), {
    fontSize: 30,
    stepping: 'perVerse',
    topInsetEm: 0,
    maxWidth: Infinity,
    maxHeight: Infinity,
    ...options,
  });
}

function hasOverlap(
  rubies: { text: string; top: number; advance: number; centerX?: number }[],
): boolean {
  return rubies.some((ruby, index) => {
    const next = rubies[index + 1];
    const bottom = ruby.top + ruby.text.length * ruby.advance;
    return next !== undefined && next.centerX === ruby.centerX && next.top < bottom - TOLERANCE;
  });
}

describe('calculateRubyOffsets', () => {
  test.each([
    ['centers ruby on its base', '竜[たつ]田[た]', [1, 13]],
    ['lets ruby overhang kana', 'の命[いのち]の', [9]],
    ['moves colliding rubies apart equally', 'の命[いのち]心[こころ]の', [8, 20]],
    ['keeps ruby after the start of the phrase', '暁[あかつき]ばかり', [0]],
    ['keeps ruby before the end of the phrase', 'の姿[すがた]', [8]],
  ])('%s', (_, notation, expected) => {
    expect(calculateRubyOffsets(parseRuby(notation), 10, 4).map(({ offset }) => offset)).toEqual(
      expected,
    );
  });
});

describe.each([12, 17, 24, 30, 35, 60])('at font size %i, no ruby overlaps another', (fontSize) => {
  test('in any vertical poem', () => {
    const phrases = ALL_TEXTS.flatMap((poem) => layOutPoem(poem, { fontSize }).phrases);
    expect(phrases.filter(({ rubies }) => hasOverlap(rubies))).toEqual([]);
  });

  test('in any horizontal phrase', () => {
    const phrases = ALL_TEXTS.flatMap((poem) => getRubyPhrases(poem, 'both'));
    const rows = phrases.map((segments) =>
      layOutRubyPhrase(segments, fontSize).rubies.map((ruby) => ({ ...ruby, top: ruby.left })),
    );
    expect(rows.filter(hasOverlap)).toEqual([]);
  });

  test('in any author name', () => {
    const names = ALL_TEXTS.map((poem) =>
      layOutAuthorName(poem, { fontSize, maxWidth: Infinity, maxHeight: 240 }),
    );
    expect(names.filter(({ rubies }) => hasOverlap(rubies))).toEqual([]);
  });
});

describe('vertical poem', () => {
  test('runs from right to left at a pitch of 1.9 em, with a wider gap between the verses', () => {
    const { phrases } = layOutPoem(getPoem(17), { fontSize: 40 });
    expect(phrases.map(({ base }) => base.centerX)).toEqual([338, 262, 186, 100, 24]);
  });

  test.each([
    ['none', [0, 0, 0, 0, 0]],
    ['perVerse', [0, 30, 60, 0, 30]],
    ['continuous', [0, 30, 60, 90, 120]],
  ] as const)('starts the columns for stepping %s at %j', (stepping, expected) => {
    expect(layOutPoem(getPoem(17), { stepping }).phrases.map(({ base }) => base.top)).toEqual(
      expected,
    );
  });
});

describe('on a small phone at twice the text size', () => {
  test('fits every vertical poem', () => {
    const layouts = ALL_TEXTS.map((poem) =>
      layOutPoem(poem, { fontSize: 60, maxWidth: 200, maxHeight: 180 }),
    );
    expect(layouts.filter(({ width, height }) => width > 200 || height > 180)).toEqual([]);
  });

  test('fits every author name', () => {
    const layouts = ALL_TEXTS.map((poem) =>
      layOutAuthorName(poem, { fontSize: 34, maxWidth: 56, maxHeight: 160 }),
    );
    expect(layouts.filter(({ width, height }) => width > 56 || height > 160)).toEqual([]);
  });

  test('fits every horizontal phrase on one line', () => {
    const widths = ALL_TEXTS.flatMap((poem) => {
      const phrases = getRubyPhrases(poem, 'both');
      const fontSize = fitRubyVerseFontSize(phrases, 48, 220);
      return phrases.map((segments) => layOutRubyPhrase(segments, fontSize).size.width);
    });
    expect(Math.max(...widths)).toBeLessThanOrEqual(220);
  });
});
