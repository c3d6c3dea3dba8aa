import { View } from 'react-native';

import { getItemAt } from '../../domain/arrays';
import type { Poem } from '../../domain/poem';
import { splitUpperKana } from '../../domain/poem-text/deciding-syllables';
import { getPhrases } from '../../domain/poem-text/phrases';
import { useLanguage } from '../../i18n/use-language';
import { DecidingText } from '../../ui/poem/deciding-text';
import { Text } from '../../ui/text/text';

const SHRINKING_STYLE = { flexShrink: 1 };

/** The upper verse, up to the end of the phrase in which its deciding syllables end. */
export function PoemOpening({ poem }: { poem: Poem }) {
  const language = useLanguage();
  const { deciding, rest } = splitUpperKana(poem);
  const phraseCount = deciding.split(' ').length;
  return (
    <View style={SHRINKING_STYLE}>
      <DecidingText deciding={deciding} rest={getItemAt(rest.split(' '), 0)} />
      {language === 'en' && (
        <Text variant="micro" color="textSecondary">
          {getPhrases(poem, 'romanized').slice(0, phraseCount).join(' ')}
        </Text>
      )}
    </View>
  );
}
