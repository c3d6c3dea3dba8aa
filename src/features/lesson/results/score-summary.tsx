import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Character } from '../../../ui/art/character';
import { useContentSize } from '../../../ui/layout/use-content-size';
import { useLayout } from '../../../ui/layout/use-layout';
import { FlowerCircle } from '../../../ui/results/flower-circle';
import { Text } from '../../../ui/text/text';
import { useAnnouncement } from '../../../ui/text/use-announcement';
import { spacing } from '../../../ui/theme';

const MAX_CIRCLE_SIZE = 200;
const RABBIT_HEIGHT_RATIO = 1.1;
const CAPTION_SIZE_RATIO = 0.088;
const SCORE_SIZE_RATIO = 0.35;

interface ScoreSummaryProps {
  correctCount: number;
  questionCount: number;
  isCelebration: boolean;
}

function getGrade({ correctCount, questionCount, isCelebration }: ScoreSummaryProps) {
  if (correctCount === questionCount) return 'perfect';
  return isCelebration ? 'good' : 'finished';
}

export function ScoreSummary(props: ScoreSummaryProps) {
  const { correctCount, questionCount, isCelebration } = props;
  const { t } = useTranslation('lesson');
  const columnWidth = useContentSize().width / (useLayout().isWide ? 2 : 1);
  const circleSize = Math.min(MAX_CIRCLE_SIZE, columnWidth / 2 - spacing.sm);
  const scoreLabel = t('results.score', { correctCount, questionCount });
  useAnnouncement(scoreLabel);

  return (
    <>
      <Text role="heading" variant="title" size={28} maxScale={1.3} align="center">
        {t(`results.${getGrade(props)}`)}
      </Text>
      <View style={styles.row}>
        <Character
          name={isCelebration ? 'rabbit-cheering' : 'rabbit-greeting'}
          height={circleSize * RABBIT_HEIGHT_RATIO}
        />
        <FlowerCircle size={circleSize} label={scoreLabel}>
          <Text
            variant="label"
            size={circleSize * CAPTION_SIZE_RATIO}
            color="textSecondary"
            maxScale={1}
          >
            {t('results.scorePrefix', { questionCount })}
          </Text>
          <Text
            variant="score"
            size={circleSize * SCORE_SIZE_RATIO}
            color="primary"
            maxScale={1}
            style={styles.score}
          >
            {correctCount}
          </Text>
          <Text
            variant="label"
            size={circleSize * CAPTION_SIZE_RATIO}
            color="textSecondary"
            maxScale={1}
          >
            {t('results.scoreSuffix')}
          </Text>
        </FlowerCircle>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  score: { marginTop: -10, marginBottom: -4 },
});
