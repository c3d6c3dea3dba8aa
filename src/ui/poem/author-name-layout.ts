import type { PoemText } from '../../domain/poem';
import { splitAuthorName } from '../../domain/poem-text/author-name';
import { joinSegmentTexts, parseRuby } from '../../domain/poem-text/ruby';
import type { RubySegment } from '../../domain/poem-text/ruby';
import { getColumnBottom } from './column-layout';
import type { ColumnLayout } from './column-layout';
import { fitFontSize, type FitOptions } from './fit-font-size';
import { getRubyFontSize, getRubyWidth, layOutRubyColumns } from './ruby-layout';

const MIN_ADVANCE_EM = 1.2;
const COLUMN_GAP_EM = 0.35;

interface AuthorNameLayout {
  width: number;
  height: number;
  bases: ColumnLayout[];
  rubies: ColumnLayout[];
}

/** Uses one column, or two when one would be taller than `options.maxHeight`. */
export function layOutAuthorName(poem: PoemText, options: FitOptions): AuthorNameLayout {
  const segments = parseRuby(poem.authorRuby);
  return fitFontSize(options, (fontSize) => {
    const layout = layOutParts([segments], fontSize);
    if (layout.height <= options.maxHeight) return layout;
    return layOutParts(splitAuthorName(poem), fontSize);
  });
}

function layOutParts(parts: readonly RubySegment[][], fontSize: number): AuthorNameLayout {
  const columnWidth = fontSize + getRubyWidth(fontSize);
  const pitch = columnWidth + COLUMN_GAP_EM * fontSize;
  const columns = parts.map((segments, index) => {
    const text = joinSegmentTexts(segments);
    const kanaCount = segments.reduce((sum, { ruby }) => sum + ruby.length, 0);
    const rubyLengthPerGlyph = (kanaCount * getRubyFontSize(fontSize)) / text.length;
    const base = {
      text,
      centerX: (parts.length - 1 - index) * pitch + fontSize / 2,
      top: 0,
      fontSize,
      advance: Math.max(MIN_ADVANCE_EM * fontSize, rubyLengthPerGlyph),
    };
    return { base, rubies: layOutRubyColumns(segments, base) };
  });
  const bases = columns.map(({ base }) => base);
  return {
    width: (parts.length - 1) * pitch + columnWidth,
    height: Math.max(...bases.map(getColumnBottom)),
    bases,
    rubies: columns.flatMap(({ rubies }) => rubies),
  };
}
