import { getPoem } from '../../content/poems';
import { revealPhrases, splitOpening } from './reading-text';

test('reveals the upper verse up to the mora being read', () => {
  expect(revealPhrases(getPoem(17), 7)).toEqual(['ちはやぶる', 'かみ']);
});

test('reveals a contracted sound of the lower verse as one mora', () => {
  expect(revealPhrases(getPoem(2), 23)).toEqual(['ころもほすちょ']);
});

test('extends the opening to the phrase in which the deciding syllables end', () => {
  expect(splitOpening(getPoem(15), 6, 1)).toMatchObject({
    deciding: 'きみがため は',
    rest: 'るののにいでて',
  });
});
