import { POEMS, getPoem } from '../../content/poems';
import type { Poem } from '../../domain/poem';
import { getColumnBottom, type ColumnLayout } from '../poem/column-layout';
import {
  getCardFrameMetrics,
  getCardHeight,
  getHintMetrics,
  getRingFrame,
  layOutReadingCardName,
  layOutReadingCardPhrases,
  layOutTakingCard,
} from './card-geometry';

/** The lower limit of the text on a reading card, as a fraction of its width. */
const MAX_TEXT_BOTTOM = 0.66;
const PLAIN_OPTIONS = { noVoicingMarks: false, hasHint: false };

/** `columns` run from right to left, and must not overlap each other. */
function isWithinFace(columns: ColumnLayout[], width: number): boolean {
  const { borderWidth } = getCardFrameMetrics(width);
  return columns.every((column, index) => {
    const previous = columns[index - 1];
    const maxRight = previous ? previous.centerX - previous.fontSize / 2 : width - borderWidth;
    return (
      column.centerX + column.fontSize / 2 <= maxRight &&
      column.centerX - column.fontSize / 2 >= borderWidth &&
      column.top >= borderWidth &&
      column.advance >= column.fontSize &&
      getColumnBottom(column) <= getCardHeight(width) - borderWidth
    );
  });
}

test('gives a card the proportions of a competition card', () => {
  expect(getCardHeight(52)).toBeCloseTo(73);
});

describe.each([32, 66, 89, 160, 176, 204, 244, 312])('at width %i', (width) => {
  const { borderWidth, faceWidth } = getCardFrameMetrics(width);

  test('fits the text of every taking card', () => {
    expect(
      POEMS.filter((poem) => !isWithinFace(layOutTakingCard(poem, width, PLAIN_OPTIONS), width)),
    ).toEqual([]);
  });

  test('fits every hint above the text of its taking card', () => {
    function hasOverflow(poem: Poem): boolean {
      const columns = layOutTakingCard(poem, width, { noVoicingMarks: true, hasHint: true });
      const { fontSize, lineHeight } = getHintMetrics(poem.decidingUpper, width);
      return (
        !isWithinFace(columns, width) ||
        fontSize * poem.decidingLength > faceWidth ||
        columns.some(({ top }) => top < borderWidth + lineHeight)
      );
    }
    expect(POEMS.filter(hasOverflow)).toEqual([]);
  });

  test('fits every author name and poem above the portrait of its reading card', () => {
    function hasOverflow(poem: Poem): boolean {
      const columns = [
        ...layOutReadingCardName(poem, width),
        ...layOutReadingCardPhrases(poem, width),
      ];
      return (
        !isWithinFace(columns, width) ||
        columns.some((column) => getColumnBottom(column) > MAX_TEXT_BOTTOM * width)
      );
    }
    expect(POEMS.filter(hasOverflow)).toEqual([]);
  });
});

test('shrinks a column of six kana to the height of five', () => {
  const columns = layOutTakingCard(getPoem(21), 1000, PLAIN_OPTIONS);
  expect(columns.map((column) => Math.round(getColumnBottom(column)))).toEqual([1285, 1285, 1285]);
});

test.each([
  [6, [500, 459]],
  [15, [225, 1187]],
])('centers the ring on kana %i of card 21', (kanaIndex, expected) => {
  const { left, top, width } = getRingFrame(
    layOutTakingCard(getPoem(21), 1000, PLAIN_OPTIONS),
    kanaIndex,
  );
  expect([left + width / 2, top + width / 2].map(Math.round)).toEqual(expected);
});

test('prints the longest name in two columns', () => {
  expect(layOutReadingCardName(getPoem(76), 204).map(({ text }) => text)).toEqual([
    '法性寺入道',
    '前関白太政大臣',
  ]);
});
