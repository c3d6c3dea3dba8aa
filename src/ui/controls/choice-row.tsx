import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhraseText } from '../text/phrase-text';
import { spacing } from '../theme';
import { SegmentedControl } from './segmented-control';

type ChoiceRowProps<Value> = ComponentProps<typeof SegmentedControl<Value>> & {
  subtitle?: string;
  children?: ReactNode;
};

export function ChoiceRow<Value>({ subtitle, children, ...controlProps }: ChoiceRowProps<Value>) {
  return (
    <View style={styles.row}>
      <View>
        <PhraseText variant="bodyBold">{controlProps.label}</PhraseText>
        {subtitle !== undefined && (
          <PhraseText variant="caption" color="textSecondary">
            {subtitle}
          </PhraseText>
        )}
      </View>
      <SegmentedControl {...controlProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 14 },
});
