import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  memo,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPoem } from '../../../content/poems';
import { readProgressByPoem } from '../../../db/poem-progress';
import { POEM_COUNT } from '../../../domain/poem';
import { matchesFilters, type PoemFilters } from '../../../domain/search/filters';
import type { SearchResult } from '../../../domain/search/rank-entries';
import { useDatabaseQuery } from '../../../hooks/use-database-query';
import { CoveredEdgeContext } from '../../../ui/layout/covered-edge';
import { COLUMN_GAP, useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { panelSurface } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { colors, spacing } from '../../../ui/theme';
import { NoResults, type NoResultsActions } from './no-results';
import { PoemRow } from './poem-row';

/** About one row on each side, since every drawn row renders again when the results change. */
const DRAW_DISTANCE = 150;
const NO_SCROLL_ANCHORING = { disabled: true };
/** FlashList has only equal columns, so two unequal ones each span a part of a finer grid. */
const GRID_COLUMN_COUNT = 100;

interface PoemListProps extends NoResultsActions {
  /** The results of the search, before `filters`. */
  queryResults: readonly SearchResult[];
  filters: PoemFilters;
  hasTwoColumns: boolean;
  selectedPoemNumber: number | null;
  onOpenPoem: (poemNumber: number) => void;
}

function getResultKey({ poemNumber }: SearchResult): string {
  return String(poemNumber);
}

/** Returns the props of a list whose two columns meet where `Columns` do, which is at the fold. */
function useTwoColumnProps() {
  const { width, columnWidth } = useContentSize();
  const startFraction = useLayout().isWide ? (columnWidth + COLUMN_GAP / 2) / width : 0.5;
  const startSpan = Math.round(GRID_COLUMN_COUNT * startFraction);
  return {
    numColumns: GRID_COLUMN_COUNT,
    overrideItemLayout(layout: { span?: number }, _result: SearchResult, index: number) {
      layout.span = index % 2 === 0 ? startSpan : GRID_COLUMN_COUNT - startSpan;
    },
  };
}

export const PoemList = memo(function PoemList({
  queryResults,
  filters,
  hasTwoColumns,
  selectedPoemNumber,
  onOpenPoem,
  ...noResultsActions
}: PoemListProps) {
  const { t } = useTranslation('library');
  const insets = useSafeAreaInsets();
  const paddingBottom = use(CoveredEdgeContext) === 'bottom' ? 0 : insets.bottom;
  const progressByPoem = useDatabaseQuery(readProgressByPoem);
  const twoColumnProps = useTwoColumnProps();
  const listRef = useRef<FlashListRef<SearchResult>>(null);

  const results = useMemo(
    () =>
      queryResults.filter(({ poemNumber }) =>
        matchesFilters(getPoem(poemNumber), filters, progressByPoem),
      ),
    [queryResults, filters, progressByPoem],
  );
  const countText =
    results.length < POEM_COUNT ? t('resultCount', { count: results.length }) : null;
  useAnnouncement(countText);

  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [queryResults, filters]);

  const scrollToPoem = useEffectEvent((poemNumber: number | null) => {
    const list = listRef.current;
    const index = results.findIndex((result) => result.poemNumber === poemNumber);
    if (!list || index === -1) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex) void list.scrollToIndex({ index });
  });
  useEffect(() => scrollToPoem(selectedPoemNumber), [selectedPoemNumber]);

  const renderRow = useCallback<ListRenderItem<SearchResult>>(
    ({ item: { poemNumber, isTranslationMatch } }) => (
      <PoemRow
        poem={getPoem(poemNumber)}
        progress={progressByPoem.get(poemNumber)}
        showsTranslation={isTranslationMatch}
        isSelected={poemNumber === selectedPoemNumber}
        onOpenPoem={onOpenPoem}
      />
    ),
    [onOpenPoem, progressByPoem, selectedPoemNumber],
  );

  if (results.length === 0) {
    return <NoResults excludedPoemCount={queryResults.length} {...noResultsActions} />;
  }
  return (
    <View style={styles.panel}>
      {countText !== null && (
        <Text testID="result-count" variant="caption" color="textSecondary" style={styles.count}>
          {countText}
        </Text>
      )}
      <FlashList
        // The list would keep the row heights of its previous column count.
        key={hasTwoColumns ? 2 : 1}
        ref={listRef}
        testID="poem-list"
        data={results}
        renderItem={renderRow}
        keyExtractor={getResultKey}
        {...(hasTwoColumns && twoColumnProps)}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    ...panelSurface,
    flex: 1,
    overflow: 'hidden',
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  count: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
