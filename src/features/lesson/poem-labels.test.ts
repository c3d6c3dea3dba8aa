import { getPoem, POEMS } from '../../content/poems';
import { formatDecidingSyllables } from './poem-labels';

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
