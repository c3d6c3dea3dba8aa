import { StyleSheet } from 'react-native';

import { preventMidPhraseBreaks } from '../../i18n/phrase-wrapping';
import { useLanguage } from '../../i18n/use-language';
import { Text, type TextProps } from './text';

/**
 * A short interface message that wraps between phrases in Japanese. A phrase that is longer than
 * the line still breaks, and a screen reader gets `children` unchanged.
 */
export function PhraseText({ children, style, ...textProps }: TextProps & { children: string }) {
  const displayedText = preventMidPhraseBreaks(children, useLanguage());
  return (
    <Text
      aria-label={displayedText === children ? undefined : children}
      style={[styles.text, style]}
      {...textProps}
    >
      {displayedText}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: '100%' },
});
