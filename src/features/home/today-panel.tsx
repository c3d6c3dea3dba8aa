import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { HomeSummary } from '../../db/home-summary';
import { useLayout } from '../../ui/layout/use-layout';
import { Divider, Panel } from '../../ui/surfaces/panel';
import { spacing } from '../../ui/theme';
import { DailyGoal } from './daily-goal';
import { CompactStreak, WeeklyStreak } from './streak';
import { useHomeLayout } from './use-home-layout';

interface TodayPanelProps {
  summary: HomeSummary;
  buttons: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TodayPanel({ summary, buttons, style }: TodayPanelProps) {
  const { isShort, isNarrowForText } = useLayout();
  const { hasTwoPanes } = useHomeLayout();
  const { todayLog, dailyGoal, streakDayCount, recentLogs } = summary;

  if (!hasTwoPanes && !isNarrowForText) {
    return (
      <Panel style={style}>
        <View style={styles.row}>
          <DailyGoal todayLog={todayLog} dailyGoal={dailyGoal} ringSize={68} />
          <CompactStreak dayCount={streakDayCount} />
        </View>
        {buttons}
      </Panel>
    );
  }

  // On a short screen the buttons come first, so that they show without scrolling.
  return (
    <Panel style={style}>
      {isShort && buttons}
      <DailyGoal todayLog={todayLog} dailyGoal={dailyGoal} ringSize={80} />
      <Divider />
      <WeeklyStreak dayCount={streakDayCount} recentLogs={recentLogs} />
      {!isShort && buttons}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
