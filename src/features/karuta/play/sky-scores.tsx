import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/text/text';
import { colors, spacing } from '../../../ui/theme';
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

/** The figures on the right of the sky. A low sky has room for the primary one only. */
export function SkyScores({ primary, secondary, unit, boardWidth, skyHeight }: SkyScoresProps) {
  const width = boardWidth * SIZE_RATIOS.column;
  return (
    <View style={[styles.column, { width }]}>
      <View accessible>
        <Text variant="label" color="onInverseMuted">
          {primary.label}
        </Text>
        <ScoreQuantity
          value={primary.value}
          unit={unit}
          size={boardWidth * SIZE_RATIOS.primaryFont}
          maxScale={1}
          color="onInverseAccent"
          accessible={false}
        />
      </View>
      {skyHeight >= MIN_HEIGHT_FOR_TWO_SCORES && (
        <View accessible style={styles.secondary}>
          <Text variant="label" color="onInverseMuted">
            {secondary.label}
          </Text>
          <ScoreQuantity
            value={secondary.value}
            unit={unit}
            size={boardWidth * SIZE_RATIOS.secondaryFont}
            maxScale={1}
            color="onInverse"
            accessible={false}
          />
        </View>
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
