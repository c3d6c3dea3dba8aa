import { getPoem, POEMS } from '../../content/poems';
import { revealPhrases, splitOpening } from './reading-text';

test('reveals the upper verse up to the mora being read', () => {
  expect(revealPhrases(getPoem(17), 7)).toEqual(['ちはやぶる', 'かみ']);
});

test('reveals a contracted sound of the lower verse as one mora', () => {
  expect(revealPhrases(getPoem(2), 23)).toEqual(['ころもほすちょ']);
});

test('reveals the deciding syllables of poem 44 as they sound', () => {
  expect(revealPhrases(getPoem(44), 3)).toEqual(['おおこ']);
});

test('identifies no poem before its deciding syllables end', () => {
  const identifiedPoems = POEMS.filter((poem) => {
    const revealText = (candidate = poem) =>
      revealPhrases(candidate, poem.decidingLength - 1).join();
    const text = revealText();
    return !POEMS.some((other) => other !== poem && revealText(other) === text);
  });
  expect(identifiedPoems.map((poem) => poem.number)).toEqual([]);
});

test('extends the opening to the phrase in which the deciding syllables end', () => {
  expect(splitOpening(getPoem(15), 6, 1)).toMatchObject({
    deciding: 'きみがため は',
    rest: 'るののにいでて',
  });
});
