import type { Poem } from '../poem';

export const TAKING_CARD_ROW_COUNT = 5;

/**
 * Competition cards do not just drop the voicing marks: they also spell poems 89 and 92
 * differently, so neither text can be derived from the other.
 */
export function getTakingCardText(poem: Poem, noVoicingMarks: boolean): string {
  return noVoicingMarks ? poem.takingCardText : poem.lowerKana.replace(' ', '');
}

/** Returns the three columns from right to left. The last one has four to six kana. */
export function getTakingCardColumns(poem: Poem, noVoicingMarks: boolean): string[] {
  const text = getTakingCardText(poem, noVoicingMarks);
  return [
    text.slice(0, TAKING_CARD_ROW_COUNT),
    text.slice(TAKING_CARD_ROW_COUNT, 2 * TAKING_CARD_ROW_COUNT),
    text.slice(2 * TAKING_CARD_ROW_COUNT),
  ];
}

/** Returns an index into the text of either card, or -1 when both are the same poem. */
export function findFirstDifferingKanaIndex(
  poem: Poem,
  otherPoem: Poem,
  noVoicingMarks: boolean,
): number {
  const otherText = getTakingCardText(otherPoem, noVoicingMarks);
  return [...getTakingCardText(poem, noVoicingMarks)].findIndex(
    (kana, index) => kana !== otherText[index],
  );
}
