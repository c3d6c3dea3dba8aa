import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendar-date';
import { buildMonthWeeks, getDayStatus, getWeekDates } from '../../domain/progress-calendar';
import type { DailyLog } from '../../domain/study/daily-log';
import { formatWeekday } from '../../i18n/format-date';
import { useLanguage } from '../../i18n/use-language';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/text/text';
import { spacing, type ColorName } from '../../ui/theme';
import { CalendarDay } from './calendar-day';
import { useGridMetrics } from './use-grid-metrics';

/** Indexed by `Date.getDay`. */
const WEEKEND_COLORS: Record<number, ColorName> = { 0: 'primary', 6: 'secondary' };

interface MonthGridProps {
  monthStart: CalendarDate;
  monthName: string;
  today: CalendarDate;
  logs: readonly DailyLog[];
}

export const MonthGrid = memo(function MonthGrid({
  monthStart,
  monthName,
  today,
  logs,
}: MonthGridProps) {
  const language = useLanguage();
  const { isWide } = useLayout();
  const metrics = useGridMetrics();

  return (
    <View style={isWide && styles.wideGrid}>
      <View aria-hidden style={styles.row}>
        {getWeekDates(monthStart).map((date, weekdayIndex) => (
          <Text
            key={weekdayIndex}
            variant="micro"
            size={metrics.fontSize}
            maxScale={metrics.maxTextScale}
            color={WEEKEND_COLORS[weekdayIndex] ?? 'textSecondary'}
            align="center"
            style={styles.cell}
          >
            {formatWeekday(date, language, 'short')}
          </Text>
        ))}
      </View>
      {buildMonthWeeks(monthStart).map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {dates.map((date, weekdayIndex) =>
            date === null ? (
              <View key={weekdayIndex} style={styles.cell} />
            ) : (
              <CalendarDay
                key={weekdayIndex}
                date={date}
                today={today}
                monthName={monthName}
                status={getDayStatus(logs, date)}
                metrics={metrics}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  wideGrid: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
