import type { PoemText } from '../../domain/poem';
import { getPhrases, type VerseSelection } from '../../domain/poem-text/phrases';
import { NO_BREAK_SPACE } from '../../i18n/phrase-wrapping';
import { useLanguage } from '../../i18n/use-language';
import { Text, type TextProps } from '../text/text';
import { useTextScale } from '../text/text-scale';
import { textScaleLimits } from '../theme';

interface RomanizationProps extends TextProps {
  poem: PoemText;
  verse: VerseSelection;
  separator?: string;
}

/** Wraps between phrases, and renders nothing in Japanese. */
export function Romanization({
  poem,
  verse,
  separator = `${NO_BREAK_SPACE}/ `,
  ...textProps
}: RomanizationProps) {
  const textScale = useTextScale();
  if (useLanguage() === 'ja') return null;

  // Under a card or in very large text, one phrase can be longer than the line.
  const canBreakPhrase = separator === '\n' || textScale > textScaleLimits.regular;
  const phrases = getPhrases(poem, 'romanized', verse).map((phrase) =>
    canBreakPhrase ? phrase : phrase.replaceAll(' ', NO_BREAK_SPACE),
  );
  return (
    <Text variant="caption" color="textSecondary" {...textProps}>
      {phrases.join(separator)}
    </Text>
  );
}
