import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_POEM_COUNT } from '../../domain/karuta/rules';
import { useSelectedCardSet } from '../../hooks/use-card-sets';
import { CardSetRow } from '../../ui/card-sets/card-set-row';
import { LockNotice, Notice } from '../../ui/surfaces/notice';
import { spacing } from '../../ui/theme';

function validateCardSet(poemCount: number, availableCount: number) {
  if (availableCount >= MIN_POEM_COUNT) return null;
  if (poemCount === 0) return 'empty';
  return availableCount === 0 ? 'locked' : 'single';
}

/** A row of a `ListPanel`: the selected card set, and what keeps its poems out of a game. */
export function CardSetSection() {
  const { t } = useTranslation('karuta');
  const selection = useSelectedCardSet('karuta');
  const poemCount = selection.cardSet.poemNumbers.length;
  const availableCount = selection.availablePoemNumbers.length;
  const problem = validateCardSet(poemCount, availableCount);

  return (
    <>
      <CardSetRow activity="karuta" {...selection} />
      {problem && (
        <View style={styles.notice}>
          <Notice isAlert message={t(`cardSet.${problem}`)} />
        </View>
      )}
      {availableCount < poemCount && (
        <View style={styles.notice}>
          <LockNotice message={t('hub.lockedPoems')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.sm },
});
