import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import { calculateAverageResponseMs, isPlayerTake, type Take } from '../../../domain/karuta/takes';
import { Panel } from '../../../ui/surfaces/panel';
import { Text } from '../../../ui/text/text';
import { colors, spacing, textScaleLimits } from '../../../ui/theme';
import { describeTake } from '../score-format';
import { useTakes } from './game-actor';

const HEADING_HEIGHT = 48;
const MIN_ROW_HEIGHT = 36;
const MIN_AXIS_MS = 3000;

interface TimeRowProps {
  take: Take;
  takeNumber: number;
  averageMs: number;
  axisMs: number;
  height: number;
}

function TimeRow({ take, takeNumber, averageMs, axisMs, height }: TimeRowProps) {
  const { t } = useTranslation('karuta');
  const backgroundColor = take.responseTimeMs > averageMs ? colors.accentStrong : colors.success;
  return (
    <View accessible style={[styles.row, { height }]}>
      <Text variant="micro" maxScale={1} color="textSecondary" style={styles.number}>
        {takeNumber}
      </Text>
      <Text variant="poem" size={16} maxScale={1} style={styles.syllables}>
        {getPoem(take.poemNumber).decidingUpper}
      </Text>
      <View style={styles.track}>
        {isPlayerTake(take) && (
          <View
            style={[
              styles.bar,
              { width: `${(100 * take.responseTimeMs) / axisMs}%`, backgroundColor },
            ]}
          />
        )}
      </View>
      <Text
        variant={take.fault ? 'label' : 'heading'}
        maxScale={1}
        color={take.fault ? 'secondary' : 'text'}
        align="right"
        style={styles.time}
      >
        {describeTake(take, t)}
      </Text>
    </View>
  );
}

/** The latest takes that fit in `height`, newest first. A gold bar is slower than the average. */
export function DrillTimes({ height }: { height: number }) {
  const { t } = useTranslation('karuta');
  const takes = useTakes();
  const rowCount = Math.floor((height - HEADING_HEIGHT) / MIN_ROW_HEIGHT);
  const shownTakes = takes.slice(-rowCount).reverse();
  const averageMs = calculateAverageResponseMs(takes) ?? 0;
  const axisMs = Math.max(MIN_AXIS_MS, ...shownTakes.map((take) => take.responseTimeMs));

  return (
    <Panel style={[styles.panel, { height }]}>
      <Text variant="label" maxScale={textScaleLimits.tight} color="accentText">
        {t('results.chart')}
      </Text>
      {shownTakes.map((take, index) => (
        <TimeRow
          key={take.poemNumber}
          take={take}
          takeNumber={takes.length - index}
          averageMs={averageMs}
          axisMs={axisMs}
          height={(height - HEADING_HEIGHT) / rowCount}
        />
      ))}
      {takes.length === 0 && (
        <View style={styles.hint}>
          <Text variant="caption" color="textSecondary" align="center">
            {t('play.noTimes')}
          </Text>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  number: { width: 22 },
  syllables: { width: 102 },
  track: { flex: 1 },
  bar: { minWidth: 4, height: 12, borderRadius: 4 },
  time: { minWidth: 68 },
  hint: { flex: 1, justifyContent: 'center' },
});
