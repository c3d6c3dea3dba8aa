import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../../ui/text/text';
import { colors, spacing, type ColorName } from '../../../ui/theme';
import type { ScoreUnit } from '../score-format';
import { ScoreQuantity } from '../score-quantity';

const MIN_HEIGHT_FOR_TWO_SCORES = 150;
/** Fractions of the board's width. */
const SIZE_RATIOS = { column: 0.37, primaryFont: 0.111, secondaryFont: 0.069 };

interface LabeledScore {
  label: string;
  value: number | null;
}

interface SkyScoresProps {
  primary: LabeledScore;
  secondary: LabeledScore;
  unit: ScoreUnit;
  boardWidth: number;
  skyHeight: number;
}

interface ScoreDisplayProps extends LabeledScore {
  unit: ScoreUnit;
  size: number;
  color: ColorName;
  style?: ViewStyle;
}

function ScoreDisplay({ label, style, ...quantityProps }: ScoreDisplayProps) {
  return (
    <View accessible style={style}>
      <Text variant="label" color="onInverseMuted">
        {label}
      </Text>
      <ScoreQuantity {...quantityProps} maxScale={1} accessible={false} />
    </View>
  );
}

/** The scores on the right of the sky. A low sky has room for the primary one only. */
export function SkyScores({ primary, secondary, unit, boardWidth, skyHeight }: SkyScoresProps) {
  return (
    <View style={[styles.column, { width: boardWidth * SIZE_RATIOS.column }]}>
      <ScoreDisplay
        {...primary}
        unit={unit}
        size={boardWidth * SIZE_RATIOS.primaryFont}
        color="onInverseAccent"
      />
      {skyHeight >= MIN_HEIGHT_FOR_TWO_SCORES && (
        <ScoreDisplay
          {...secondary}
          unit={unit}
          size={boardWidth * SIZE_RATIOS.secondaryFont}
          color="onInverse"
          style={styles.secondary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'flex-end', justifyContent: 'center', marginRight: spacing.md },
  secondary: {
    marginTop: spacing.xxs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.inverseBorder,
  },
});
