import { useCallback, useDeferredValue, useRef, useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getPoem } from '../../content/poems';
import { POEM_COUNT } from '../../domain/poem';
import { togglePoemRange } from '../../domain/poem-ranges';
import { useServices } from '../../services/services';
import { ReadingCard } from '../../ui/cards/reading-card';
import { TextButton } from '../../ui/controls/text-button';
import { Columns } from '../../ui/layout/columns';
import { useLayout } from '../../ui/layout/use-layout';
import { Text } from '../../ui/text/text';
import { spacing } from '../../ui/theme';
import { PoemNumberGrid } from './poem-number-grid';
import { PoemPreview } from './poem-preview';

interface PoemSelectorProps {
  /** The text fields, which share a column with the preview on a wide screen. */
  fields: ReactNode;
  rangesText: string;
  poemNumbers: readonly number[];
  isUnlocked: boolean;
  onChangeRanges: Dispatch<SetStateAction<string>>;
}

/** The grid of poem numbers, with a preview of the poem that was touched last. */
export function PoemSelector({
  fields,
  rangesText,
  poemNumbers,
  isUnlocked,
  onChangeRanges,
}: PoemSelectorProps) {
  const { t } = useTranslation('cardSets');
  const { haptics } = useServices();
  const { isWide, isTablet, isNarrowForText } = useLayout();
  const [previewedNumber, setPreviewedNumber] = useState(poemNumbers.at(0) ?? 1);
  const deferredNumber = useDeferredValue(previewedNumber);
  const rangesTextBeforeDrag = useRef(rangesText);

  const togglePoem = useCallback(
    (poemNumber: number) => {
      Keyboard.dismiss();
      onChangeRanges((text) => togglePoemRange(text, poemNumber, poemNumber));
      setPreviewedNumber(poemNumber);
    },
    [onChangeRanges],
  );

  function startDrag() {
    Keyboard.dismiss();
    rangesTextBeforeDrag.current = rangesText;
  }

  function extendDrag(anchorNumber: number, targetNumber: number) {
    haptics.playEffect('light');
    onChangeRanges(togglePoemRange(rangesTextBeforeDrag.current, anchorNumber, targetNumber));
    setPreviewedNumber(targetNumber);
  }

  const preview = <PoemPreview poemNumber={deferredNumber} />;
  return (
    <Columns
      start={
        <>
          {fields}
          {isWide && preview}
          {isWide && (
            <View style={styles.card}>
              <ReadingCard poem={getPoem(deferredNumber)} width={isTablet ? 264 : 184} />
            </View>
          )}
        </>
      }
      end={
        <>
          <View style={styles.toolbar}>
            <Text
              variant="caption"
              color="textSecondary"
              style={[styles.hint, isNarrowForText && styles.fullRow]}
            >
              {t('editor.dragHint')}
            </Text>
            <TextButton
              label={t('editor.selectAll')}
              onPress={() => onChangeRanges(`1-${POEM_COUNT}`)}
            />
            <TextButton label={t('editor.clear')} onPress={() => onChangeRanges('')} />
          </View>
          <PoemNumberGrid
            selectedNumbers={poemNumbers}
            previewedNumber={previewedNumber}
            isUnlocked={isUnlocked}
            onToggle={togglePoem}
            onDragStart={startDrag}
            onDrag={extendDrag}
          />
          {!isWide && preview}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.xxs,
    marginBottom: -spacing.xs,
  },
  fullRow: { flexBasis: '100%' },
  hint: { flexGrow: 1, flexBasis: 0, paddingLeft: spacing.xxs },
});
