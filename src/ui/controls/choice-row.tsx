import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text/text';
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
        <Text variant="bodyBold">{controlProps.label}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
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
