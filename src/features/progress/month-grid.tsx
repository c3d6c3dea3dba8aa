import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendar-date';
import { buildMonthWeeks, getDayStatus, WEEKDAYS } from '../../domain/progress-calendar';
import type { DailyLog } from '../../domain/study/daily-log';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/text/text';
import { spacing, type ColorName } from '../../ui/theme';
import { CalendarDay } from './calendar-day';
import { useGridMetrics } from './use-grid-metrics';

const WEEKEND_COLORS: Record<string, ColorName> = { sunday: 'primary', saturday: 'secondary' };

interface MonthGridProps {
  monthStart: CalendarDate;
  monthName: string;
  today: CalendarDate;
  logs: readonly DailyLog[];
}

export function MonthGrid({ monthStart, monthName, today, logs }: MonthGridProps) {
  const { t } = useTranslation('progress');
  const { isWide } = useLayout();
  const { fontSize, maxTextScale } = useGridMetrics();

  return (
    <View style={isWide && styles.wideGrid}>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text
              variant="micro"
              size={fontSize}
              maxScale={maxTextScale}
              color={WEEKEND_COLORS[weekday] ?? 'textSecondary'}
            >
              {t(`calendar.weekdays.${weekday}`)}
            </Text>
          </View>
        ))}
      </View>
      {buildMonthWeeks(monthStart).map((dates, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {dates.map((date, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.cell}>
              {date !== null && (
                <CalendarDay
                  date={date}
                  today={today}
                  monthName={monthName}
                  status={getDayStatus(logs, date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wideGrid: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center' },
});
