import { convertToPhonemes } from './phonemes';

function romanizePhrase(phrase: string): string {
  return convertToPhonemes(phrase)
    .map(({ consonant, vowel }) => `${consonant ?? ''}${vowel}`)
    .join(' ');
}

test.each([
  ['こいすちょう', 'ko i su cho o'],
  ['きょうここのえに', 'kyo o ko ko no e ni'],
  ['よにおうさかの', 'yo ni o o sa ka no'],
  ['おうこともがな', 'o o ko to mo ga na'],
  ['くもいにまごう', 'ku mo i ni ma go o'],
])('%s has a long o', (phrase, expected) => {
  expect(romanizePhrase(phrase)).toBe(expected);
});

test('o and う stay two vowels across a word break', () => {
  expect(romanizePhrase('よおうじやまと')).toBe('yo o u ji ya ma to');
});

test('rejects a kana that is not spelled by sound', () => {
  expect(() => convertToPhonemes('を')).toThrow('received を');
});
