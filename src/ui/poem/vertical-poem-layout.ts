import { PHRASE_INDEXES } from '../../domain/poem-text/phrases';
import { countDecidingCharacters, joinSegmentTexts } from '../../domain/poem-text/ruby';
import type { RubySegment } from '../../domain/poem-text/ruby';
import { VERTICAL_ADVANCE_EM, getColumnBottom } from './column-layout';
import type { ColumnLayout } from './column-layout';
import { fitFontSize, type FitOptions } from './fit-font-size';
import { getRubyWidth, layOutRubyColumns } from './ruby-layout';
import type { RubyColumnLayout } from './ruby-layout';

/** The margin of a highlight box on each side of its column. */
export const BOX_MARGIN_EM = 0.1;
/** With the glyph and its ruby, this gap gives a column pitch of 1.9 em. */
const COLUMN_GAP_EM = 0.4;
const VERSE_GAP_EM = 0.25;
const STEP_EM = 1;

/** `perVerse` returns to the top at the lower verse; `continuous` descends through all phrases. */
export type Stepping = 'none' | 'perVerse' | 'continuous';

export interface PhraseLayout {
  base: ColumnLayout;
  decidingCharacterCount: number;
  rubies: RubyColumnLayout[];
}

interface VerticalPoemLayout {
  width: number;
  height: number;
  phrases: PhraseLayout[];
}

interface VerticalPoemOptions extends FitOptions {
  stepping: Stepping;
  topInsetEm: number;
}

export function layOutVerticalPoem(
  phrases: readonly RubySegment[][],
  options: VerticalPoemOptions,
): VerticalPoemLayout {
  return fitFontSize(options, (fontSize) => layOutPhrases(phrases, { ...options, fontSize }));
}

function layOutPhrases(
  rubyPhrases: readonly RubySegment[][],
  { fontSize, stepping, topInsetEm }: VerticalPoemOptions,
): VerticalPoemLayout {
  const upperPhraseCount = PHRASE_INDEXES.upper.length;
  const columnWidth = fontSize + getRubyWidth(fontSize);
  const getRightOffset = (index: number) =>
    index * (columnWidth + COLUMN_GAP_EM * fontSize) +
    (index < upperPhraseCount ? 0 : VERSE_GAP_EM * fontSize);
  const width = getRightOffset(rubyPhrases.length - 1) + columnWidth + BOX_MARGIN_EM * fontSize;

  const phrases = rubyPhrases.map((segments, index) => {
    const stepCount = { none: 0, perVerse: index % upperPhraseCount, continuous: index }[stepping];
    const base = {
      text: joinSegmentTexts(segments),
      centerX: width - getRightOffset(index) - columnWidth + fontSize / 2,
      top: (topInsetEm + stepCount * STEP_EM) * fontSize,
      fontSize,
      advance: VERTICAL_ADVANCE_EM * fontSize,
    };
    return {
      base,
      decidingCharacterCount: countDecidingCharacters(segments),
      rubies: layOutRubyColumns(segments, base),
    };
  });
  const columns = phrases.flatMap(({ base, rubies }) => [base, ...rubies]);
  return { width, height: Math.max(...columns.map(getColumnBottom)), phrases };
}
