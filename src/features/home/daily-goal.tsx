import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGoalFraction, type DailyLog } from '../../domain/study/daily-log';
import { ProgressRing } from '../../ui/indicators/progress-ring';
import { Quantity } from '../../ui/text/quantity';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';

interface DailyGoalProps {
  todayLog: DailyLog;
  dailyGoal: number;
  ringSize: number;
}

export function DailyGoal({ todayLog, dailyGoal, ringSize }: DailyGoalProps) {
  const { t } = useTranslation('home');
  const { answerCount, goalMet } = todayLog;

  return (
    <View
      accessible
      role="group"
      aria-label={t('goal.label', { answerCount, dailyGoal })}
      style={styles.goal}
    >
      <ProgressRing
        fraction={getGoalFraction(todayLog, dailyGoal)}
        size={ringSize}
        strokeWidth={ringSize * 0.11}
      >
        <Text variant="score" size={ringSize * 0.33} maxScale={1}>
          {answerCount}
        </Text>
        <Text variant="label" size={12} maxScale={1} color="textSecondary" style={styles.total}>
          /{dailyGoal}
        </Text>
      </ProgressRing>
      <View style={styles.texts}>
        <Text variant="label" size={13} color="textSecondary">
          {t('goal.title')}
        </Text>
        {goalMet ? (
          <Text variant="heading" size={22} color="success">
            {t('goal.met')}
          </Text>
        ) : (
          <Quantity
            prefix={t('goal.prefix')}
            value={dailyGoal - answerCount}
            unit={t('goal.unit')}
            accessible={false}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { marginTop: -6 },
  texts: { flexShrink: 1 },
});
