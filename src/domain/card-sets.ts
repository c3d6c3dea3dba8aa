import { z } from 'zod';

import { COLOR_GROUPS, SEASONS, THEMES } from './poem';
import type { ColorGroup, Poem, Season, Theme } from './poem';
import type { PoemProgress, ProgressByPoem } from './study/progress';

const COURSE_NUMBERS = [1, 2, 3, 4, 5] as const;
const DECIDING_LENGTHS = [1, 2, 3, 4, 5, 6] as const;
const POEMS_PER_COURSE = 20;
const MAX_MISSED_POEM_COUNT = 20;

export const DEFAULT_CARD_SET_ID = 'all';

/** A group of poems to study, play with or have recited. Every course is a card set. */
export type CardSet = { id: string; poemNumbers: readonly number[] } & (
  | { kind: 'all' }
  | { kind: 'missed' }
  | { kind: 'numbered'; courseNumber: (typeof COURSE_NUMBERS)[number] }
  | { kind: 'syllable'; decidingLength: (typeof DECIDING_LENGTHS)[number] }
  | { kind: 'theme'; theme: Season | Theme }
  | { kind: 'color'; colorGroup: ColorGroup }
  | { kind: 'custom'; customId: number; name: string }
);

export type NumberedCourse = Extract<CardSet, { kind: 'numbered' }>;
export type CustomCardSet = Extract<CardSet, { kind: 'custom' }>;

export interface StoredCardSet {
  id: number;
  name: string;
  poemNumbers: number[];
}

/** The id of the card set that is selected for each activity. */
export const CARD_SET_SELECTION = {
  name: 'cardSetSelection',
  schema: z.object({
    karuta: z.string().catch(DEFAULT_CARD_SET_ID),
    reciter: z.string().catch(DEFAULT_CARD_SET_ID),
  }),
};

export const cardSetActivitySchema = CARD_SET_SELECTION.schema.keyof();
export type CardSetActivity = z.infer<typeof cardSetActivitySchema>;

/** Builds the card sets whose poems never change. */
export function buildPresetCardSets(poems: readonly Poem[]): CardSet[] {
  const selectNumbers = (isIncluded: (poem: Poem) => boolean) =>
    poems.filter(isIncluded).map((poem) => poem.number);

  return [
    { id: DEFAULT_CARD_SET_ID, kind: 'all', poemNumbers: selectNumbers(() => true) },
    ...COURSE_NUMBERS.map((courseNumber): CardSet => ({
      id: `course-${courseNumber}`,
      kind: 'numbered',
      courseNumber,
      poemNumbers: selectNumbers(
        (poem) => Math.ceil(poem.number / POEMS_PER_COURSE) === courseNumber,
      ),
    })),
    ...DECIDING_LENGTHS.map((decidingLength): CardSet => ({
      id: `syllable-${decidingLength}`,
      kind: 'syllable',
      decidingLength,
      poemNumbers: selectNumbers((poem) => poem.decidingLength === decidingLength),
    })),
    ...[...SEASONS, ...THEMES].map((theme): CardSet => ({
      id: `theme-${theme}`,
      kind: 'theme',
      theme,
      poemNumbers: selectNumbers((poem) => [...poem.seasons, ...poem.themes].includes(theme)),
    })),
    ...COLOR_GROUPS.map((colorGroup): CardSet => ({
      id: `color-${colorGroup}`,
      kind: 'color',
      colorGroup,
      poemNumbers: selectNumbers((poem) => poem.colorGroup === colorGroup),
    })),
  ];
}

function calculateErrorRate({ correctCount, wrongCount }: PoemProgress): number {
  return wrongCount / (correctCount + wrongCount);
}

export function buildMissedCardSet(progressByPoem: ProgressByPoem): CardSet {
  const poemNumbers = [...progressByPoem.values()]
    .filter((progress) => progress.wrongCount > 0)
    .sort((first, second) => calculateErrorRate(second) - calculateErrorRate(first))
    .slice(0, MAX_MISSED_POEM_COUNT)
    .map((progress) => progress.poemNumber);
  return { id: 'missed', kind: 'missed', poemNumbers };
}

export function buildCustomCardSet({ id, name, poemNumbers }: StoredCardSet): CustomCardSet {
  return { id: `custom-${id}`, kind: 'custom', customId: id, name, poemNumbers };
}

export function isCustomCardSetId(id: string): boolean {
  return /^custom-\d+$/.test(id);
}

export function filterCardSetsByKind<Kind extends CardSet['kind']>(
  cardSets: readonly CardSet[],
  kind: Kind,
) {
  return cardSets.filter(
    (cardSet): cardSet is Extract<CardSet, { kind: Kind }> => cardSet.kind === kind,
  );
}

export function getCourseBounds({ courseNumber }: NumberedCourse) {
  return {
    first: (courseNumber - 1) * POEMS_PER_COURSE + 1,
    last: courseNumber * POEMS_PER_COURSE,
  };
}
