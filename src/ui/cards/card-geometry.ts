import { getItemAt } from '../../domain/arrays';
import type { Poem } from '../../domain/poem';
import { findNameBreakIndex } from '../../domain/poem-text/author-name';
import { getPhrases } from '../../domain/poem-text/phrases';
import {
  TAKING_CARD_ROW_COUNT,
  getTakingCardColumns,
} from '../../domain/poem-text/taking-card-text';
import { VERTICAL_ADVANCE_EM } from '../poem/column-layout';
import type { ColumnLayout } from '../poem/column-layout';

// Every length in these tables is a fraction of the card's width.
const CARD = { height: 73 / 52, border: 0.04, radius: 0.035, bottomEdge: 0.012 };
const TAKING_TEXT = {
  centerX: 0.775,
  pitch: 0.275,
  top: 0.105,
  fontSizeRatio: 0.225,
  advance: 0.236,
};
const HINTED_TAKING_TEXT = { ...TAKING_TEXT, top: 0.295, fontSizeRatio: 0.198, advance: 0.208 };
const HINT = { height: 0.235, fontSizeRatio: 0.16, maxLength: 0.86 };
const READING_TEXT = {
  centerX: 0.735,
  pitch: 0.143,
  top: 0.075,
  fontSizeRatio: 0.082,
  maxLength: 0.54,
};
const READING_NAME = { centerX: 0.875, pitch: 0.068, fontSizeRatio: 0.062, minFontSizeRatio: 0.05 };

const RING_DIAMETER_EM = 1.3;

export function getCardHeight(width: number): number {
  return CARD.height * width;
}

export function getCardWidth(height: number): number {
  return height / CARD.height;
}

export function getCardFrameMetrics(width: number) {
  const borderWidth = CARD.border * width;
  return {
    borderWidth,
    faceWidth: width - 2 * borderWidth,
    borderRadius: CARD.radius * width,
    bottomEdgeHeight: Math.max(1, CARD.bottomEdge * width),
  };
}

/** With a hint, the text shrinks to leave a band for it at the top of the face. */
export function layOutTakingCard(
  poem: Poem,
  width: number,
  { noVoicingMarks, hasHint }: { noVoicingMarks: boolean; hasHint: boolean },
): ColumnLayout[] {
  const { centerX, pitch, top, fontSizeRatio, advance } = hasHint
    ? HINTED_TAKING_TEXT
    : TAKING_TEXT;
  return getTakingCardColumns(poem, noVoicingMarks).map((text, index) => {
    const scale = Math.min(1, TAKING_CARD_ROW_COUNT / text.length);
    return {
      text,
      centerX: (centerX - index * pitch) * width,
      top: top * width,
      fontSize: fontSizeRatio * scale * width,
      advance: advance * scale * width,
    };
  });
}

export function getHintMetrics(hint: string, width: number) {
  return {
    lineHeight: HINT.height * width,
    fontSize: Math.min(HINT.fontSizeRatio, HINT.maxLength / hint.length) * width,
  };
}

export function getRingFrame(columns: readonly ColumnLayout[], kanaIndex: number) {
  const columnIndex = Math.min(Math.floor(kanaIndex / TAKING_CARD_ROW_COUNT), columns.length - 1);
  const rowIndex = kanaIndex - columnIndex * TAKING_CARD_ROW_COUNT;
  const { centerX, top, fontSize, advance } = getItemAt(columns, columnIndex);
  const diameter = RING_DIAMETER_EM * fontSize;
  return {
    top: top + (rowIndex + 0.5) * advance - diameter / 2,
    left: centerX - diameter / 2,
    width: diameter,
    height: diameter,
  };
}

export function layOutReadingCardPhrases(poem: Poem, width: number): ColumnLayout[] {
  const { centerX, pitch, fontSizeRatio, maxLength } = READING_TEXT;
  const phrases = getPhrases(poem, 'kanji');
  const fittedFontSizeRatio = Math.min(
    fontSizeRatio,
    ...phrases.map((phrase) => maxLength / phrase.length),
  );
  return phrases.map((phrase, index) =>
    createReadingColumn(phrase, centerX - index * pitch, fittedFontSizeRatio, width),
  );
}

/** A long name shrinks, and takes two columns once it would be too small to read. */
export function layOutReadingCardName({ author }: Poem, width: number): ColumnLayout[] {
  const { centerX, pitch, fontSizeRatio, minFontSizeRatio } = READING_NAME;
  const fittedFontSizeRatio = Math.min(fontSizeRatio, READING_TEXT.maxLength / author.length);
  if (fittedFontSizeRatio >= minFontSizeRatio) {
    return [createReadingColumn(author, centerX, fittedFontSizeRatio, width)];
  }
  const breakIndex = findNameBreakIndex(author);
  return [
    createReadingColumn(author.slice(0, breakIndex), centerX + pitch / 2, minFontSizeRatio, width),
    createReadingColumn(author.slice(breakIndex), centerX - pitch / 2, minFontSizeRatio, width),
  ];
}

function createReadingColumn(
  text: string,
  centerX: number,
  fontSizeRatio: number,
  width: number,
): ColumnLayout {
  return {
    text,
    centerX: centerX * width,
    top: READING_TEXT.top * width,
    fontSize: fontSizeRatio * width,
    advance: VERTICAL_ADVANCE_EM * fontSizeRatio * width,
  };
}
