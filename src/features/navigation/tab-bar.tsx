import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CardsIcon } from 'phosphor-react-native/src/icons/Cards';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../ui/controls/icon';
import { TAB_LIST_PROPS, TAB_ROLE } from '../../ui/controls/tab-roles';
import { Touchable } from '../../ui/controls/touchable';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/text/text';
import { colors, radii, SIDE_RAIL_WIDTH, spacing, textScaleLimits } from '../../ui/theme';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: HouseLineIcon },
  { routeName: 'courses', labelKey: 'tabs.courses', icon: CardsIcon },
  { routeName: 'library', labelKey: 'tabs.library', icon: BookOpenTextIcon },
  { routeName: 'progress', labelKey: 'tabs.progress', icon: CalendarCheckIcon },
] as const;

interface TabContentProps {
  label: string;
  icon: IconGlyph;
  isSelected?: boolean;
}

/** The bar renders again on every navigation, also while a screen covers it. */
const TabContent = memo(function TabContent({ label, icon, isSelected = false }: TabContentProps) {
  const { isWide } = useLayout();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <>
      <View style={[styles.iconBox, isWide && isSelected && styles.selectedIconBox]}>
        <Icon glyph={icon} color={color} size={25} isFilled={isSelected} />
      </View>
      <Text
        variant={isSelected ? 'label' : 'micro'}
        size={12}
        maxScale={textScaleLimits.regular}
        color={color}
      >
        {label}
      </Text>
    </>
  );
});

/** Bottom tabs on a phone, and a side rail on a wide screen. */
export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { isWide } = useLayout();

  const tabs = state.routes.map((route, index) => {
    const tab = TABS.find(({ routeName }) => routeName === route.name);
    if (!tab) throw new Error(`route.name must be listed in TABS, received ${route.name}`);
    const isSelected = index === state.index;
    return (
      <Touchable
        key={route.name}
        role={TAB_ROLE}
        label={t(tab.labelKey)}
        aria-selected={isSelected}
        onPress={() => navigateToTab(route.key)}
        style={isWide ? styles.railItem : styles.barItem}
      >
        <TabContent label={t(tab.labelKey)} icon={tab.icon} isSelected={isSelected} />
      </Touchable>
    );
  });

  if (!isWide)
    return (
      <View {...TAB_LIST_PROPS} style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );

  const safeArea = {
    width: SIDE_RAIL_WIDTH + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top + spacing.xs,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={[styles.rail, safeArea]}>
      <View {...TAB_LIST_PROPS} style={styles.railTabs}>
        {tabs}
      </View>
      <Touchable
        label={t('tabs.settings')}
        onPress={() => router.navigate('/settings')}
        style={styles.railItem}
      >
        <TabContent label={t('tabs.settings')} icon={GearSixIcon} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  barItem: { flex: 1, alignItems: 'center', paddingVertical: 3 },
  rail: {
    justifyContent: 'space-between',
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  railTabs: { flexShrink: 1 },
  railItem: { height: 76, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconBox: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  selectedIconBox: { backgroundColor: colors.primaryMuted },
});
