import { getPoem } from '../../content/poems';
import { getRubyPhrases, isDecidingSegment, joinSegmentTexts, parseRuby } from './ruby';
import type { RubySegment } from './ruby';

function getDecidingTexts(phrases: RubySegment[][]): string[] {
  return phrases.map((segments) => joinSegmentTexts(segments.filter(isDecidingSegment)));
}

test('parses words, single kanji and runs of kana', () => {
  expect(parseRuby('紅葉[もみぢ]踏[ふ]みわけ鹿[しか]')).toMatchObject([
    { text: '紅葉', ruby: 'もみぢ' },
    { text: '踏', ruby: 'ふ' },
    { text: 'みわけ', ruby: '' },
    { text: '鹿', ruby: 'しか' },
  ]);
});

test('marks nothing without deciding lengths', () => {
  expect(getDecidingTexts(getRubyPhrases(getPoem(17), 'both'))).toEqual(['', '', '', '', '']);
});

test('marks the start of each verse', () => {
  const phrases = getRubyPhrases(getPoem(9), 'both', {
    upperDecidingLength: 3,
    lowerDecidingLength: 4,
  });
  expect(getDecidingTexts(phrases)).toEqual(['花の', '', '', 'わが身世', '']);
});

test('splits a run of kana where the deciding syllables end', () => {
  expect(getRubyPhrases(getPoem(17), 'upper', { upperDecidingLength: 2 })[0]).toEqual([
    { text: 'ちは', ruby: '', decidingKanaCount: 2 },
    { text: 'やぶる', ruby: '', decidingKanaCount: 0 },
  ]);
});

test('marks なにはが in poem 19, ending inside a kanji', () => {
  const poem = getPoem(19);
  expect(getRubyPhrases(poem, 'upper', { upperDecidingLength: poem.decidingLength })[0]).toEqual([
    { text: '難波', ruby: 'なには', decidingKanaCount: 3 },
    { text: '潟', ruby: 'がた', decidingKanaCount: 1 },
  ]);
});

test('marks あさぼらけ あ in poem 31, across a phrase break', () => {
  const poem = getPoem(31);
  const phrases = getRubyPhrases(poem, 'upper', { upperDecidingLength: poem.decidingLength });
  expect(phrases.flat().filter(isDecidingSegment)).toEqual([
    { text: '朝', ruby: 'あさ', decidingKanaCount: 2 },
    { text: 'ぼらけ', ruby: '', decidingKanaCount: 3 },
    { text: '有', ruby: 'あり', decidingKanaCount: 1 },
  ]);
});
