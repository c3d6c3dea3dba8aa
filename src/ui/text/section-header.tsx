import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { PhraseText } from './phrase-text';
import { Text } from './text';

export function SectionHeader({ title, note }: { title: string; note?: string }) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" size={17} style={styles.text}>
        {title}
      </Text>
      {note !== undefined && (
        <PhraseText variant="caption" color="textSecondary" style={styles.text}>
          {note}
        </PhraseText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xxs,
  },
  text: { flexShrink: 1 },
});
