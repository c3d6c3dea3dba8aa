// Removes what Node has and Hermes lacks, so that a screen test fails when a dependency needs it.
Reflect.deleteProperty(Array.prototype, 'toSorted');
for (const name of [
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
