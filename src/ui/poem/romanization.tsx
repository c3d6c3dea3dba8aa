import type { PoemText } from '../../domain/poem';
import { getPhrases, type VerseSelection } from '../../domain/poem-text/phrases';
import { useLanguage } from '../../i18n/use-language';
import { Text, type TextProps } from '../text/text';

interface RomanizationProps extends TextProps {
  poem: PoemText;
  verse: VerseSelection;
  separator?: string;
}

/** Renders nothing in Japanese. */
export function Romanization({ poem, verse, separator = ' / ', ...textProps }: RomanizationProps) {
  if (useLanguage() === 'ja') return null;
  return (
    <Text variant="caption" color="textSecondary" {...textProps}>
      {getPhrases(poem, 'romanized', verse).join(separator)}
    </Text>
  );
}
