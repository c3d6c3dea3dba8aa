import { View } from 'react-native';

import { Text } from '../../../ui/text/text';

export function DetailHeading({ title, note }: { title: string; note?: string }) {
  return (
    <View>
      <Text role="heading" variant="label" color="accentText">
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}
