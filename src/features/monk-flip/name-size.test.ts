import { fitNameSize } from './name-size';

test.each([
  ['a short name has the largest size', 'さくら', 60],
  ['a longer name shrinks to one line', 'おじいちゃん', 48],
  ['a name that must wrap has the smallest size', 'じゅげむじゅげむごこうの', 36],
  ['an emoji sequence is one glyph wide', '👨‍👩‍👧‍👦🇯🇵👍🏽', 60],
])('%s', (_, name, expectedSize) => {
  expect(fitNameSize(name, 298, { minSize: 36, maxSize: 60 })).toBe(expectedSize);
});
