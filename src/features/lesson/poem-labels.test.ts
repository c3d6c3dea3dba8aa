import { getPoem } from '../../content/poems';
import { formatDecidingSyllables } from './poem-labels';

test.each([
  [19, 'naniwaga'],
  [35, 'hitowa'],
  [15, 'kimigatameha'],
])('the deciding syllables of poem %d are romanized by sound, as %s', (poemNumber, expected) => {
  expect(formatDecidingSyllables(getPoem(poemNumber), 'en')).toBe(expected);
});
