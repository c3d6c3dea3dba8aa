import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate, type CalendarDate } from '../../domain/calendar-date';
import type { DayStatus } from '../../domain/progress-calendar';
import { PlumBlossom } from '../../ui/art/plum-blossom';
import { Text } from '../../ui/text/text';
import { colors, radii, type ColorName } from '../../ui/theme';
import type { GridMetrics } from './use-grid-metrics';

const STUDIED_MARK_RATIO = 0.85;

export function DayMark({ status, size }: { status: DayStatus; size: number }) {
  if (status === 'notStudied') return null;
  if (status === 'goalMet') return <PlumBlossom size={size} />;
  const diameter = size * STUDIED_MARK_RATIO;
  return <View style={[styles.studiedMark, { width: diameter, height: diameter }]} />;
}

interface CalendarDayProps {
  date: CalendarDate;
  today: CalendarDate;
  monthName: string;
  status: DayStatus;
  metrics: GridMetrics;
}

function getNumberColor(status: DayStatus, isFuture: boolean): ColorName {
  if (status === 'goalMet') return 'onPrimary';
  return isFuture ? 'textSecondary' : 'text';
}

export function CalendarDay({ date, today, monthName, status, metrics }: CalendarDayProps) {
  const { t } = useTranslation('progress');
  const { daySize, fontSize, maxTextScale } = metrics;
  const dayNumber = parseCalendarDate(date).getDate();
  const labelParts = [
    t('calendar.day', { monthName, dayNumber }),
    date === today && t('calendar.today'),
    status !== 'notStudied' && t(`calendar.statuses.${status}`),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.day, { height: daySize }]}
    >
      {status !== 'notStudied' && (
        <View style={styles.mark}>
          <DayMark status={status} size={daySize} />
        </View>
      )}
      {date === today && <View style={[styles.todayRing, { width: daySize, height: daySize }]} />}
      <Text
        variant="label"
        size={fontSize + 1}
        maxScale={maxTextScale}
        color={getNumberColor(status, date > today)}
      >
        {dayNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { position: 'absolute' },
  studiedMark: {
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
  todayRing: {
    position: 'absolute',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
});
