import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../../domain/poem';
import { TabList } from '../../../ui/controls/tab-list';
import { spacing } from '../../../ui/theme';
import { REFERENCE_SECTION_NAMES, ReferenceText } from './reference-section';
import type { ReferenceSectionName } from './reference-section';

interface ReferenceTabsProps {
  poem: Poem;
  selectedName: ReferenceSectionName;
  onSelect: (name: ReferenceSectionName) => void;
}

export const ReferenceTabs = memo(function ReferenceTabs({
  poem,
  selectedName,
  onSelect,
}: ReferenceTabsProps) {
  const { t } = useTranslation('poemDetail');

  return (
    <View style={styles.container}>
      <TabList
        tabs={REFERENCE_SECTION_NAMES.map((value) => ({ value, label: t(`sections.${value}`) }))}
        selectedValue={selectedName}
        onSelect={onSelect}
      />
      <View style={styles.tabPanel}>
        <ReferenceText name={selectedName} poem={poem} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: -spacing.xs },
  tabPanel: { gap: spacing.xs, paddingHorizontal: spacing.xxs },
});
