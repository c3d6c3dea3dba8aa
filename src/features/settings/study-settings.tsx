import { useTranslation } from 'react-i18next';

import { writeDailyGoal } from '../../db/daily-goal';
import { DAILY_GOALS } from '../../domain/settings';
import { useSettings } from '../../hooks/use-settings';
import { useToday } from '../../hooks/use-today';
import { useTransaction } from '../../hooks/use-transaction';
import { ChoiceRow } from '../../ui/controls/choice-row';
import { ReminderRows } from './reminder-rows';
import { TitledPanel } from './titled-panel';

export function StudySettings() {
  const { t } = useTranslation('settings');
  const [{ dailyGoal }] = useSettings();
  const runTransaction = useTransaction();
  const today = useToday();

  return (
    <TitledPanel title={t('sections.study')}>
      <ChoiceRow
        label={t('dailyGoal.title')}
        subtitle={t('dailyGoal.subtitle')}
        options={DAILY_GOALS.map((value) => ({
          value,
          label: t('dailyGoal.option', { answerCount: value }),
        }))}
        selectedValue={dailyGoal}
        onSelect={(value) => runTransaction((database) => writeDailyGoal(database, value, today))}
      />
      <ReminderRows />
    </TitledPanel>
  );
}
