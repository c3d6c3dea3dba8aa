import { resolveLanguage } from './language';

test('follows a Japanese device', () => {
  expect(resolveLanguage('system', 'ja')).toBe('ja');
});

test('uses English on a device in any other language', () => {
  expect(resolveLanguage('system', 'fr')).toBe('en');
});

test('the setting overrides the device language', () => {
  expect(resolveLanguage('en', 'ja')).toBe('en');
});
