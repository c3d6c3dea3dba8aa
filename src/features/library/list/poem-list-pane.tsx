import { startTransition, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Season } from '../../../domain/poem';
import type { StudyStatus } from '../../../domain/study/progress';
import { useIsKeyboardVisible } from '../../../hooks/use-is-keyboard-visible';
import { ContentColumn } from '../../../ui/layout/content-column';
import { useLayout } from '../../../ui/layout/use-layout';
import { TabHeader } from '../../../ui/screen/tab-header';
import { useTextScale } from '../../../ui/text/text-scale';
import { TextScaleLimit } from '../../../ui/text/text-scale-limit';
import { spacing, textScaleLimits } from '../../../ui/theme';
import { ControlBar } from './control-bar';
import { StatusFilter, SeasonFilter } from './filter-chips';
import { PoemList } from './poem-list';
import { SearchField, type SearchFieldHandle } from './search-field';
import { StatusFilterSheet } from './status-filter-sheet';
import { useSearchResults } from './use-search-results';

/** At a text scale of 1. */
const MIN_TWO_COLUMN_WIDTH = 570;

interface PoemListPaneProps {
  width: number;
  /** The poem that the adjacent pane shows, or null without that pane. */
  selectedPoemNumber: number | null;
  onOpenPoem: (poemNumber: number) => void;
}

export function PoemListPane({ width, selectedPoemNumber, onOpenPoem }: PoemListPaneProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  // Above the keyboard of a short screen, the results need the height of the title and filters.
  const isCompact = useIsKeyboardVisible() && isShort;
  const hasTwoColumns = width / useTextScale() >= MIN_TWO_COLUMN_WIDTH;

  const searchFieldRef = useRef<SearchFieldHandle>(null);
  const [queryResults, updateQuery] = useSearchResults();
  const [season, setSeason] = useState<Season | null>(null);
  const [status, setStatus] = useState<StudyStatus | null>(null);
  // The chip cannot hold this state, because a fold or a rotation moves it to another row.
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);
  const filters = useMemo(() => ({ season, status }), [season, status]);
  const showsFilters = !isCompact || season !== null || status !== null;

  const openStatusSheet = useCallback(() => {
    Keyboard.dismiss();
    setIsStatusSheetOpen(true);
  }, []);
  const clearFilters = useCallback(() => {
    startTransition(() => {
      setSeason(null);
      setStatus(null);
    });
  }, []);
  const showAllPoems = useCallback(() => {
    searchFieldRef.current?.clearText();
    clearFilters();
  }, [clearFilters]);

  return (
    <View style={{ width, paddingTop: isCompact ? insets.top : 0 }}>
      {!isCompact && <TabHeader title={t('tabs.library')} />}
      <ContentColumn style={styles.content}>
        <TextScaleLimit maxScale={isShort ? textScaleLimits.regular : Infinity}>
          <ControlBar
            width={width}
            searchField={<SearchField ref={searchFieldRef} onChangeText={updateQuery} />}
            seasonFilter={
              showsFilters && <SeasonFilter selectedSeason={season} onSelect={setSeason} />
            }
            statusFilter={
              showsFilters && <StatusFilter selectedStatus={status} onPress={openStatusSheet} />
            }
          />
        </TextScaleLimit>
        <PoemList
          queryResults={queryResults}
          filters={filters}
          hasTwoColumns={hasTwoColumns}
          selectedPoemNumber={selectedPoemNumber}
          onOpenPoem={onOpenPoem}
          onClearFilters={clearFilters}
          onShowAllPoems={showAllPoems}
        />
      </ContentColumn>
      {isStatusSheetOpen && (
        <StatusFilterSheet
          selectedStatus={status}
          onSelect={(selectedStatus) => {
            setIsStatusSheetOpen(false);
            startTransition(() => setStatus(selectedStatus));
          }}
          onClose={() => setIsStatusSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
});
