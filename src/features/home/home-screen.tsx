import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PRESET_CARD_SETS } from '../../content/card-sets';
import { POEMS } from '../../content/poems';
import type { Database } from '../../db/database';
import { readHomeSummary } from '../../db/home-summary';
import { findNextCourse } from '../../domain/home/next-course';
import { getSceneName } from '../../domain/home/scene';
import { getSuggestion } from '../../domain/home/suggestion';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useToday } from '../../hooks/use-today';
import { useServices } from '../../services/services';
import { useContentSize } from '../../ui/layout/use-content-size';
import { useLayout } from '../../ui/layout/use-layout';
import { Screen } from '../../ui/screen/screen';
import { FOLD_GUTTER, spacing } from '../../ui/theme';
import { Guide } from './guide';
import { HomeHeader } from './home-header';
import { HomeScene, StatusBarBackground } from './home-scene';
import { HomeTiles } from './home-tiles';
import { SuggestionButtons } from './suggestion-buttons';
import { TodayPanel } from './today-panel';
import { useHomeLayout } from './use-home-layout';

const TWO_PANE_MARGIN = spacing.lg;

export function HomeScreen() {
  const { random } = useServices();
  const today = useToday();
  const summary = useDatabaseQuery(
    useCallback((database: Database) => readHomeSummary(database, today), [today]),
  );
  const { hasTwoPanes, rightInset } = useHomeLayout();
  const { foldOffset, safeWidth } = useContentSize();
  const gutterOffset = useLayout().isLandscapePhone ? safeWidth / 2 : foldOffset;

  const sceneName = getSceneName(today, summary.seasonalDecor);
  const { progressByPoem, isUnlocked, unfinishedLesson } = summary;
  const isGoalMet = summary.todayLog.goalMet;
  const context = { poems: POEMS, progressByPoem, isUnlocked, today, random };
  const nextCourse = findNextCourse(PRESET_CARD_SETS, context);
  const suggestion = getSuggestion(context, { unfinishedLesson, nextCourse, isGoalMet });

  return (
    <Screen contentWidth="full">
      <ScrollView
        bounces={false}
        style={{ marginRight: -rightInset }}
        contentContainerStyle={styles.scrollContent}
      >
        <HomeScene sceneName={sceneName}>
          <HomeHeader today={today} />
          <Guide
            suggestion={suggestion}
            sceneName={sceneName}
            hasStudied={progressByPoem.size > 0}
            isGoalMet={isGoalMet}
          />
        </HomeScene>
        <View style={[styles.panels, hasTwoPanes && styles.twoPanes, { marginRight: rightInset }]}>
          <TodayPanel
            summary={summary}
            buttons={<SuggestionButtons suggestion={suggestion} />}
            style={hasTwoPanes && { width: gutterOffset - TWO_PANE_MARGIN - FOLD_GUTTER / 2 }}
          />
          <HomeTiles nextCourseId={nextCourse?.id} />
        </View>
      </ScrollView>
      <StatusBarBackground sceneName={sceneName} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  panels: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  twoPanes: { flexDirection: 'row', gap: FOLD_GUTTER, paddingHorizontal: TWO_PANE_MARGIN },
});
