import { globSync, readFileSync } from 'node:fs';

/** Printable ASCII, kana, and the signs of dates and prices, which are built at run time. */
const RUNTIME_CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0x3041, 0x3093],
  [0x30a1, 0x30f6],
] as const;
const RUNTIME_CHARACTERS = '年月日火水木金土曜時分秒午前後¥￥€£\u00a0';

/** Old forms in two author aliases. Search matches them, but Zen Maru Gothic has no glyphs. */
const SEARCH_ONLY_CHARACTERS = '鸕蟬';

const MINCHO_PACKAGE = 'node_modules/@expo-google-fonts/shippori-mincho';
const GOTHIC_PACKAGE = 'node_modules/@expo-google-fonts/zen-maru-gothic';

const INTERFACE_FILES = [
  'src/{features,i18n,ui,domain/poem-text}/**/*.{ts,tsx}',
  'assets/poems/{poems,preface}.json',
];
const REFERENCE_FILES = 'assets/poems/reference.*.json';

/** Only the body font shows the reference text, which has most of the kanji. */
export const FONT_SUBSETS = [
  {
    outputPath: 'assets/fonts/ShipporiMincho-SemiBold.ttf',
    sourcePath: `${MINCHO_PACKAGE}/600SemiBold/ShipporiMincho_600SemiBold.ttf`,
    textFiles: INTERFACE_FILES,
  },
  {
    outputPath: 'assets/fonts/ShipporiMincho-ExtraBold.ttf',
    sourcePath: `${MINCHO_PACKAGE}/800ExtraBold/ShipporiMincho_800ExtraBold.ttf`,
    textFiles: INTERFACE_FILES,
  },
  {
    outputPath: 'assets/fonts/ZenMaruGothic-Medium.ttf',
    sourcePath: `${GOTHIC_PACKAGE}/500Medium/ZenMaruGothic_500Medium.ttf`,
    textFiles: [...INTERFACE_FILES, REFERENCE_FILES],
  },
  {
    outputPath: 'assets/fonts/ZenMaruGothic-Bold.ttf',
    sourcePath: `${GOTHIC_PACKAGE}/700Bold/ZenMaruGothic_700Bold.ttf`,
    textFiles: INTERFACE_FILES,
  },
];

/** Returns each printable character of the files that match the `textFiles` patterns, once. */
export function collectCharacters(textFiles: string[]): string[] {
  const fileText = globSync(textFiles)
    .filter((path) => !path.includes('.test.'))
    .map((path) => readFileSync(path, 'utf8'));
  const rangeCharacters = RUNTIME_CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  );
  const characters = new Set([...fileText, ...rangeCharacters, RUNTIME_CHARACTERS].join(''));
  return [...characters].filter(
    (character) => !/\p{Control}/u.test(character) && !SEARCH_ONLY_CHARACTERS.includes(character),
  );
}
