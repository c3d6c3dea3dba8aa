import { getPoem, POEMS } from '../../content/poems';
import { findNameBreakIndex, getSpacedAuthorName, splitAuthorName } from './author-name';
import { joinSegmentTexts } from './ruby';

test.each([
  ['法性寺入道前関白太政大臣', '法性寺入道'],
  ['前大僧正行尊', '前大僧正'],
  ['大中臣能宣朝臣', '大中臣能宣'],
  ['祐子内親王家紀伊', '祐子内親王家'],
  ['式子内親王', '式子'],
  ['柿本人麻呂', '柿本'],
  ['凡河内躬恒', '凡河内'],
])('breaks %s after %s', (author, expected) => {
  expect(author.slice(0, findNameBreakIndex(author))).toBe(expected);
});

test('splits every name between the ruby segments at its break index', () => {
  const firstParts = POEMS.map((poem) => splitAuthorName(poem).map(joinSegmentTexts)[0]);
  expect(firstParts).toEqual(
    POEMS.map(({ author }) => author.slice(0, findNameBreakIndex(author))),
  );
});

test.each([
  [76, 'kanji', '法性寺入道 前関白 太政大臣'],
  [76, 'kana', 'ほっしょうじにゅうどう さきのかんぱく だいじょうだいじん'],
  [83, 'kana', 'こうたいごうぐうのだいぶ としなり'],
  [91, 'kanji', '後京極摂政 前太政大臣'],
  [1, 'kanji', '天智天皇'],
] as const)('spaces the author of poem %i in %s as %s', (poemNumber, script, expected) => {
  expect(getSpacedAuthorName(getPoem(poemNumber), script)).toBe(expected);
});

test('no spaced kana name has a word of more than 12 kana', () => {
  const words = POEMS.flatMap((poem) => getSpacedAuthorName(poem, 'kana').split(' '));
  expect(words.filter((word) => word.length > 12)).toEqual([]);
});
