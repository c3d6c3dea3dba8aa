import { StyleSheet, View } from 'react-native';

import { Character, type RabbitPose } from '../art/character';
import { useContentSize } from '../layout/use-content-size';
import { useLayout } from '../layout/use-layout';
import { Text } from '../text/text';
import { spacing } from '../theme';
import { FlowerCircle } from './flower-circle';

const MAX_CIRCLE_SIZES = { regular: 200, landscapePhone: 132 };
const MAX_SHORT_SCORE_LENGTH = 2;
// These ratios are relative to the size of the circle.
const RABBIT_HEIGHT_RATIO = 1.1;
const SHORT_SCORE_FONT_RATIOS = { caption: 0.088, score: 0.35 };
const LONG_SCORE_FONT_RATIOS = { caption: 0.082, score: 0.21 };

interface ScoreSummaryProps {
  pose: RabbitPose;
  /** What a screen reader says instead of `caption`, `score` and `unit`. */
  label: string;
  caption: string;
  score: string;
  unit: string;
}

/** The rabbit beside a score in a flower circle, sized to the first of `Columns`. */
export function ScoreSummary({ pose, label, caption, score, unit }: ScoreSummaryProps) {
  const maxCircleSize =
    MAX_CIRCLE_SIZES[useLayout().isLandscapePhone ? 'landscapePhone' : 'regular'];
  const circleSize = Math.min(maxCircleSize, useContentSize().columnWidth / 2 - spacing.sm);
  const isShortScore = score.length <= MAX_SHORT_SCORE_LENGTH;
  const fontRatios = isShortScore ? SHORT_SCORE_FONT_RATIOS : LONG_SCORE_FONT_RATIOS;
  const captionSize = circleSize * fontRatios.caption;

  return (
    <View style={styles.row}>
      <Character name={`rabbit-${pose}`} height={circleSize * RABBIT_HEIGHT_RATIO} />
      <FlowerCircle size={circleSize} label={label}>
        <Text variant="label" size={captionSize} color="textSecondary" maxScale={1}>
          {caption}
        </Text>
        <Text
          variant="score"
          size={circleSize * fontRatios.score}
          color="primary"
          maxScale={1}
          style={isShortScore && styles.shortScore}
        >
          {score}
        </Text>
        <Text variant="label" size={captionSize} color="textSecondary" maxScale={1}>
          {unit}
        </Text>
      </FlowerCircle>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  shortScore: { marginTop: -10, marginBottom: -4 },
});
