import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsKeyboardVisible } from '../../../hooks/use-is-keyboard-visible';
import { Button } from '../../../ui/controls/button';
import { useLayout } from '../../../ui/layout/use-layout';
import { EmptyState } from '../../../ui/surfaces/empty-state';
import { Notice } from '../../../ui/surfaces/notice';
import { spacing } from '../../../ui/theme';

export interface NoResultsActions {
  onClearFilters: () => void;
  onShowAllPoems: () => void;
}

interface NoResultsProps extends NoResultsActions {
  /** The number of poems that match the query but not the filters. */
  excludedPoemCount: number;
}

export function NoResults({ excludedPoemCount, onClearFilters, onShowAllPoems }: NoResultsProps) {
  const { t } = useTranslation('library', { keyPrefix: 'noResult' });
  const { isLandscapePhone, isShort, isNarrowForText } = useLayout();
  // The illustration would push the message behind the keyboard or out of the window.
  const isCompact = useIsKeyboardVisible() || isLandscapePhone || (isShort && isNarrowForText);
  const isCausedByFilters = excludedPoemCount > 0;
  const message = isCausedByFilters
    ? t('filterHint', { count: excludedPoemCount })
    : t('queryHint');
  const action = (
    <Button
      variant="secondary"
      label={t(isCausedByFilters ? 'clearFilters' : 'showAll')}
      onPress={isCausedByFilters ? onClearFilters : onShowAllPoems}
    />
  );

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {isCompact ? (
        <>
          <Notice title={t('title')} message={message} />
          {action}
        </>
      ) : (
        <EmptyState title={t('title')} message={message}>
          {action}
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xs },
});
