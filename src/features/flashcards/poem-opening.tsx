import { View } from 'react-native';

import type { Poem } from '../../domain/poem';
import { splitOpening } from '../../domain/poem-text/reading-text';
import { useLanguage } from '../../i18n/use-language';
import { DecidingText } from '../../ui/poem/deciding-text';
import { Text } from '../../ui/text/text';

const SHRINKING_STYLE = { flexShrink: 1 };

interface PoemOpeningProps {
  poem: Poem;
  /** Pass false inside an accessible parent. */
  accessible?: boolean;
}

/** The upper verse, up to the end of the phrase in which its deciding syllables end. */
export function PoemOpening({ poem, accessible = true }: PoemOpeningProps) {
  const language = useLanguage();
  const { deciding, rest, romanization } = splitOpening(poem, poem.decidingLength, 1);
  return (
    <View style={SHRINKING_STYLE}>
      <DecidingText
        deciding={deciding}
        rest={rest}
        reading={accessible ? deciding + rest : undefined}
      />
      {language === 'en' && (
        <Text variant="micro" color="textSecondary">
          {romanization}
        </Text>
      )}
    </View>
  );
}
