import { findNameBreakIndex } from './author-name';

test.each([
  ['法性寺入道前関白太政大臣', '法性寺入道'],
  ['前大僧正行尊', '前大僧正'],
  ['大中臣能宣朝臣', '大中臣能宣'],
  ['祐子内親王家紀伊', '祐子内親王家'],
  ['式子内親王', '式子'],
  ['柿本人麻呂', '柿本'],
])('breaks %s after %s', (author, expected) => {
  expect(author.slice(0, findNameBreakIndex(author))).toBe(expected);
});
