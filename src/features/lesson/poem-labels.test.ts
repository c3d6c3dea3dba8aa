import { getPoem, POEMS } from '../../content/poems';
import { formatAuthorReading, formatDecidingSyllables } from './poem-labels';

test.each([
  [19, 'naniwaga'],
  [35, 'hitowa'],
  [15, 'kimigatameha'],
])('the deciding syllables of poem %d are romanized by sound, as %s', (poemNumber, expected) => {
  expect(formatDecidingSyllables(getPoem(poemNumber), 'en')).toBe(expected);
});

test('each romanization starts with its romanized deciding syllables', () => {
  const mismatchedPoems = POEMS.filter((poem) => {
    const letters = poem.romanization.toLowerCase().replace(/[ /]/g, '');
    return !letters.startsWith(formatDecidingSyllables(poem, 'en'));
  });
  expect(mismatchedPoems.map((poem) => poem.number)).toEqual([]);
});

test.each([
  [1, 'てんじてんのう'],
  [49, 'おおなかとみのよしのぶ あそん'],
  [76, 'ほっしょうじにゅうどう さきのかんぱくだいじょうだいじん'],
  [80, 'たいけんもんいんの ほりかわ'],
])('the author of poem %d is read as "%s"', (poemNumber, expectedReading) => {
  expect(formatAuthorReading(getPoem(poemNumber))).toBe(expectedReading);
});
