import { z } from 'zod';

export const POEM_COUNT = 100;
export const PREFACE_POEM_NUMBER = 0;
export const ALL_POEM_NUMBERS = Array.from({ length: POEM_COUNT }, (_, index) => index + 1);

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const THEMES = ['love', 'moon', 'travel'] as const;
export const COLOR_GROUPS = ['blue', 'pink', 'yellow', 'green', 'orange'] as const;

export const poemNumberSchema = z.int().min(1).max(POEM_COUNT);

/** Each kanji, or word whose reading does not divide, precedes its reading: `紅葉[もみぢ]踏[ふ]み`. */
const rubyNotationSchema = z.string().regex(/^(?:[ぁ-ん ]|[一-龠々]+\[[ぁ-ん]+\])+$/);

/** Another spelling or reading of one phrase. `kana` is historical. */
const variantSchema = z.object({
  phraseIndex: z.int().min(0).max(4),
  text: z.string(),
  kana: z.string(),
});

const authorAliasSchema = z.object({ name: z.string(), kana: z.string() });

/** The fields that the prefatory poem shares with the hundred. A space separates phrases. */
export const poemTextSchema = z.object({
  number: z.int().min(PREFACE_POEM_NUMBER).max(POEM_COUNT),
  upper: z.string(),
  lower: z.string(),
  upperKana: z.string(),
  lowerKana: z.string(),
  ruby: rubyNotationSchema,
  modernReading: z.string(),
  spokenReading: z.string(),
  /** Hepburn without macrons. A space separates words and ` / ` separates phrases. */
  romanization: z.string().regex(/^[A-Za-z /]+$/),
  author: z.string(),
  authorKana: z.string(),
  authorRuby: rubyNotationSchema,
  authorEnglish: z.string(),
  source: z.string(),
  sourceSection: z.string(),
  audioUpper: z.string(),
  audioLower: z.string(),
});

const poemSchema = poemTextSchema.extend({
  number: poemNumberSchema,
  variants: z.array(variantSchema),
  authorAliases: z.array(authorAliasSchema),
  takingCardText: z.string(),
  decidingUpper: z.string(),
  decidingLower: z.string(),
  decidingLength: z.int().min(1).max(6),
  seasons: z.array(z.enum(SEASONS)),
  themes: z.array(z.enum(THEMES)),
  colorGroup: z.enum(COLOR_GROUPS),
  isMonk: z.boolean(),
  isEmperor: z.boolean(),
  isPrincess: z.boolean(),
  isSpecialMonk: z.boolean(),
});

export type PoemText = z.infer<typeof poemTextSchema>;
export type Poem = z.infer<typeof poemSchema>;
export type Season = (typeof SEASONS)[number];
export type Theme = (typeof THEMES)[number];
export type ColorGroup = (typeof COLOR_GROUPS)[number];

export function parsePoems(json: unknown): Poem[] {
  // Compiling the schema takes longer than interpreting it for this one use.
  return z.array(poemSchema).length(POEM_COUNT).parse(json, { jitless: true });
}
