import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseCalendarDate, type CalendarDate } from '../../domain/calendar-date';
import type { DayStatus } from '../../domain/progress-calendar';
import { PlumBlossom } from '../../ui/art/plum-blossom';
import { Text } from '../../ui/text/text';
import { colors, radii, type ColorName } from '../../ui/theme';
import { useGridMetrics } from './use-grid-metrics';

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
}

function getNumberColor(status: DayStatus, isFuture: boolean): ColorName {
  if (status === 'goalMet') return 'onPrimary';
  return isFuture ? 'textSecondary' : 'text';
}

export function CalendarDay({ date, today, monthName, status }: CalendarDayProps) {
  const { t } = useTranslation('progress');
  const { daySize, fontSize, maxTextScale } = useGridMetrics();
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
      style={[styles.centered, { width: daySize, height: daySize }]}
    >
      <View style={[styles.centered, styles.markLayer]}>
        <DayMark status={status} size={daySize} />
      </View>
      {date === today && <View style={styles.todayRing} />}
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
  centered: { alignItems: 'center', justifyContent: 'center' },
  markLayer: { position: 'absolute', inset: 0 },
  studiedMark: {
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
  todayRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
});
