import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getGoalFraction } from '../../../domain/study/daily-log';
import type { TitleId } from '../../../domain/study/titles';
import { useStreakDayCount, useTodayLog } from '../../../hooks/use-daily-log';
import { useSettings } from '../../../hooks/use-settings';
import { Icon } from '../../../ui/controls/icon';
import { ProgressRing } from '../../../ui/indicators/progress-ring';
import { TitleSeal } from '../../../ui/results/seal';
import { Panel } from '../../../ui/surfaces/panel';
import { PhraseText } from '../../../ui/text/phrase-text';
import { Quantity } from '../../../ui/text/quantity';
import { Text } from '../../../ui/text/text';
import { colors, spacing, textScaleLimits } from '../../../ui/theme';

export function TitlePanel({ titleId }: { titleId: TitleId }) {
  const { t } = useTranslation(['lesson', 'poem']);
  return (
    <Panel accessible style={[styles.panel, styles.titlePanel]}>
      <TitleSeal titleId={titleId} isEarned size={52} />
      <View style={styles.titleTexts}>
        <PhraseText variant="label" color="accentText">
          {t('results.newTitle')}
        </PhraseText>
        <Text variant="heading" size={21} maxScale={textScaleLimits.tight}>
          {t(`poem:titles.${titleId}`)}
        </Text>
      </View>
    </Panel>
  );
}

export function GoalPanel() {
  const { t } = useTranslation('lesson');
  const [{ dailyGoal }] = useSettings();
  const todayLog = useTodayLog();
  const { answerCount, goalMet } = todayLog;
  const streakDayCount = useStreakDayCount();
  return (
    <Panel accessible style={styles.panel}>
      <ProgressRing fraction={getGoalFraction(todayLog, dailyGoal)} size={38} strokeWidth={5}>
        {goalMet && <Icon glyph={CheckIcon} color="success" size={18} />}
      </ProgressRing>
      <View style={styles.goalTexts}>
        <PhraseText variant="bodyBold" style={styles.goalLabel}>
          {goalMet
            ? t('results.goalMet')
            : t('results.goalRemaining', { count: dailyGoal - answerCount })}
        </PhraseText>
        {streakDayCount > 0 && (
          <Quantity
            value={streakDayCount}
            unit={t('results.streakUnit')}
            color="primary"
            accessible={false}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  titlePanel: { gap: spacing.md, borderWidth: 2, borderColor: colors.accent },
  titleTexts: { flex: 1 },
  goalTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  goalLabel: { flexShrink: 1 },
});
