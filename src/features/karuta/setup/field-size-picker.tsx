import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../../../domain/arrays';
import { FIELD_SIZES, KARUTA_SETTINGS } from '../../../domain/karuta/rules';
import { useSettingsSection } from '../../../hooks/use-settings';
import { getCardHeight } from '../../../ui/cards/card-geometry';
import { Touchable } from '../../../ui/controls/touchable';
import { SelectionMark } from '../../../ui/indicators/selection-mark';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { Text } from '../../../ui/text/text';
import { colors, radii, spacing } from '../../../ui/theme';
import { countFieldColumns } from '../play/board-layout';

/** At a scale of 1. */
const DIAGRAM_SIZES = { matHeight: 66, cardWidth: 18, gap: 4 };
/** A column of the screen that is wider than this scales the diagrams up. */
const BASE_COLUMN_WIDTH = 270;

function FieldDiagram({ fieldSize }: { fieldSize: number }) {
  const layout = useLayout();
  const { columnWidth } = useContentSize();
  const scale = layout.isWide && !layout.isShort ? Math.max(1, columnWidth / BASE_COLUMN_WIDTH) : 1;
  const cardWidth = DIAGRAM_SIZES.cardWidth * scale;
  const gap = DIAGRAM_SIZES.gap * scale;
  const width = countFieldColumns(fieldSize, layout) * (cardWidth + gap);
  const cardSize = { width: cardWidth, height: getCardHeight(cardWidth), padding: 3 * scale };
  return (
    <View style={[styles.mat, { height: DIAGRAM_SIZES.matHeight * scale }]}>
      <View style={[styles.cards, { width, gap }]}>
        {createRange(fieldSize).map((index) => (
          <View key={index} style={[styles.card, cardSize]}>
            <View style={styles.textLines} />
          </View>
        ))}
      </View>
    </View>
  );
}

interface FieldSizePickerProps {
  selectedSize: number;
  /** A note below the choices. */
  children: ReactNode;
}

export function FieldSizePicker({ selectedSize, children }: FieldSizePickerProps) {
  const { t } = useTranslation(['karuta', 'poem']);
  const [, updateSettings] = useSettingsSection(KARUTA_SETTINGS);

  return (
    <View style={styles.section}>
      <Text variant="bodyBold">{t('setup.fieldSize')}</Text>
      <View role="radiogroup" aria-label={t('setup.fieldSize')} style={styles.options}>
        {FIELD_SIZES.map((fieldSize) => {
          const isSelected = fieldSize === selectedSize;
          const label = t('poem:cardCount', { count: fieldSize });
          return (
            <Touchable
              key={fieldSize}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => updateSettings({ fieldSize })}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <FieldDiagram fieldSize={fieldSize} />
              <Text variant="bodyBold" align="center">
                {label}
              </Text>
              {isSelected && <SelectionMark isSelected style={styles.selectionMark} />}
            </Touchable>
          );
        })}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingTop: 10, paddingBottom: spacing.md },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    gap: spacing.xxs,
    padding: spacing.xs,
    paddingBottom: spacing.xxs,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedOption: { borderColor: colors.secondary, backgroundColor: colors.secondaryMuted },
  selectionMark: { position: 'absolute', top: -10, left: -10 },
  mat: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.tatami,
  },
  cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  card: {
    borderRadius: 2,
    borderWidth: 2,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardFace,
  },
  textLines: {
    flex: 1,
    marginHorizontal: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.textSecondary,
  },
});
