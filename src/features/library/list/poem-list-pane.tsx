import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_FILTERS } from '../../../domain/search/filters';
import { ContentColumn } from '../../../ui/layout/content-column';
import { useLayout } from '../../../ui/layout/use-layout';
import { TabHeader } from '../../../ui/screen/tab-header';
import { useTextScale } from '../../../ui/text/text-scale';
import { spacing } from '../../../ui/theme';
import { FilterBar } from './filter-bar';
import { PoemList } from './poem-list';
import { SearchField, type SearchFieldHandle } from './search-field';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { useSearchQuery } from './use-search-query';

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
  const isTitleHidden = useIsKeyboardVisible() && isShort;
  const hasTwoColumns = width / useTextScale() >= MIN_TWO_COLUMN_WIDTH;

  const searchFieldRef = useRef<SearchFieldHandle>(null);
  const [query, updateQuery] = useSearchQuery();
  const [filters, setFilters] = useState(NO_FILTERS);
  // The controls respond in the next frame, and the list follows in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const deferredFilters = useDeferredValue(filters);

  const clearFilters = useCallback(() => setFilters(NO_FILTERS), []);
  const showAllPoems = useCallback(() => {
    searchFieldRef.current?.clearText();
    clearFilters();
  }, [clearFilters]);

  return (
    <View style={{ width, paddingTop: isTitleHidden ? insets.top : 0 }}>
      {!isTitleHidden && <TabHeader title={t('tabs.library')} />}
      <ContentColumn style={styles.content}>
        <View style={hasTwoColumns ? styles.controlRow : styles.controlColumn}>
          <View style={hasTwoColumns && styles.searchCell}>
            <SearchField ref={searchFieldRef} onChangeText={updateQuery} />
          </View>
          <View style={styles.filterCell}>
            <FilterBar filters={filters} onChangeFilters={setFilters} />
          </View>
        </View>
        <PoemList
          query={deferredQuery}
          filters={deferredFilters}
          columnCount={hasTwoColumns ? 2 : 1}
          selectedPoemNumber={selectedPoemNumber}
          onOpenPoem={onOpenPoem}
          onClearFilters={clearFilters}
          onShowAllPoems={showAllPoems}
        />
      </ContentColumn>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, paddingTop: spacing.xs },
  controlColumn: { gap: spacing.xs },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchCell: { flexGrow: 1, flexBasis: 250 },
  filterCell: { flexShrink: 1 },
});
