import { StyleSheet, View } from 'react-native';

import { Text } from '../text/text';
import { colors, MIN_TOUCH_SIZE, textScaleLimits } from '../theme';
import { TAB_LIST_PROPS, TAB_ROLE } from './tab-roles';
import { Touchable } from './touchable';

interface TabListProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function TabList<Value>({ tabs, selectedValue, onSelect }: TabListProps<Value>) {
  return (
    <View {...TAB_LIST_PROPS} style={styles.tabs}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role={TAB_ROLE}
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="button"
              size={15}
              maxScale={textScaleLimits.tight}
              color={isSelected ? 'secondary' : 'textSecondary'}
              align="center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: 2,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.secondary },
});
