import type { Poem } from '../../domain/poem';
import { getPhrases, type VerseSelection } from '../../domain/poem-text/phrases';
import { useLanguage } from '../../i18n/use-language';
import { Text, type TextProps } from '../../ui/text/text';

interface RomanizationProps extends TextProps {
  poem: Poem;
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
