import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DailyLog } from '../../domain/study/daily-log';
import { formatWeekday } from '../../i18n/format-date';
import { useLanguage } from '../../i18n/use-language';
import { PlumBlossom } from '../../ui/art/plum-blossom';
import { useLayout } from '../../ui/layout/use-layout';
import { Quantity } from '../../ui/text/quantity';
import { Text } from '../../ui/text/text';
import { useTextScale } from '../../ui/text/text-scale';
import { colors, spacing, textScaleLimits } from '../../ui/theme';

/** The window width at which the blossom fits beside the goal, at text scale 1. */
const MIN_BLOSSOM_WINDOW_WIDTH = 370;
const WEEKDAY_LABEL_LENGTH = 2;

function StreakBlossom({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <PlumBlossom
      size={size}
      color={isFilled ? 'primary' : 'border'}
      centerColor={isFilled ? 'onInverseAccent' : 'surface'}
    />
  );
}

function StreakCount({ dayCount, isInline = false }: { dayCount: number; isInline?: boolean }) {
  const { t } = useTranslation('home');
  return (
    <View
      accessible
      role="group"
      aria-label={t('streak.label', { count: dayCount })}
      style={isInline && styles.inlineCount}
    >
      <Text variant="label" size={13} color="textSecondary">
        {t('streak.title')}
      </Text>
      <Quantity value={dayCount} unit={t('streak.unit', { count: dayCount })} accessible={false} />
    </View>
  );
}

export function CompactStreak({ dayCount }: { dayCount: number }) {
  const hasBlossom = useLayout().width / useTextScale() >= MIN_BLOSSOM_WINDOW_WIDTH;
  return (
    <View style={styles.compact}>
      {hasBlossom && <StreakBlossom isFilled={dayCount > 0} size={34} />}
      <StreakCount dayCount={dayCount} />
    </View>
  );
}

interface WeeklyStreakProps {
  dayCount: number;
  /** The last one is today's. */
  recentLogs: DailyLog[];
}

export function WeeklyStreak({ dayCount, recentLogs }: WeeklyStreakProps) {
  const { t } = useTranslation('home');
  const language = useLanguage();
  return (
    <View style={styles.weekly}>
      <StreakCount dayCount={dayCount} isInline />
      <View style={styles.days}>
        {recentLogs.map(({ date, goalMet }, index) => {
          const isToday = index === recentLogs.length - 1;
          const weekdayLabel = formatWeekday(date, language, 'short').slice(
            0,
            WEEKDAY_LABEL_LENGTH,
          );
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={t(goalMet ? 'streak.dayMet' : 'streak.dayUnmet', {
                dayName: isToday ? t('streak.today') : formatWeekday(date, language, 'long'),
              })}
              style={styles.day}
            >
              <StreakBlossom isFilled={goalMet} size={27} />
              <Text
                variant={isToday ? 'label' : 'micro'}
                size={12}
                maxScale={textScaleLimits.regular}
                color={isToday ? 'text' : 'textSecondary'}
              >
                {isToday ? t('streak.today') : weekdayLabel}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineCount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  compact: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  weekly: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxs },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: 2 },
});
