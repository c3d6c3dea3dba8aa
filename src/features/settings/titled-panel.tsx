import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListPanel } from '../../ui/surfaces/panel';
import { SectionHeader } from '../../ui/text/section-header';
import { spacing } from '../../ui/theme';

export function TitledPanel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <ListPanel>{children}</ListPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
