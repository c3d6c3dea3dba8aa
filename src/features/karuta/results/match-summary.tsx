import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpponentId } from '../../../domain/karuta/opponent';
import { getMatchOutcome, type KarutaResult } from '../../../domain/karuta/result';
import { Character } from '../../../ui/art/character';
import { Text } from '../../../ui/text/text';
import { colors, radii, spacing, type ColorName } from '../../../ui/theme';
import { useMatchRecordText } from '../use-records';
import { useSummaryWidth } from './use-summary-width';

/** Fractions of the summary's width. */
const SIZE_RATIOS = { scoreFont: 0.108, characterHeight: 0.35 };
const APPEARANCES = {
  win: { pose: 'cheering', expression: 'surprised', playerColor: 'primary', opponentColor: 'text' },
  draw: { pose: 'greeting', expression: 'neutral', playerColor: 'text', opponentColor: 'text' },
  loss: { pose: 'thinking', expression: 'happy', playerColor: 'text', opponentColor: 'secondary' },
} as const;

function SideScore({ name, score, color }: { name: string; score: number; color: ColorName }) {
  return (
    <View accessible style={styles.side}>
      <Text variant="label" size={13} maxScale={1} color="textSecondary">
        {name}
      </Text>
      <Text
        variant="score"
        size={useSummaryWidth() * SIZE_RATIOS.scoreFont}
        maxScale={1}
        color={color}
      >
        {score}
      </Text>
    </View>
  );
}

export function MatchSummary({ result, opponent }: { result: KarutaResult; opponent: OpponentId }) {
  const { t } = useTranslation('karuta');
  const characterHeight = useSummaryWidth() * SIZE_RATIOS.characterHeight;
  const recordText = useMatchRecordText(opponent);
  const { pose, expression, playerColor, opponentColor } = APPEARANCES[getMatchOutcome(result)];

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Character name={`rabbit-${pose}`} height={characterHeight} />
        <View style={styles.scores}>
          <SideScore name={t('you')} score={result.score} color={playerColor} />
          <View style={styles.dash} />
          <SideScore
            name={t(`opponents.${opponent}.shortName`)}
            score={result.opponentScore}
            color={opponentColor}
          />
        </View>
        <Character name={`opponent-${opponent}-${expression}`} height={characterHeight} />
      </View>
      <View style={styles.record}>
        <Text variant="label" size={13} color="textSecondary" align="center">
          {t('results.totalRecord', { record: recordText })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  scores: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
  },
  side: { flex: 1, alignItems: 'center' },
  dash: { width: 10, height: 2, marginTop: spacing.xl, backgroundColor: colors.borderStrong },
  record: {
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
});
