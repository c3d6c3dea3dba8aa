import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Database } from '../../db/database';
import { readMonthSummary } from '../../db/progress-summary';
import { parseCalendarDate } from '../../domain/calendar-date';
import { getMonthStart } from '../../domain/progress-calendar';
import { useStreakDayCount } from '../../hooks/use-daily-log';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useToday } from '../../hooks/use-today';
import { formatShortMonth } from '../../i18n/format-date';
import { useLanguage } from '../../i18n/use-language';
import { IconButton } from '../../ui/controls/icon-button';
import { Panel } from '../../ui/surfaces/panel';
import { PhraseText } from '../../ui/text/phrase-text';
import { Quantity } from '../../ui/text/quantity';
import { Text } from '../../ui/text/text';
import { useAnnouncement } from '../../ui/text/use-announcement';
import { spacing } from '../../ui/theme';
import { DayMark } from './calendar-day';
import { MonthGrid } from './month-grid';

const MARKED_STATUSES = ['goalMet', 'studied'] as const;

function Streak() {
  const { t } = useTranslation('progress');
  const count = useStreakDayCount();
  return (
    <View accessible role="img" aria-label={t('calendar.streak', { count })} style={styles.streak}>
      <Quantity
        value={count}
        unit={t('calendar.streakUnit')}
        size={24}
        color={count > 0 ? 'primary' : 'textSecondary'}
        accessible={false}
      />
    </View>
  );
}

function Legend() {
  const { t } = useTranslation('progress');
  return (
    <View aria-hidden style={styles.legend}>
      {MARKED_STATUSES.map((status) => (
        <View key={status} style={styles.legendItem}>
          <DayMark status={status} size={14} />
          <Text variant="micro" color="textSecondary">
            {t(`calendar.statuses.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function CalendarPanel() {
  const { t } = useTranslation('progress');
  const language = useLanguage();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const [hasChangedMonth, setHasChangedMonth] = useState(false);
  const monthStart = getMonthStart(today, monthOffset);
  const { logs, firstStudyDate } = useDatabaseQuery(
    useCallback((database: Database) => readMonthSummary(database, monthStart), [monthStart]),
  );
  const year = parseCalendarDate(monthStart).getFullYear();
  const monthName = formatShortMonth(monthStart, language);
  const title = t('calendar.month', { monthName, year });
  useAnnouncement(hasChangedMonth ? title : null);

  function changeMonth(monthCount: number) {
    setMonthOffset(monthOffset + monthCount);
    setHasChangedMonth(true);
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.pager}>
          <IconButton
            label={t('calendar.previousMonth')}
            icon={CaretLeftIcon}
            isDisabled={firstStudyDate === null || firstStudyDate >= monthStart}
            onPress={() => changeMonth(-1)}
          />
          <Text role="heading" variant="heading" size={17} maxScale={1.5}>
            {title}
          </Text>
          <IconButton
            label={t('calendar.nextMonth')}
            icon={CaretRightIcon}
            isDisabled={monthOffset === 0}
            onPress={() => changeMonth(1)}
          />
        </View>
        <Streak />
      </View>
      <MonthGrid monthStart={monthStart} monthName={monthName} today={today} logs={logs} />
      {logs.length > 0 ? (
        <Legend />
      ) : (
        <PhraseText variant="caption" color="textSecondary" align="center">
          {t('calendar.hint')}
        </PhraseText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 0,
    paddingTop: 0,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -spacing.xxs,
    marginRight: -spacing.xs,
  },
  streak: { paddingHorizontal: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
