import { createI18n } from './create-i18n';

test.each([
  ['en', 1, '1 poem'],
  ['en', 2, '2 poems'],
  ['ja', 1, '1首'],
] as const)('in %s, a count of %d reads "%s"', (language, count, expectedText) => {
  expect(createI18n(language).t('poem:poemCount', { count })).toBe(expectedText);
});
