import { isPossiblyComposing, parseQuery } from './query';

test.each(['ちょう', 'ヂヨウ', 'ﾁｮｳ', 'CHOU', 'ｔｙｏｕ'])('gives %s the key tiyou', (query) => {
  expect(parseQuery(query)).toMatchObject([{ key: 'tiyou' }]);
});

test('separates terms at spaces, punctuation and digits', () => {
  expect(parseQuery('「秋、田」　17露').map(({ text }) => text)).toEqual(['秋', '田', '17', '露']);
});

test('parses only the first 250 characters', () => {
  expect(parseQuery('秋 '.repeat(1_000_000))).toHaveLength(125);
});

test.each(['あきぬ', 'あきのｘ', 'あきのxt', 'ｘ'])(
  'allows that an IME is composing %s',
  (query) => {
    expect(isPossiblyComposing(query)).toBe(true);
  },
);

test.each(['', 'zebra', '電車', '101', 'あきぬ ', '%'])('treats %j as complete input', (query) => {
  expect(isPossiblyComposing(query)).toBe(false);
});
