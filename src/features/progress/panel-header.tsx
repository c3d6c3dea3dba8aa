import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

interface PanelHeaderProps {
  label: string;
  value: ReactNode;
  trailing: ReactNode;
}

export function PanelHeader({ label, value, trailing }: PanelHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.labeledValue}>
        <Text role="heading" variant="label" size={13} color="accentText">
          {label}
        </Text>
        {value}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  labeledValue: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
});
