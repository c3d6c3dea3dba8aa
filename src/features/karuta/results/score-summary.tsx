import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KarutaResult } from '../../../domain/karuta/result';
import { countPlayerTakes } from '../../../domain/karuta/takes';
import { Character } from '../../../ui/art/character';
import { FlowerCircle } from '../../../ui/results/flower-circle';
import { Text } from '../../../ui/text/text';
import { formatScore, SCORE_UNITS } from '../score-format';
import { useSummaryWidth } from './use-summary-width';

/** The score of a solo game, or the average of a drill. */
export function ScoreSummary({ result }: { result: KarutaResult }) {
  const { t } = useTranslation('karuta');
  const size = useSummaryWidth() * 0.46;
  const takeCount = countPlayerTakes(result.takes);
  const isDrill = result.mode === 'drill';
  const takesText = t('results.takenOfTotal', { takeCount, cardCount: result.cardCount });
  const scoreText = formatScore(
    isDrill && takeCount === 0 ? null : result.score,
    SCORE_UNITS[result.mode],
  );
  const unitText = t(isDrill ? 'results.averageUnit' : 'units.points');

  return (
    <View style={styles.row}>
      <Character
        name={takeCount > result.cardCount / 2 ? 'rabbit-cheering' : 'rabbit-thinking'}
        height={size * 1.06}
      />
      <FlowerCircle size={size} label={`${takesText}, ${scoreText} ${unitText}`}>
        <Text variant="label" size={13} maxScale={1} color="textSecondary">
          {takesText}
        </Text>
        <Text variant="score" size={size * 0.22} maxScale={1} color="primary">
          {scoreText}
        </Text>
        <Text variant="label" size={13} maxScale={1} color="textSecondary">
          {unitText}
        </Text>
      </FlowerCircle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
