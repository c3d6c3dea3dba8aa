import { View } from 'react-native';

import { PhraseText } from '../../../ui/text/phrase-text';
import { Text } from '../../../ui/text/text';

export function DetailHeading({ title, note }: { title: string; note?: string }) {
  return (
    <View>
      <Text role="heading" variant="label" color="accentText">
        {title}
      </Text>
      {note !== undefined && (
        <PhraseText variant="caption" color="textSecondary">
          {note}
        </PhraseText>
      )}
    </View>
  );
}
