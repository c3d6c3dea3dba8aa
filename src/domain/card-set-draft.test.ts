import { findUnusedName, parseCardSetDraft } from './card-set-draft';

function parseName(name: string) {
  return parseCardSetDraft({ name, rangesText: '1' }, 'My set 1');
}

test('a name is trimmed of half-width and full-width spaces', () => {
  expect(parseName('　期末テスト ').name).toBe('期末テスト');
});

test('a blank name gets the default', () => {
  expect(parseName('  ').name).toBe('My set 1');
});

test('a name of one zero-width space gets the default', () => {
  expect(parseName('\u200B').name).toBe('My set 1');
});

test.each([
  [20, true],
  [21, false],
])('with a name of %d emoji, isValid is %s', (length, expectedValidity) => {
  expect(parseName('👨\u200D👩\u200D👧'.repeat(length)).isValid).toBe(expectedValidity);
});

test('the default name skips the names in use', () => {
  const cardSets = ['Set 1', 'Set 3'].map((name, id) => ({ id, name, poemNumbers: [1] }));
  expect(findUnusedName(cardSets, (setNumber) => `Set ${setNumber}`)).toBe('Set 2');
});
