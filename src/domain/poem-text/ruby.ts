import type { PoemText } from '../poem';
import { getPhrases } from './phrases';
import type { VerseSelection } from './phrases';

export interface RubySegment {
  text: string;
  /** Empty when `text` is kana. */
  ruby: string;
  /** The number of kana at the start of the segment's reading that are deciding syllables. */
  decidingKanaCount: number;
}

/** The number of kana to mark at the start of each verse. */
export interface DecidingLengths {
  upperDecidingLength?: number;
  lowerDecidingLength?: number;
}

const SEGMENT_PATTERN = /([ぁ-ん]+|[^[]+)(?:\[(.+?)\])?/g;

export function parseRuby(notation: string): RubySegment[] {
  return Array.from(notation.matchAll(SEGMENT_PATTERN), ([, text = '', ruby = '']) => ({
    text,
    ruby,
    decidingKanaCount: 0,
  }));
}

/** Returns the segments of each phrase. A run of kana is split where the deciding syllables end. */
export function getRubyPhrases(
  poem: PoemText,
  verse: VerseSelection,
  decidingLengths: DecidingLengths = {},
): RubySegment[][] {
  if (verse === 'both') {
    return [
      ...getRubyPhrases(poem, 'upper', decidingLengths),
      ...getRubyPhrases(poem, 'lower', decidingLengths),
    ];
  }
  let remainingKanaCount = decidingLengths[`${verse}DecidingLength`] ?? 0;
  return getPhrases(poem, 'rubyNotation', verse).map((notation) =>
    parseRuby(notation).flatMap((segment) => {
      const kanaCount = Math.min(remainingKanaCount, (segment.ruby || segment.text).length);
      remainingKanaCount -= kanaCount;
      return markDecidingKana(segment, kanaCount);
    }),
  );
}

function markDecidingKana(segment: RubySegment, decidingKanaCount: number): RubySegment[] {
  if (segment.ruby) {
    return [{ ...segment, decidingKanaCount }];
  }
  return [
    { ...segment, text: segment.text.slice(0, decidingKanaCount), decidingKanaCount },
    { ...segment, text: segment.text.slice(decidingKanaCount) },
  ].filter(({ text }) => text !== '');
}

export function joinSegmentTexts(segments: readonly RubySegment[]): string {
  return segments.map(({ text }) => text).join('');
}

export function isDecidingSegment(segment: RubySegment): boolean {
  return segment.decidingKanaCount > 0;
}

/** A kanji counts as deciding when any part of its reading is. */
export function countDecidingCharacters(segments: readonly RubySegment[]): number {
  return joinSegmentTexts(segments.filter(isDecidingSegment)).length;
}
