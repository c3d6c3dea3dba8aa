import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getPoemClips } from '../../domain/clip';
import {
  getReadCards,
  isSessionUnfinished,
  type ReciterCard,
  type ReciterSession,
} from '../../domain/reciter/session';
import { useRecitation } from '../../hooks/use-recitation';
import { useLanguage } from '../../i18n/use-language';
import { useContentSize } from '../../ui/layout/use-content-size';
import { useLayout } from '../../ui/layout/use-layout';
import { FOOTER_HEIGHT, MIN_TOUCH_SIZE, spacing } from '../../ui/theme';
import { ReadListRow } from './read-list-row';

/** An English row also has the romanization. */
const MIN_ROW_HEIGHTS = { ja: 126, en: 148 };
const SUMMARY_HEIGHT = MIN_TOUCH_SIZE;
const ROWS_PER_BATCH = 3;
const MOUNTED_VIEWPORT_COUNT = 7;

export function ReadCards({
  session,
  isReversed,
}: {
  session: ReciterSession;
  isReversed: boolean;
}) {
  const { isWide, isTablet } = useLayout();
  const listHeight = useContentSize().height - SUMMARY_HEIGHT - FOOTER_HEIGHT;
  const visibleRowCount = Math.ceil(listHeight / MIN_ROW_HEIGHTS[useLanguage()]);
  const { isPlaying, hasFailed, playClips, stopClips } = useRecitation();
  const [playedPoemNumber, setPlayedPoemNumber] = useState<number | null>(null);
  const wideColumnCount = isTablet ? 3 : 2;
  const columnCount = isWide ? wideColumnCount : 1;
  const cards = getReadCards(session);

  const playPoem = useCallback(
    (poemNumber: number) => {
      setPlayedPoemNumber(poemNumber);
      playClips(getPoemClips(poemNumber));
    },
    [playClips],
  );

  function renderCard({ item: card }: { item: ReciterCard }) {
    const isPlayedPoem = card.poemNumber === playedPoemNumber;
    return (
      <View
        style={[styles.cell, isTablet && styles.tabletCell, { width: `${100 / columnCount}%` }]}
      >
        <ReadListRow
          {...card}
          isCurrent={isSessionUnfinished(session) && card.cardIndex === session.cardIndex}
          hasFailed={isPlayedPoem && hasFailed}
          onPlay={playPoem}
          onStop={isPlayedPoem && isPlaying ? stopClips : null}
        />
      </View>
    );
  }

  return (
    <FlatList
      key={`${columnCount}-${isReversed}`}
      numColumns={columnCount}
      data={isReversed ? cards.reverse() : cards}
      keyExtractor={({ poemNumber }) => String(poemNumber)}
      initialNumToRender={visibleRowCount}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      contentContainerStyle={styles.list}
      renderItem={renderCard}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
  cell: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  tabletCell: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
