import { Tabs } from 'expo-router/js-tabs';

import { CoveredEdgeContext } from '../../ui/layout/covered-edge';
import { useLayout } from '../../ui/layout/use-layout';
import { TabBar, TABS } from './tab-bar';

export function TabLayout() {
  const tabBarPosition = useLayout().isWide ? 'left' : 'bottom';
  return (
    <CoveredEdgeContext value={tabBarPosition}>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </CoveredEdgeContext>
  );
}
