import { useTranslation } from 'react-i18next';

import { readMasterySummary } from '../../db/progress-summary';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { Columns } from '../../ui/layout/columns';
import { useLayout } from '../../ui/layout/use-layout';
import { Screen } from '../../ui/screen/screen';
import { TabHeader } from '../../ui/screen/tab-header';
import { CalendarPanel } from './calendar-panel';
import { FirstLessonHint } from './first-lesson-hint';
import { PoemLevelsPanel } from './poem-levels-panel';
import { TitlesPanel } from './titles-panel';

export function ProgressScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const summary = useDatabaseQuery(readMasterySummary);
  const poemLevels = <PoemLevelsPanel progressByPoem={summary.progressByPoem} />;

  return (
    <Screen header={<TabHeader title={t('tabs.progress')} />}>
      {summary.progressByPoem.size === 0 && <FirstLessonHint />}
      <Columns
        start={
          <>
            <TitlesPanel summary={summary} />
            {!isWide && poemLevels}
            <CalendarPanel />
          </>
        }
        end={isWide && poemLevels}
      />
    </Screen>
  );
}
