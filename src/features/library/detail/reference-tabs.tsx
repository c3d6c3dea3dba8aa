import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Poem } from '../../../domain/poem';
import { Touchable } from '../../../ui/controls/touchable';
import { Text } from '../../../ui/text/text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../ui/theme';
import { REFERENCE_SECTION_NAMES, ReferenceText } from './reference-section';
import type { ReferenceSectionName } from './reference-section';

export const ReferenceTabs = memo(function ReferenceTabs({ poem }: { poem: Poem }) {
  const { t } = useTranslation('poemDetail');
  const [selectedName, setSelectedName] = useState<ReferenceSectionName>('translation');

  return (
    <View style={styles.container}>
      <View role="tablist" style={styles.tabList}>
        {REFERENCE_SECTION_NAMES.map((name) => {
          const isSelected = name === selectedName;
          const label = t(`sections.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => setSelectedName(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="label" color={isSelected ? 'secondary' : 'textSecondary'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.tabPanel}>
        <ReferenceText name={selectedName} poem={poem} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: -spacing.xs },
  tabList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.secondary },
  tabPanel: { gap: spacing.xs, paddingHorizontal: spacing.xxs },
});
