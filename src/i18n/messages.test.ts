import { enMessages } from './en';
import { jaMessages } from './ja';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message: string): string[] {
  return [...message.matchAll(/\{\{(\w+)/g)].map((match) => match[1]);
}

// The types of `t` come from the English messages, so they cannot require any other value.
test('a Japanese message uses only the placeholders of its English one', () => {
  const englishByKey = new Map(flattenMessages(enMessages));
  const invalidMessages = flattenMessages(jaMessages).filter(([key, message]) => {
    const knownPlaceholders = listPlaceholders(englishByKey.get(key) ?? '');
    if (key.endsWith('_other')) knownPlaceholders.push('count');
    return listPlaceholders(message).some(
      (placeholder) => !knownPlaceholders.includes(placeholder),
    );
  });
  expect(invalidMessages).toEqual([]);
});
